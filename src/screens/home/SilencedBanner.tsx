import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TIME_STOP_SOUND } from '../../core/timeStop';
import { useApp } from '../../hooks/useApp';
import { usePermissionHelp } from '../../hooks/usePermissionHelp';
import { useStore } from '../../hooks/useStore';
import { Banner } from '../../ui/Banner';

/** Notifications are allowed, but the system's settings mute a sound that a pending alert has. */
export function SilencedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { alerts, timeStop } = useApp();
  const { permission, action } = usePermissionHelp();
  const inUse = useStore(alerts.rules)
    .filter((rule) => rule.route === 'system')
    .map((rule) => rule.sound);
  if (useStore(timeStop.timer).state === 'running') inUse.push(TIME_STOP_SOUND);
  const muted = useStore(alerts.silenced).filter((sound) => inUse.includes(sound));
  if (permission !== 'granted' || muted.length === 0) return null;

  const sounds = muted.map((sound) => t(`sound.${sound}`)).join(', ');
  return (
    <Banner
      urgent
      testID="silenced-banner"
      icon="muted"
      title={t('permission.silencedTitle')}
      lines={[t('permission.silencedBody', { sounds })]}
      action={action}
    />
  );
}
