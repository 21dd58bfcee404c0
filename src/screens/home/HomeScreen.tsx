import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KeepAwake } from '../../components/KeepAwake';
import { PermissionBanner } from '../../components/PermissionBanner';
import { useApp } from '../../hooks/useApp';
import { useBellOn } from '../../hooks/useBellOn';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useSetting } from '../../hooks/usePreferences';
import { useStore } from '../../hooks/useStore';
import { MAX_WIDTH } from '../../theme';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { useContentWidth } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { AlertCoverage } from './AlertCoverage';
import { BigClock } from './BigClock';
import { CountdownGrid } from './CountdownGrid';
import { HomeHeader } from './HomeHeader';
import { LivePreview } from './LivePreview';
import { RanOutBanner } from './RanOutBanner';
import { SilencedBanner } from './SilencedBanner';
import { TimeStopCard } from './TimeStopCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { alerts, editSettings, preferences, timeStop } = useApp();
  const openTab = useOpenTab();
  const width = useContentWidth(MAX_WIDTH.home);
  const enabled = useStore(preferences.timeframes).filter((row) => row.enabled);
  const soundBlocked = useStore(alerts.soundBlocked);
  const silentNoteSeen = useSetting('silentNoteSeen');
  const bellOn = useBellOn();
  // A running Time Stop comes straight after the cards, where seven of them still leave it in view.
  const timing = useStore(timeStop.timer).state === 'running';
  const timeStopCard = <TimeStopCard onPress={() => openTab('timeStop')} />;

  return (
    <Page header={<HomeHeader />} maxWidth={MAX_WIDTH.home}>
      <KeepAwake />
      <PermissionBanner testID="permission-banner" title={t('permission.bannerTitle')} />
      <SilencedBanner />
      {alerts.ranOut && <RanOutBanner ranOut={alerts.ranOut} />}
      {soundBlocked && (bellOn || timing) && (
        <Banner
          testID="sound-banner"
          icon="muted"
          title={t('home.soundBlocked')}
          lines={[t('home.soundBlockedBody')]}
          action={{ label: t('permission.ask'), onPress: () => alerts.preview('tick') }}
        />
      )}
      <BigClock width={width} />
      {enabled.length > 0 ? (
        <CountdownGrid timeframes={enabled} width={width} />
      ) : (
        <EmptyView icon="candles" title={t('home.emptyTitle')} lines={[t('home.emptyBody')]}>
          <Button primary label={t('home.emptyAction')} onPress={() => openTab('timeframes')} />
        </EmptyView>
      )}
      {timing && timeStopCard}
      {enabled.length > 0 && <AlertCoverage />}
      {!timing && timeStopCard}
      <LivePreview />
      {!silentNoteSeen && (
        <Banner
          testID="silent-note"
          icon="vibrate"
          title={t('settings.silentTitle')}
          lines={[t('settings.silentBody')]}
          action={{
            testID: 'silent-note-dismiss',
            label: t('common.gotIt'),
            onPress: () => editSettings({ silentNoteSeen: true }),
          }}
        />
      )}
    </Page>
  );
}
