import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissionHelp } from '../hooks/usePermissionHelp';
import { Banner } from '../ui/Banner';

interface Props {
  title: string;
  /** In place of the words about candle alerts. */
  body?: string;
  testID?: string;
}

export function PermissionBanner({ body, ...props }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { permission, action, hint } = usePermissionHelp();
  if (permission === null || permission === 'granted') return null;
  const aboutCandles = t(permission === 'denied' ? 'permission.deniedBody' : 'permission.askBody');
  return (
    <Banner {...props} urgent icon="bellOff" lines={[body ?? aboutCandles, hint]} action={action} />
  );
}
