import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimeStopLeft } from '../../components/TimeStopLeft';
import { secondsUntil } from '../../core/candles';
import { formatClock } from '../../core/format';
import { canExtend } from '../../core/timeStop';
import type { TimeStop } from '../../core/timeStop';
import { useApp } from '../../hooks/useApp';
import { useTimeZone } from '../../hooks/usePreferences';
import { useTick } from '../../hooks/useTick';
import { SPACE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Ring } from '../../ui/Ring';

const RING_SIZE = 208;

function RingLeft({ timer }: { timer: TimeStop }): ReactElement {
  const fraction = useTick((now) =>
    Math.min(1, secondsUntil(timer.deadline, now) / timer.durationSec),
  );
  return <Ring size={RING_SIZE} stroke={8} fraction={fraction} color={usePalette().accent} />;
}

export function RunningTimeStop({ timer }: { timer: TimeStop }): ReactElement {
  const { t } = useTranslation();
  const { timeStop } = useApp();
  const timeZone = useTimeZone();
  return (
    <Card>
      <View role="timer" style={styles.centred}>
        <RingLeft timer={timer} />
        <View style={[StyleSheet.absoluteFill, styles.centred]}>
          <TimeStopLeft testID="time-stop-left" deadline={timer.deadline} size={38} />
          <AppText variant="note" tone="faint" maxFontSizeMultiplier={1.5}>
            {t('timeStop.exitAt')}
          </AppText>
          <AppText
            testID="time-stop-deadline"
            variant="figure"
            tone="soft"
            maxFontSizeMultiplier={1.5}
          >
            {formatClock(timer.deadline, timeZone)}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          grow
          testID="time-stop-cancel"
          label={t('common.cancel')}
          onPress={timeStop.cancel}
        />
        <Button
          grow
          testID="time-stop-add"
          label={t('timeStop.addMinute')}
          disabled={!canExtend(timer)}
          onPress={timeStop.addMinute}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: SPACE.sm },
});
