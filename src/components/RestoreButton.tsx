import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp, useStore } from '../hooks/useApp';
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
