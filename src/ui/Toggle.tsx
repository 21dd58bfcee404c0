import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, usePalette } from '../theme';
import { PressableBase } from './PressableBase';

export interface ToggleProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  testID?: string;
}

export function Toggle({ label, on, onChange, testID }: ToggleProps): ReactElement {
  const { accent, card, control, faint } = usePalette();
  const track = on
    ? { backgroundColor: accent, borderColor: accent, alignItems: 'flex-end' as const }
    : { backgroundColor: control, borderColor: faint };
  return (
    <PressableBase
      testID={testID}
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      <View style={[styles.track, track]}>
        <View style={[styles.knob, { backgroundColor: on ? card : faint }]} />
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 46, padding: 3, borderWidth: 1, borderRadius: RADIUS.full },
  knob: { width: 20, height: 20, borderRadius: RADIUS.full },
});
