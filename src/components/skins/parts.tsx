import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { stepsElapsed } from '../../core/candles';
import { formatRemaining, timeLeft } from '../../core/format';
import { PROGRESS_STEPS } from '../../hooks/useCandle';
import { useTickingWidth } from '../../hooks/useTicking';
import { RADIUS, SPACE, usePalette } from '../../theme';
import { fitFigures } from '../../ui/MonoText';
import { TickingText } from '../TickingText';

export interface DigitsProps {
  periodSec: number;
  /** The timer colour, or the warning colour. */
  color: string;
  width: number;
  maxSize: number;
  testID?: string;
}

export interface SkinProps extends DigitsProps {
  /** For the progress: the accent, or the warning colour. */
  progressColor: string;
  /** The card has the screen to itself. */
  solo?: boolean;
}

/** Sized for the candle's longest reading, so that the figures keep one size all through it. */
export function sizeFor(periodSec: number, width: number, maxSize: number): number {
  return fitFigures(formatRemaining(periodSec).length, width, maxSize);
}

export function Digits({ periodSec, color, width, maxSize, testID }: DigitsProps): ReactElement {
  const size = sizeFor(periodSec, width, maxSize);
  return (
    <TickingText
      testID={testID}
      color={color}
      size={size}
      read={(now) => timeLeft(now, periodSec)}
    />
  );
}

function BarFill({ periodSec, progressColor }: SkinProps): ReactElement {
  const [width, ref] = useTickingWidth(
    (now) => `${(stepsElapsed(now, periodSec, PROGRESS_STEPS) * 100) / PROGRESS_STEPS}%`,
  );
  return <View ref={ref} style={[styles.fill, { width, backgroundColor: progressColor }]} />;
}

export function ProgressBar(props: SkinProps): ReactElement {
  return (
    <View style={[styles.track, { backgroundColor: usePalette().raised }]}>
      <BarFill {...props} />
    </View>
  );
}

/** The figures, centred in all the room there is, over the skin's way of showing progress. */
export function Stage({
  progress,
  children,
}: {
  progress: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.stage}>
      <View style={centred}>{children}</View>
      {progress}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: SPACE.xs },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  track: { height: 4, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.full },
});

export const { centred } = styles;
