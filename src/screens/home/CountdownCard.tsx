import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { nextClose, secondsLeft } from '../../core/candles';
import { splitDuration } from '../../core/format';
import type { TimeframeConfig } from '../../core/timeframes';
import { Glyph } from '../../icons';
import { useApp, useSetting, useTick } from '../../hooks/useApp';
import { SPACE, TYPE, usePalette } from '../../theme';
import { Words } from '../../ui/AppText';
import { useBellOn } from './Bell';
import { pointLabel } from '../../i18n/pointLabel';
import { Face } from '../../components/skins/CountdownFace';
import { useMoment } from '../../hooks/useTimeFormatter';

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
      <Glyph name={on ? 'bell' : 'bellOff'} color={usePalette().faint} size={12} />
      <Words look="note" tone="faint">
        {label}
      </Words>
    </View>
  );
}

export function CountdownCard({ config, solo, ...size }: Props): ReactElement {
  const { t } = useTranslation();
  const { ticker } = useApp();
  const { id, periodSec } = config;
  const closeAt = useTick((now) => nextClose(now, periodSec));
  const time = useMoment()(closeAt);
  const bellOn = useBellOn();
  const point = bellOn ? pointLabel(t, config.offsetSec) : t('home.alertOff');

  function announce(): void {
    const left = splitDuration(secondsLeft(ticker.get(), periodSec));
    AccessibilityInfo.announceForAccessibility(t('home.timeLeft', { ...left }));
  }

  return (
    <Face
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
          <Words look="figure" tone="soft" style={{ fontSize: solo ? TYPE.figure : TYPE.body }}>
            {id}
          </Words>
          <AlertPoint label={point} on={bellOn} />
        </View>
      }
      below={
        <View style={[styles.pair, styles.wrap, solo && styles.roomy]}>
          <Words look={solo ? 'body' : 'note'} tone="faint">
            {t('home.closes')}
          </Words>
          <Words testID={`close-${id}`} look={solo ? 'figure' : 'smallFigure'} tone="soft">
            {time}
          </Words>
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
