import { createContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== 'web' };

export const ReducedMotionContext = createContext(false);

/** Read once, at the root, and handed down through the context. */
export function useSystemReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}
