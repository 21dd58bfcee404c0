import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '../../components/PermissionBanner';
import { useApp } from '../../hooks/useApp';
import { useBellOn } from '../../hooks/useBellOn';
import { useSetting } from '../../hooks/usePreferences';
import { useStore } from '../../hooks/useStore';
import { Banner } from '../../ui/Banner';
import { RanOutBanner } from './RanOutBanner';
import { SilencedBanner } from './SilencedBanner';

/** Whatever stands between the user and a ring. */
export function WarningBanners(): ReactElement {
  const { t } = useTranslation();
  const { alerts, timeStop } = useApp();
  const soundBlocked = useStore(alerts.soundBlocked);
  const timing = useStore(timeStop.timer).state === 'running';
  const mayRing = useBellOn() || timing;
  return (
    <>
      <PermissionBanner testID="permission-banner" title={t('permission.bannerTitle')} />
      <SilencedBanner />
      {alerts.ranOut && <RanOutBanner ranOut={alerts.ranOut} />}
      {soundBlocked && mayRing && (
        <Banner
          testID="sound-banner"
          icon="muted"
          title={t('home.soundBlocked')}
          lines={[t('home.soundBlockedBody')]}
          action={{ label: t('permission.ask'), onPress: () => alerts.preview('tick') }}
        />
      )}
    </>
  );
}

export function SilentSwitchNote(): ReactElement | null {
  const { t } = useTranslation();
  const { editSettings } = useApp();
  if (useSetting('silentNoteSeen')) return null;
  return (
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
  );
}
