import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { nextClose } from '../../core/candles';
import { PERIOD_SEC } from '../../core/timeframes';
import type { TimeframeId } from '../../core/timeframes';
import { useApp } from '../../hooks/useApp';
import { useTimeLeft } from '../../hooks/useCandle';
import { useLiveState } from '../../hooks/useLiveState';
import { useTimeZone } from '../../hooks/usePreferences';
import { useTick } from '../../hooks/useTick';
import { useTimeFormatter, useZoneLabel } from '../../hooks/useTimeFormatter';
import { SPACE, TYPE } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ClockReading } from './BigClock';

function ComingClose({ id }: { id: TimeframeId }): ReactElement {
  const closeAt = useTick((now) => nextClose(now, PERIOD_SEC[id]));
  return (
    <View style={styles.line}>
      <AppText variant="smallFigure" tone="soft">
        {id} {useTimeFormatter()(closeAt)}
      </AppText>
      <AppText variant="smallFigure">{useTimeLeft(PERIOD_SEC[id])}</AppText>
    </View>
  );
}

/** Stands in for the lock screen where there is none, so that "running" always has something on show. */
export function LivePreview(): ReactElement | null {
  const { t } = useTranslation();
  const { live } = useApp();
  const timeZone = useTimeZone();
  const zone = useZoneLabel();
  const state = useLiveState();
  if (live.onLockScreen || (state !== 'running' && state !== 'expiring')) return null;

  return (
    <Card testID="live-preview">
      <View style={styles.line}>
        <View>
          <AppText variant="label" tone="accent">
            {zone}
          </AppText>
          <ClockReading timeZone={timeZone} size={TYPE.heading} />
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
