import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../theme';
import { Digits, ProgressBar, sizeFor, skinStyles } from './parts';
import type { SkinProps } from './parts';

const CORNER_TO_CORNER = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function Glass({ periodSec, color, trim, width, maxSize, testID }: SkinProps): ReactElement {
  const size = sizeFor(periodSec, width - SPACE.lg, maxSize);
  return (
    <View style={skinStyles.skin}>
      <LinearGradient
        {...CORNER_TO_CORNER}
        colors={[`${trim}38`, `${trim}0d`, `${trim}26`]}
        style={[skinStyles.stage, styles.pane]}
      >
        <LinearGradient colors={['#ffffff1f', '#ffffff05']} style={styles.sheen} />
        <Digits periodSec={periodSec} color={color} size={size} testID={testID} />
      </LinearGradient>
      <ProgressBar periodSec={periodSec} trim={trim} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { borderRadius: RADIUS.md, borderWidth: 1, borderColor: '#ffffff33', overflow: 'hidden' },
  sheen: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
});
