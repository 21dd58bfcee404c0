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
import { BelowCountdowns } from './BelowCountdowns';
import { BigClock } from './BigClock';
import { CountdownGrid } from './CountdownGrid';
import { HomeHeader } from './HomeHeader';
import { layOutHome } from './homeLayout';
import { TimeframeSwitch } from './TimeframeSwitch';

function NoTimeframe(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyView icon="candles" title={t('home.emptyTitle')} lines={[t('home.emptyBody')]}>
      <Button primary label={t('home.emptyAction')} onPress={() => openTab('timeframes')} />
    </EmptyView>
  );
}

interface Props {
  /** Leaves out the controls, which need the navigator. */
  countdownsOnly?: boolean;
}

export function HomeScreen({ countdownsOnly }: Props): ReactElement {
  const { preferences } = useApp();
  const enabled = useStore(preferences.timeframes).filter((row) => row.enabled);
  const isPro = useStore(preferences.isPro);
  const layout = layOutHome(useShape(), useScreenSize(), enabled.length);
  const { shape, margin, grid } = layout;
  const scroller = useRef<ScrollView>(null);
  const showEnd = useCallback(() => scroller.current?.scrollToEnd({ animated: false }), []);

  return (
    <Page
      header={<HomeHeader layout={layout} controls={!countdownsOnly} />}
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
        {enabled.length > 0 ? (
          <CountdownGrid timeframes={enabled} area={grid} />
        ) : (
          !countdownsOnly && <NoTimeframe />
        )}
        {!isPro && enabled.length > 0 && <TimeframeSwitch current={enabled[0]?.id} />}
      </View>
      {!countdownsOnly && (
        <BelowCountdowns layout={layout} hasAlerts={enabled.length > 0} showEnd={showEnd} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%', paddingTop: 0 },
  roomy: { paddingTop: SPACE.md },
});
