import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../hooks/useApp';
import { useStore } from '../hooks/useStore';
import { Button } from '../ui/Button';

interface Props {
  testID: string;
  /** For where nothing else shows that the store is being asked. */
  spins?: boolean;
}

export function RestoreButton({ testID, spins }: Props): ReactElement {
  const { t } = useTranslation();
  const { upgrade } = useApp();
  const waiting = useStore(upgrade.waiting);
  return (
    <Button
      testID={testID}
      label={t('upgrade.restore')}
      disabled={waiting}
      busy={spins && waiting}
      onPress={upgrade.restore}
    />
  );
}
