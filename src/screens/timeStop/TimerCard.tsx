import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimeStopLeft } from '../../components/TimeStopLeft';
import { secondsUntil } from '../../core/candles';
import { formatClock, formatRemaining } from '../../core/format';
import { canExtend } from '../../core/timeStop';
import type { TimeStop } from '../../core/timeStop';
import { useApp } from '../../hooks/useApp';
import { useTimeZone } from '../../hooks/usePreferences';
import { useTick } from '../../hooks/useTick';
import { SPACE, TYPE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useScreenSize } from '../../ui/layout';
import { fitFigures, MonoText } from '../../ui/MonoText';
import { Ring } from '../../ui/Ring';

const RING = { least: 96, most: 176, shareOfHeight: 0.23, stroke: 6 };

function RingLeft({ timer, size }: { timer: TimeStop; size: number }): ReactElement {
  const fraction = useTick((now) =>
    timer.state === 'running'
      ? Math.min(1, secondsUntil(timer.deadline, now) / timer.durationSec)
      : 0,
  );
  return <Ring size={size} stroke={RING.stroke} fraction={fraction} color={usePalette().accent} />;
}

/** It has one size whether or not a timer runs, so a start or an end moves no other control. */
export function TimerCard({ timer }: { timer: TimeStop }): ReactElement {
  const { t } = useTranslation();
  const { timeStop } = useApp();
  const { faint, soft } = usePalette();
  const timeZone = useTimeZone();
  const running = timer.state === 'running';
  const { height } = useScreenSize();
  const ring = Math.round(Math.min(RING.most, Math.max(RING.least, height * RING.shareOfHeight)));
  const size = fitFigures(formatRemaining(running ? timer.durationSec : 0).length, ring * 0.78);

  return (
    <Card flush style={styles.card}>
      <View role="timer" style={styles.centred}>
        <RingLeft timer={timer} size={ring} />
        <View style={[StyleSheet.absoluteFill, styles.centred]}>
          {running ? (
            <TimeStopLeft testID="time-stop-left" deadline={timer.deadline} size={size} />
          ) : (
            <MonoText size={size} color={faint}>
              {formatRemaining(0)}
            </MonoText>
          )}
          <AppText variant="note" tone="faint" allowFontScaling={false}>
            {t(running ? 'timeStop.exitAt' : 'timeStop.idle')}
          </AppText>
          {running && (
            <MonoText
              testID="time-stop-deadline"
              size={ring < 140 ? TYPE.note : TYPE.lead}
              color={soft}
            >
              {formatClock(timer.deadline, timeZone)}
            </MonoText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          testID="time-stop-add"
          label={t('timeStop.addMinute')}
          disabled={!canExtend(timer)}
          onPress={timeStop.addMinute}
        />
        <Button
          testID="time-stop-cancel"
          label={t('common.cancel')}
          disabled={!running}
          onPress={timeStop.cancel}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, padding: SPACE.md },
  centred: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  actions: { flex: 1, gap: SPACE.sm },
});
