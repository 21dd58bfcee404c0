import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { shortModeReach } from '../../core/alertOutlook';
import { isShort } from '../../core/timeframes';
import { useApp } from '../../hooks/useApp';
import { useStore } from '../../hooks/useStore';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { SPACE, TYPE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import { PressableBase } from '../../ui/PressableBase';

/** Offered only on a phone. In a browser it would gain nothing, and silence a hidden tab. */
export function ShortModeOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { alerts, preferences, editSettings, ticker } = useApp();
  const { hairline } = usePalette();
  const formatTime = useTimeFormatter();
  const timeframes = useStore(preferences.timeframes);
  const settings = useStore(preferences.settings);
  const until = useStore(alerts.sync.report).confirmedUntil.candles;
  const reach = useMemo(() => {
    if (alerts.needsOpenPage || until === 0 || until === Infinity) return null;
    return shortModeReach(timeframes, settings, ticker.get(), alerts.canRepeat);
  }, [alerts, until, timeframes, settings, ticker]);
  if (!reach) return null;

  const affected = timeframes.filter(
    (row) => row.enabled && row.rings !== 'never' && isShort(row.id),
  );
  return (
    <PressableBase
      testID="short-mode-offer"
      onPress={() => editSettings({ shortMode: true })}
      style={[styles.offer, { borderColor: hairline }]}
    >
      <AppText variant="strong" tone="accent" style={styles.title}>
        {reach === Infinity
          ? t('coverage.offerRepeats')
          : t('coverage.offer', { time: formatTime(reach) })}
      </AppText>
      <AppText variant="note" tone="faint">
        {t('coverage.offerCost', { timeframes: affected.map((row) => row.id).join(', ') })}
      </AppText>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, borderTopWidth: 1 },
  title: { fontSize: TYPE.small },
});
