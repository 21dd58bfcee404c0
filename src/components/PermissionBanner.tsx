import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permission } from '../services/scheduler/AlertScheduler';
import { useApp, useStore } from '../hooks/useApp';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';

interface PermissionHelp {
  permission: Permission | null;
  action?: ButtonProps;
  /** Where no button can lead to the setting, how to find it. */
  hint?: string;
}

export function usePermissionHelp(): PermissionHelp {
  const { t } = useTranslation();
  const { alerts, openSystemSettings } = useApp();
  const permission = useStore(alerts.sync.permission);
  if (permission === 'undetermined') {
    return { permission, action: { label: t('permission.ask'), onPress: alerts.askPermission } };
  }
  if (openSystemSettings) {
    return {
      permission,
      action: { label: t('permission.openSettings'), onPress: openSystemSettings },
    };
  }
  return { permission, hint: permission === 'denied' ? t('permission.browserHint') : undefined };
}

interface Props {
  title: string;
  testID?: string;
}

export function PermissionBanner(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const { permission, action, hint } = usePermissionHelp();
  if (permission === null || permission === 'granted') return null;
  const body = t(permission === 'denied' ? 'permission.deniedBody' : 'permission.askBody');
  return <Banner {...props} urgent icon="bellOff" lines={[body, hint]} action={action} />;
}
