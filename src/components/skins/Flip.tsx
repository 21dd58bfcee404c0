import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeLeft } from '../../hooks/useCandle';
import { FLAP_COLORS, usePalette } from '../../theme';
import { MonoText } from '../../ui/MonoText';
import { ProgressBar, sizeFor, Stage } from './parts';
import type { SkinProps } from './parts';

/** The share of the width that is left for figures once each has its flap. */
const FIGURE_SHARE = 0.78;
const HINGE_OVER_FROM = 40;

interface FlapProps {
  character: string;
  color: string;
  size: number;
}

const Flap = memo(function Flap({ character, color, size }: FlapProps): ReactElement {
  const { page } = usePalette();
  const figure = (
    <MonoText size={size} color={color}>
      {character}
    </MonoText>
  );
  if (character === ':') return <View style={{ marginHorizontal: -size * 0.1 }}>{figure}</View>;

  // Across small figures the hinge would make a 0 look like an 8, so there it stays behind them.
  const hinge = size < HINGE_OVER_FROM ? { height: 1 } : { height: 2, zIndex: 1 };
  const shape = { padding: size * 0.1, margin: size * 0.025, borderRadius: size * 0.14 };
  return (
    <View style={[styles.flap, shape, { backgroundColor: FLAP_COLORS.lower }]}>
      <View style={[styles.upperLeaf, { backgroundColor: FLAP_COLORS.upper }]} />
      <View style={[styles.hinge, hinge, { backgroundColor: page }]} />
      {figure}
    </View>
  );
});

function Flaps({ periodSec, color, width, maxSize, testID }: SkinProps): ReactElement {
  const size = sizeFor(periodSec, width * FIGURE_SHARE, maxSize * 0.9);
  return (
    <View testID={testID} style={styles.flaps}>
      {[...useTimeLeft(periodSec)].map((character, place) => (
        <Flap key={place} character={character} color={color} size={size} />
      ))}
    </View>
  );
}

export function Flip(props: SkinProps): ReactElement {
  return (
    <Stage progress={<ProgressBar {...props} />}>
      <Flaps {...props} />
    </Stage>
  );
}

const styles = StyleSheet.create({
  flaps: { flexDirection: 'row', alignItems: 'center' },
  flap: { overflow: 'hidden' },
  upperLeaf: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  hinge: { position: 'absolute', top: '50%', left: 0, right: 0 },
});
