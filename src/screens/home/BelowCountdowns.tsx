import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { AlertCoverage } from './AlertCoverage';
import { SilentSwitchNote, WarningBanners } from './HomeBanners';
import type { HomeLayout } from './homeLayout';
import { LiveChip } from './LiveChip';
import { LivePreview } from './LivePreview';
import { TimeStopCard } from './TimeStopCard';

interface Props {
  layout: HomeLayout;
  hasAlerts: boolean;
  /** Scrolls the page to its end. */
  showEnd(): void;
}

/** All that comes and goes on Home is here, so that the countdowns never move. */
export function BelowCountdowns({
  layout: { shape, chipInHeader },
  hasAlerts,
  showEnd,
}: Props): ReactElement {
  const coverage = hasAlerts && <AlertCoverage />;
  return (
    <>
      {shape !== 'short' && (
        <View style={styles.row}>
          <View style={styles.half}>
            <TimeStopCard />
          </View>
          {shape === 'wide' && coverage && <View style={styles.half}>{coverage}</View>}
        </View>
      )}
      <WarningBanners />
      {shape !== 'wide' && coverage}
      <SilentSwitchNote />
      {!chipInHeader && <LiveChip />}
      <LivePreview onStarted={showEnd} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  half: { flex: 1 },
});
