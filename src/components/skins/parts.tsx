import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { secondsLeft, stepsElapsed } from '../../core/candles';
import { formatRemaining } from '../../core/format';
import { useTick } from '../../stores/hooks';
import { RADIUS, usePalette } from '../../theme';
import { Figures, fitFigures } from '../../ui/Figures';

/** Fine enough to look continuous; a long candle's progress then redraws only now and then. */
export const PROGRESS_STEPS = 120;

export interface SkinProps {
  periodSec: number;
  /** For the figures: the timer colour, or the warning colour. */
  color: string;
  /** For the progress: the accent, or the warning colour. */
  trim: string;
  width: number;
  maxSize: number;
  /** The card has the screen to itself. */
  solo?: boolean;
  testID?: string;
}

export function useTimeLeft(periodSec: number): string {
  return useTick((now) => formatRemaining(secondsLeft(now, periodSec)));
}

export function useStepsElapsed(periodSec: number, steps: number): number {
  return useTick((now) => stepsElapsed(now, periodSec, steps));
}

/** Sized for the candle's longest reading, so that the figures keep one size all through it. */
export function sizeFor(periodSec: number, width: number, maxSize: number): number {
  return fitFigures(formatRemaining(periodSec).length, width, maxSize);
}

type DigitsProps = Pick<SkinProps, 'periodSec' | 'color' | 'testID'> & { size: number };

export function Digits({ periodSec, ...figures }: DigitsProps): ReactElement {
  return <Figures {...figures}>{useTimeLeft(periodSec)}</Figures>;
}

function BarFill({ periodSec, trim }: Pick<SkinProps, 'periodSec' | 'trim'>): ReactElement {
  const percent = (useStepsElapsed(periodSec, PROGRESS_STEPS) * 100) / PROGRESS_STEPS;
  return <View style={[styles.fill, { width: `${percent}%`, backgroundColor: trim }]} />;
}

export function ProgressBar(props: Pick<SkinProps, 'periodSec' | 'trim'>): ReactElement {
  return (
    <View style={[styles.track, { backgroundColor: usePalette().raised }]}>
      <BarFill {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.full },
});

export const skinStyles = StyleSheet.create({
  skin: { flexGrow: 1, gap: 4 },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
