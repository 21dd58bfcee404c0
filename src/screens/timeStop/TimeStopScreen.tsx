import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '../../components/PermissionBanner';
import { formatRemaining } from '../../core/format';
import { PRESETS_SEC } from '../../core/timeStop';
import { useApp } from '../../hooks/useApp';
import { useStore } from '../../hooks/useStore';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, ChipGrid } from '../../ui/Chips';
import { Page } from '../../ui/Page';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { CustomLength } from './CustomLength';
import { RunningTimeStop } from './RunningTimeStop';

export function TimeStopScreen(): ReactElement {
  const { t } = useTranslation();
  const { alerts, timeStop } = useApp();
  const timer = useStore(timeStop.timer);
  const { phase, confirmedUntil, cause } = useStore(alerts.sync.report);
  const [replacementSec, setReplacementSec] = useState<number | null>(null);
  const running = timer.state === 'running';
  // With the timer over there is nothing to replace, and the question would hide "Exit".
  if (!running && replacementSec !== null) setReplacementSec(null);
  const alertSet = confirmedUntil.timeStop === timer.deadline;

  const start = running ? setReplacementSec : timeStop.start;
  const keepRunning = (): void => setReplacementSec(null);

  return (
    <Page scrollKey={timer.id} title={t('tab.timeStop')} subtitle={t('timeStop.subtitle')}>
      <PermissionBanner testID="time-stop-permission" title={t('timeStop.cannotNotify')} />
      {running && phase === 'failed' && !alertSet && (
        <Banner
          urgent
          icon="warning"
          title={t('timeStop.cannotNotify')}
          lines={[t('timeStop.notSet'), cause]}
        />
      )}
      {running && <RunningTimeStop timer={timer} />}
      <Card>
        <Section
          label={t('timeStop.presets')}
          note={alerts.needsOpenPage ? t('coverage.keepPageOpen') : undefined}
        >
          <ChipGrid columns={3}>
            {PRESETS_SEC.map((seconds) => (
              <Chip
                key={seconds}
                testID={`preset-${seconds}`}
                label={
                  seconds < 60
                    ? t('timeStop.presetSeconds', { seconds })
                    : t('timeStop.presetMinutes', { minutes: seconds / 60 })
                }
                onPress={() => start(seconds)}
              />
            ))}
          </ChipGrid>
        </Section>
      </Card>
      <CustomLength onStart={start} />
      {replacementSec !== null && (
        <Sheet title={t('timeStop.replaceTitle')} onClose={keepRunning}>
          <AppText tone="soft">
            {t('timeStop.replaceBody', { length: formatRemaining(replacementSec) })}
          </AppText>
          <Button
            primary
            testID="time-stop-replace"
            label={t('timeStop.replace')}
            onPress={() => {
              timeStop.start(replacementSec);
              setReplacementSec(null);
            }}
          />
          <Button testID="time-stop-keep" label={t('timeStop.keep')} onPress={keepRunning} />
        </Sheet>
      )}
    </Page>
  );
}
