import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProgress } from '../../hooks/useCandle';
import { SPACE } from '../../theme';
import { Ring } from '../../ui/Ring';
import { centred, Digits } from './parts';
import type { SkinProps } from './parts';

function Satellite({ periodSec, progressColor, size }: SkinProps & { size: number }): ReactElement {
  const fraction = useProgress(periodSec);
  return (
    <Ring size={size} stroke={2} dot={3 + size / 50} fraction={fraction} color={progressColor} />
  );
}

/** The figures sit inside the orbit where there is room, and beside it where there is not. */
export function Orbit(props: SkinProps): ReactElement {
  const { width, maxSize, solo } = props;
  const ring = solo ? Math.min(width, maxSize * 1.75) : maxSize * 1.35;
  return (
    <View style={[centred, !solo && styles.beside]}>
      <Satellite {...props} size={ring} />
      <View style={solo && [StyleSheet.absoluteFill, centred]}>
        <Digits {...props} width={solo ? ring * 0.76 : width - ring - SPACE.sm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: SPACE.sm },
});
