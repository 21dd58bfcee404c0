import { useTranslation } from 'react-i18next';

import type { Permission } from '../services/scheduler/AlertScheduler';
import { useApp } from './useApp';
import { useStore } from './useStore';

interface PermissionHelp {
  permission: Permission | null;
  action?: { label: string; onPress(): void };
  /** Where no button can lead to the setting, how to find it. */
  hint?: string;
}

export function usePermissionHelp(): PermissionHelp {
  const { t } = useTranslation();
  const { alerts, openSystemSettings } = useApp();
  const permission = useStore(alerts.permission);
  if (permission === 'undetermined') {
    return { permission, action: { label: t('permission.ask'), onPress: alerts.permission.ask } };
  }
  if (openSystemSettings) {
    return {
      permission,
      action: { label: t('permission.openSettings'), onPress: openSystemSettings },
    };
  }
  return { permission, hint: permission === 'denied' ? t('permission.browserHint') : undefined };
}
