import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { CountdownFace } from '../../components/skins/CountdownFace';
import { closeRings } from '../../core/alertOutlook';
import { useStore } from '../../hooks/useStore';
import { nextClose, secondsLeft } from '../../core/candles';
import { splitDuration } from '../../core/format';
import type { TimeframeConfig } from '../../core/timeframes';
import { useApp } from '../../hooks/useApp';
import { useBellOn } from '../../hooks/useBellOn';
import { useSetting } from '../../hooks/usePreferences';
import { useTick } from '../../hooks/useTick';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { pointLabel } from '../../i18n/pointLabel';
import { AppIcon } from '../../icons';
import { SPACE, TYPE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';

const READ_ON_DEMAND = [{ name: 'activate' }];

interface Props {
  config: TimeframeConfig;
  width: number;
  maxSize: number;
  solo: boolean;
}

function AlertPoint({ label, on }: { label: string; on: boolean }): ReactElement {
  return (
    <View style={styles.pair}>
      <AppIcon name={on ? 'bell' : 'bellOff'} color={usePalette().faint} size={12} />
      <AppText variant="note" tone="faint">
        {label}
      </AppText>
    </View>
  );
}

export function CountdownCard({ config, solo, ...size }: Props): ReactElement {
  const { t } = useTranslation();
  const { alerts, ticker } = useApp();
  const { id, periodSec } = config;
  const closeAt = useTick((now) => nextClose(now, periodSec));
  const time = useTimeFormatter()(closeAt);
  const rules = useStore(alerts.rules);
  const allowed = useBellOn() && config.rings !== 'never';
  const bellOn = allowed && closeRings(rules, config, closeAt);
  const point = bellOn
    ? pointLabel(t, config.offsetSec)
    : t(allowed ? 'home.quiet' : 'home.alertOff');

  function announce(): void {
    const left = splitDuration(secondsLeft(ticker.get(), periodSec));
    AccessibilityInfo.announceForAccessibility(t('home.timeLeft', { ...left }));
  }

  return (
    <CountdownFace
      {...size}
      solo={solo}
      skin={useSetting('skin')}
      periodSec={periodSec}
      testID={`countdown-${id}`}
      // The label leaves out the time left, or a screen reader would repeat it every second.
      cardProps={{
        accessible: true,
        role: 'timer',
        'aria-label': t('home.card', { timeframe: id, time, point }),
        accessibilityHint: t('home.cardHint'),
        accessibilityActions: READ_ON_DEMAND,
        onAccessibilityAction: announce,
      }}
      above={
        <View style={[styles.head, solo && styles.roomy]}>
          <AppText
            variant="figure"
            tone="soft"
            style={{ fontSize: solo ? TYPE.figure : TYPE.body }}
          >
            {id}
          </AppText>
          <AlertPoint label={point} on={bellOn} />
        </View>
      }
      below={
        <View style={[styles.pair, styles.wrap, solo && styles.roomy]}>
          <AppText variant={solo ? 'body' : 'note'} tone="faint">
            {t('home.closes')}
          </AppText>
          <AppText testID={`close-${id}`} variant={solo ? 'figure' : 'smallFigure'} tone="soft">
            {time}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pair: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.xs },
  wrap: { flexWrap: 'wrap' },
  roomy: { paddingVertical: SPACE.xs, columnGap: SPACE.sm },
});
