import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { shortModeReach } from '../../core/alertPlan';
import { isShort } from '../../core/timeframes';
import { useApp } from '../../hooks/useApp';
import { useBellOn } from '../../hooks/useBellOn';
import { useConfirmedAlerts } from '../../hooks/useConfirmedAlerts';
import { useStore } from '../../hooks/useStore';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { SPACE, TYPE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { PressableBase } from '../../ui/PressableBase';
import type { RowProps } from '../../ui/Row';
import { AlertList } from './AlertList';

/** What can truthfully be said of the alerts now. */
function useCoverage(): RowProps {
  const { t } = useTranslation();
  const { alerts, preferences } = useApp();
  const formatTime = useTimeFormatter();
  const confirmed = useConfirmedAlerts();
  const { phase, cause } = useStore(alerts.sync.report);
  const permission = useStore(alerts.permission);
  const bellOn = useBellOn();
  const settings = useStore(preferences.settings);
  const inApp = useStore(preferences.timeframes).filter(
    (row) => row.enabled && settings.shortMode && isShort(row.id),
  );

  const failed = phase === 'failed';
  const trouble = failed ? [t('coverage.failed'), cause] : [];
  const pageNote = alerts.needsOpenPage && t('coverage.keepPageOpen');
  const quiet: Omit<RowProps, 'title'> = { icon: 'bellOff', iconTone: failed ? 'bad' : 'faint' };
  const ringing: Omit<RowProps, 'title'> = failed
    ? { icon: 'warning', iconTone: 'bad' }
    : { icon: 'bellRing' };
  const [next, last] = [confirmed[0], confirmed.at(-1)];

  if (!bellOn) {
    const reason = t(permission === 'granted' ? 'coverage.offByBell' : 'coverage.offByPermission');
    return { ...quiet, title: t('coverage.off'), lines: [reason, ...trouble] };
  }
  if (next && last) {
    return {
      ...ringing,
      title: t('coverage.until', { time: formatTime(last.fireAt) }),
      lines: [
        t('coverage.next', { timeframe: next.timeframeId, time: formatTime(next.fireAt) }),
        inApp.length > 0 &&
          t('coverage.inApp', { timeframes: inApp.map((row) => row.id).join(', ') }),
        pageNote,
        ...trouble,
      ],
    };
  }
  if (phase === 'updating')
    return { ...ringing, title: t('coverage.updating'), lines: [' ', pageNote] };
  if (inApp.length > 0 && !failed)
    return { ...ringing, title: t('coverage.inAppOnly'), lines: [pageNote] };
  return { ...quiet, title: t('coverage.none'), lines: trouble };
}

function ShortModeOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { preferences, editSettings } = useApp();
  const { hairline } = usePalette();
  const formatTime = useTimeFormatter();
  const timeframes = useStore(preferences.timeframes);
  const settings = useStore(preferences.settings);
  const nextAt = useConfirmedAlerts()[0]?.fireAt;
  const reach = useMemo(
    () => nextAt && shortModeReach(timeframes, settings, nextAt - 1),
    [timeframes, settings, nextAt],
  );
  if (!reach) return null;

  return (
    <PressableBase
      testID="short-mode-offer"
      onPress={() => editSettings({ shortMode: true })}
      style={[styles.offer, { borderColor: hairline }]}
    >
      <AppText variant="strong" tone="accent" style={styles.offerWords}>
        {t('coverage.offer', { time: formatTime(reach) })}
      </AppText>
    </PressableBase>
  );
}

/** Home's promise: until when alerts are set, and which is next. */
export function AlertCoverage(): ReactElement {
  const coverage = useCoverage();
  const [listing, setListing] = useState(false);
  return (
    <Card flush>
      <LinkRow testID="alerts-until" {...coverage} onPress={() => setListing(true)} />
      <ShortModeOffer />
      {listing && <AlertList summary={coverage} onClose={() => setListing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
  },
  offerWords: { fontSize: TYPE.small },
});
