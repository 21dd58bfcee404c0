import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeStopLeft } from '../../components/TimeStopLeft';
import { formatClock } from '../../core/format';
import { useApp } from '../../hooks/useApp';
import { useTimeZone } from '../../hooks/usePreferences';
import { useStore } from '../../hooks/useStore';
import { TYPE } from '../../theme';
import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';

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
