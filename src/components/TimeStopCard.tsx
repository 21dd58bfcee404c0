import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { secondsUntil } from '../core/candles';
import { formatClock, formatRemaining } from '../core/format';
import { useApp, useStore, useTick, useTimeZone } from '../stores/hooks';
import { TYPE, usePalette } from '../theme';
import { Card } from '../ui/Card';
import { Figures } from '../ui/Figures';
import { LinkRow } from '../ui/LinkRow';

interface TimeLeftProps {
  deadline: number;
  size: number;
  testID?: string;
}

export function TimeStopLeft({ deadline, ...figures }: TimeLeftProps): ReactElement {
  const left = useTick((now) => formatRemaining(secondsUntil(deadline, now)));
  return (
    <Figures {...figures} color={usePalette().text}>
      {left}
    </Figures>
  );
}

export function TimeStopCard({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { state, deadline } = useStore(useApp().timeStop.timer);
  const time = formatClock(deadline, useTimeZone());
  const running = state === 'running';
  return (
    <Card flush>
      <LinkRow
        testID="time-stop-card"
        glyph="timer"
        title={t('tab.timeStop')}
        lines={[running ? t('timeStop.exitAtTime', { time }) : t('timeStop.subtitle')]}
        onPress={onPress}
      >
        {running && <TimeStopLeft deadline={deadline} size={TYPE.figure} />}
      </LinkRow>
    </Card>
  );
}
