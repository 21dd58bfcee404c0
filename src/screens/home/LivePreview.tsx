import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TickingText } from '../../components/TickingText';
import { nextClose } from '../../core/candles';
import { formatClock, timeLeft } from '../../core/format';
import { PERIOD_SEC } from '../../core/timeframes';
import type { TimeframeId } from '../../core/timeframes';
import { useApp } from '../../hooks/useApp';
import { useLiveState } from '../../hooks/useLiveState';
import { useTimeZone } from '../../hooks/usePreferences';
import { useStore } from '../../hooks/useStore';
import { useTick } from '../../hooks/useTick';
import { useTimeFormatter, useZoneLabel } from '../../hooks/useTimeFormatter';
import { SPACE, TYPE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

function ComingClose({ id }: { id: TimeframeId }): ReactElement {
  const { text } = usePalette();
  const closeAt = useTick((now) => nextClose(now, PERIOD_SEC[id]));
  return (
    <View style={styles.line}>
      <AppText variant="smallFigure" tone="soft">
        {id} {useTimeFormatter()(closeAt)}
      </AppText>
      <TickingText size={TYPE.note} color={text} read={(now) => timeLeft(now, PERIOD_SEC[id])} />
    </View>
  );
}

/** Stands in for the lock screen where there is none, so that "running" always has something on show. */
export function LivePreview({ onStarted }: { onStarted(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { live } = useApp();
  const timeZone = useTimeZone();
  const zone = useZoneLabel();
  const state = useLiveState();
  const { text } = usePalette();
  const { startedAt } = useStore(live.activity);
  const [startedBefore] = useState(startedAt);
  const shown = !live.onLockScreen && (state === 'running' || state === 'expiring');
  // One that was already running at launch must not scroll the countdowns away.
  useEffect(() => {
    if (shown && startedAt !== startedBefore) onStarted();
  }, [shown, startedAt, startedBefore, onStarted]);
  if (!shown) return null;

  return (
    <Card testID="live-preview">
      <View style={styles.line}>
        <View style={styles.closes}>
          <AppText variant="label" tone="accent">
            {zone}
          </AppText>
          <TickingText
            size={TYPE.heading}
            color={text}
            read={(now) => formatClock(now, timeZone)}
          />
        </View>
        <View style={styles.closes}>
          <ComingClose id="4H" />
          <ComingClose id="1D" />
        </View>
      </View>
      <AppText variant="note" tone="faint">
        {t('live.preview')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  closes: { flexShrink: 1, gap: SPACE.xs },
});
