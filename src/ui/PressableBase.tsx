import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { TOUCH_MIN } from '../theme';
import { keyProps } from './keys';

export interface PressableBaseProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a thumb-sized target and a visible press. */
export function PressableBase({
  role = 'button',
  style,
  onPress,
  ...rest
}: PressableBaseProps): ReactElement {
  // The web gives Space to buttons alone; switches, radios and tabs are expected to take it too.
  function onKey(key: string): boolean {
    const pressed = key === ' ' && role !== 'button' && !rest.disabled;
    if (pressed) onPress();
    return pressed;
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...keyProps(onKey)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_MIN, minHeight: TOUCH_MIN },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
