import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { secondsUntil } from '../../core/candles';
import { formatClock, formatRemaining } from '../../core/format';
import { useApp, useStore, useTimeZone } from '../../hooks/useApp';
import { TYPE, usePalette } from '../../theme';
import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { TickingText } from '../../components/TickingText';

interface TimeLeftProps {
  deadline: number;
  size: number;
  testID?: string;
}

export function TimeStopLeft({ deadline, ...figures }: TimeLeftProps): ReactElement {
  const read = (now: number): string => formatRemaining(secondsUntil(deadline, now));
  return <TickingText {...figures} color={usePalette().text} read={read} />;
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
        icon="timer"
        title={t('tab.timeStop')}
        lines={[running ? t('timeStop.exitAtTime', { time }) : t('timeStop.subtitle')]}
        onPress={onPress}
      >
        {running && <TimeStopLeft deadline={deadline} size={TYPE.figure} />}
      </LinkRow>
    </Card>
  );
}
