import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { Ring } from '../../ui/Ring';
import { Digits, PROGRESS_STEPS, sizeFor, skinStyles, useStepsElapsed } from './parts';
import type { SkinProps } from './parts';

const SOLO_RING_MAX = 280;

function Satellite({
  periodSec,
  trim,
  size,
}: Pick<SkinProps, 'periodSec' | 'trim'> & { size: number }): ReactElement {
  const fraction = useStepsElapsed(periodSec, PROGRESS_STEPS) / PROGRESS_STEPS;
  return <Ring size={size} stroke={2} dot={3 + size / 50} fraction={fraction} color={trim} />;
}

/** The figures sit inside the orbit where there is room, and beside it where there is not. */
export function Orbit({
  periodSec,
  color,
  trim,
  width,
  maxSize,
  solo,
  testID,
}: SkinProps): ReactElement {
  const ring = solo ? Math.min(width, SOLO_RING_MAX) : maxSize * 1.35;
  const size = sizeFor(periodSec, solo ? ring * 0.76 : width - ring - SPACE.sm, maxSize);
  return (
    <View style={[skinStyles.stage, !solo && styles.beside]}>
      <Satellite periodSec={periodSec} trim={trim} size={ring} />
      <View style={solo && [StyleSheet.absoluteFill, skinStyles.stage]}>
        <Digits periodSec={periodSec} color={color} size={size} testID={testID} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: SPACE.sm },
});
