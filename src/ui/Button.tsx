import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';

import { RADIUS, SPACE, usePalette } from '../theme';
import { AppText } from './AppText';
import { ReducedMotionContext } from './motion';
import { PressableBase } from './PressableBase';

export interface ButtonProps {
  label: string;
  onPress(): void;
  primary?: boolean;
  disabled?: boolean;
  /** Shares a row evenly with its siblings. */
  grow?: boolean;
  testID?: string;
}

export function Button({ label, primary, grow, ...touch }: ButtonProps): ReactElement {
  const palette = usePalette();
  const reducedMotion = useContext(ReducedMotionContext);
  const [scale] = useState(() => new Animated.Value(1));

  function springTo(toValue: number): void {
    if (reducedMotion) return;
    Animated.spring(scale, { toValue, speed: 40, useNativeDriver: Platform.OS !== 'web' }).start();
  }

  const colors = primary
    ? { backgroundColor: palette.text, borderColor: palette.text }
    : { backgroundColor: palette.control, borderColor: palette.outline };
  return (
    <PressableBase
      {...touch}
      onPressIn={() => springTo(0.95)}
      onPressOut={() => springTo(1)}
      style={grow && styles.grow}
    >
      <Animated.View style={[styles.face, colors, { transform: [{ scale }] }]}>
        <AppText variant="strong" style={[styles.label, primary && { color: palette.page }]}>
          {label}
        </AppText>
      </Animated.View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
