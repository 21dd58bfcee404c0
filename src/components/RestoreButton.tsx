import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../hooks/useApp';
import { useStore } from '../hooks/useStore';
import { Button } from '../ui/Button';

export function RestoreButton({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslation();
  const { upgrade } = useApp();
  const waiting = useStore(upgrade.waiting);
  return (
    <Button
      testID={testID}
      label={t('upgrade.restore')}
      disabled={waiting}
      onPress={upgrade.restore}
    />
  );
}
