import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, WIDE_FROM } from '../theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** The width inside a page's margins, known before the first layout. */
export function useContentWidth(maxWidth: number): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, maxWidth) - 2 * SPACE.lg;
}
