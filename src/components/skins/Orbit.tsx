import { useDeferredValue } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProgress } from '../../hooks/useCandle';
import { MONO_ADVANCE } from '../../theme';
import type { Size } from '../../ui/layout';
import { fitFigures } from '../../ui/MonoText';
import { Ring } from '../../ui/Ring';
import { centred, Digits } from './parts';
import type { SkinDesign, SkinProps } from './Skin';

/** In ems, for an orbit beside the figures. */
const BESIDE = { ring: 0.85, gap: 0.12 };

/** The share of its orbit's width that figures inside it may take. */
const INSIDE_SHARE = 0.84;

/** The figures sit inside the orbit in a box that is about square, and beside it in a flat one. */
const holdsFigures = ({ width, height }: Size): boolean => height >= width * 0.85;

function Satellite({ periodSec, progressColor, ring }: SkinProps & { ring: number }): ReactElement {
  // The digits turn first, and the ring follows.
  const fraction = useDeferredValue(useProgress(periodSec));
  return (
    <Ring
      size={ring}
      stroke={2 + ring / 150}
      dot={2.5 + ring / 40}
      fraction={fraction}
      color={progressColor}
    />
  );
}

function Orbit(props: SkinProps): ReactElement {
  const { box, size } = props;
  const inside = holdsFigures(box);
  const ring = inside ? Math.min(box.width, box.height) : size * BESIDE.ring;
  return (
    <View style={[centred, !inside && { flexDirection: 'row', gap: size * BESIDE.gap }]}>
      <Satellite {...props} ring={ring} />
      <View style={inside && [StyleSheet.absoluteFill, centred]}>
        <Digits {...props} />
      </View>
    </View>
  );
}

export const orbit: SkinDesign = {
  View: Orbit,
  fit(characters, box) {
    if (holdsFigures(box)) {
      return fitFigures(characters, Math.min(box.width, box.height) * INSIDE_SHARE);
    }
    const withRing = characters + (BESIDE.ring + BESIDE.gap) / MONO_ADVANCE;
    return Math.min(fitFigures(withRing, box.width), box.height);
  },
};
