import type { ReactElement } from 'react';

import { secondsUntil } from '../core/candles';
import { formatRemaining } from '../core/format';
import { usePalette } from '../theme';
import { TickingText } from './TickingText';

interface Props {
  deadline: number;
  size: number;
  testID?: string;
}

export function TimeStopLeft({ deadline, ...figures }: Props): ReactElement {
  const read = (now: number): string => formatRemaining(secondsUntil(deadline, now));
  return <TickingText {...figures} color={usePalette().text} read={read} />;
}
