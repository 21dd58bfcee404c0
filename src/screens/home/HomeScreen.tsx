import { useCallback, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScrollView } from 'react-native';

import { KeepAwake } from '../../components/KeepAwake';
import { useApp } from '../../hooks/useApp';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { useScreenSize, useShape } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { AlertCoverage } from './AlertCoverage';
import { BigClock } from './BigClock';
import { CountdownGrid } from './CountdownGrid';
import { SilentSwitchNote, WarningBanners } from './HomeBanners';
import { HomeHeader } from './HomeHeader';
import { layOutHome } from './homeLayout';
import { LiveChip } from './LiveChip';
import { LivePreview } from './LivePreview';
import { TimeframeSwitch } from './TimeframeSwitch';
import { TimeStopCard } from './TimeStopCard';

function NoTimeframe(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyView icon="candles" title={t('home.emptyTitle')} lines={[t('home.emptyBody')]}>
      <Button primary label={t('home.emptyAction')} onPress={() => openTab('timeframes')} />
    </EmptyView>
  );
}

/** All that comes and goes is below the countdowns, so they never move. */
export function HomeScreen(): ReactElement {
  const { preferences } = useApp();
  const enabled = useStore(preferences.timeframes).filter((row) => row.enabled);
  const isPro = useStore(preferences.isPro);
  const layout = layOutHome(useShape(), useScreenSize(), enabled.length);
  const { shape, margin, grid } = layout;
  const scroller = useRef<ScrollView>(null);
  const showEnd = useCallback(() => scroller.current?.scrollToEnd({ animated: false }), []);
  const coverage = enabled.length > 0 && <AlertCoverage />;

  return (
    <Page
      header={<HomeHeader layout={layout} />}
      scrollRef={scroller}
      contentStyle={[
        styles.content,
        { paddingHorizontal: margin },
        shape === 'upright' && styles.roomy,
      ]}
    >
      <KeepAwake />
      {shape === 'upright' && <BigClock size={layout.clockSize} />}
      <View style={{ minHeight: grid.height }}>
        {enabled.length > 0 ? <CountdownGrid timeframes={enabled} area={grid} /> : <NoTimeframe />}
        {!isPro && enabled.length > 0 && <TimeframeSwitch current={enabled[0]?.id} />}
      </View>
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
      {!layout.chipInHeader && <LiveChip />}
      <LivePreview onStarted={showEnd} />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%', paddingTop: 0 },
  roomy: { paddingTop: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.sm },
  half: { flex: 1 },
});
