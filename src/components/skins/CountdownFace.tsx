import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewProps } from 'react-native';

import { secondsLeft, warningLevel } from '../../core/candles';
import type { Skin } from '../../core/settings';
import { useSetting } from '../../hooks/usePreferences';
import { useTick } from '../../hooks/useTick';
import { SPACE, usePalette, WARNING_COLORS } from '../../theme';
import { Card } from '../../ui/Card';
import { Theme } from '../Theme';
import { CandleStack } from './CandleStack';
import { Flip } from './Flip';
import { Glass } from './Glass';
import { Minimal } from './Minimal';
import { Orbit } from './Orbit';
import type { SkinProps } from './parts';

const SKIN_VIEWS: Record<Skin, ComponentType<SkinProps>> = {
  minimal: Minimal,
  flip: Flip,
  glass: Glass,
  orbit: Orbit,
  candleStack: CandleStack,
};

/** What a face's padding and border take from its width. */
export const FACE_INSET = 2 * (SPACE.md + 1);

interface Props extends Omit<SkinProps, 'color' | 'progressColor'> {
  skin: Skin;
  above?: ReactNode;
  below?: ReactNode;
  /** For the card around the skin. */
  cardProps?: ViewProps;
}

function FaceCard({ skin, above, below, cardProps, width, ...rest }: Props): ReactElement {
  const { accent } = usePalette();
  const timerColor = useSetting('timerColor');
  const level = useTick((now) => warningLevel(secondsLeft(now, rest.periodSec)));
  const warning = level === 'none' ? undefined : WARNING_COLORS[level];
  const SkinView = SKIN_VIEWS[skin];
  return (
    <Card flush {...cardProps} style={[styles.face, !!warning && { borderColor: warning }]}>
      {above}
      <SkinView
        {...rest}
        width={width - FACE_INSET}
        color={warning ?? timerColor}
        progressColor={warning ?? accent}
      />
      {below}
    </Card>
  );
}

/** A live countdown on its dark card. The warning colours are applied here, for every skin. */
export function CountdownFace(props: Props): ReactElement {
  return (
    <Theme face>
      <FaceCard {...props} />
    </Theme>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: 10 },
});
