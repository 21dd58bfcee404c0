import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { CountdownFace } from '../../components/skins/CountdownFace';
import { closeRings } from '../../core/alertOutlook';
import { hasJustClosed, nextClose, secondsLeft } from '../../core/candles';
import { splitDuration } from '../../core/format';
import type { Skin } from '../../core/settings';
import type { TimeframeConfig } from '../../core/timeframes';
import { useApp } from '../../hooks/useApp';
import { useBellOn } from '../../hooks/useBellOn';
import { useTimeZone } from '../../hooks/usePreferences';
import { useStore } from '../../hooks/useStore';
import { useTick } from '../../hooks/useTick';
import { useToday } from '../../hooks/useTimeFormatter';
import { momentLabel, repeatMark } from '../../i18n/dates';
import { pointLabel } from '../../i18n/pointLabel';
import { SPACE } from '../../theme';
import type { CardLayout } from './cardLayout';
import { CardHead, CloseTime } from './CardWords';
import { CloseFlash } from './CloseFlash';

const READ_ON_DEMAND = [{ name: 'activate' }];

interface Props {
  config: TimeframeConfig;
  skin: Skin;
  layout: CardLayout;
  size: number;
}

export function CountdownCard({ config, layout, ...face }: Props): ReactElement {
  const { t } = useTranslation();
  const { alerts, ticker } = useApp();
  const { id, periodSec } = config;
  const timeZone = useTimeZone();
  const closeAt = useTick((now) => nextClose(now, periodSec));
  const justClosed = useTick((now) => hasJustClosed(now, periodSec));
  const time = momentLabel(t, closeAt, timeZone, useToday());
  const mark = repeatMark(t, closeAt, timeZone);
  const rules = useStore(alerts.rules);
  const mayRing = useBellOn() && config.rings !== 'never';
  const rings = mayRing && closeRings(rules, config, closeAt);
  const point = rings
    ? pointLabel(t, config.offsetSec)
    : t(mayRing ? 'home.quiet' : 'home.alertOff');

  function announce(): void {
    const left = splitDuration(secondsLeft(ticker.get(), periodSec));
    AccessibilityInfo.announceForAccessibility(t('home.timeLeft', { ...left }));
  }

  const { width, height, padding } = layout;
  const stacked = layout.style === 'stacked';
  const head = (
    <CardHead
      {...{ id, layout, rings, justClosed }}
      status={justClosed ? t('home.closed') : point}
    />
  );
  const close = <CloseTime {...{ id, layout, time, mark }} caption={t('home.closes')} />;
  const frame = { width, height, paddingHorizontal: padding.x, paddingVertical: padding.y };
  return (
    <CountdownFace
      {...face}
      box={layout.box}
      periodSec={periodSec}
      testID={`countdown-${id}`}
      // The label leaves out the time left, or a screen reader would repeat it every second.
      cardProps={{
        accessible: true,
        role: 'timer',
        'aria-label': t('home.card', { timeframe: id, time: time + mark, point }),
        accessibilityHint: t('home.cardHint'),
        accessibilityActions: READ_ON_DEMAND,
        onAccessibilityAction: announce,
        style: [styles.card, frame, !stacked && styles.inline],
      }}
      before={
        <>
          {justClosed && <CloseFlash testID={`closed-${id}`} />}
          <View style={!stacked && styles.side}>
            {head}
            {!stacked && close}
          </View>
        </>
      }
      after={stacked && close}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  inline: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, gap: 1 },
});
