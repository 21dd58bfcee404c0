import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../hooks/useApp';
import { useSetting } from '../../hooks/usePreferences';
import { hoursLabel } from '../../i18n/hoursLabel';
import { LinkRow } from '../../ui/LinkRow';

export function AlertHoursRow(props: { testID: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const summary = hoursLabel(t, useSetting('alertHours'), useApp().ticker.get());
  return <LinkRow {...props} title={t('hours.title')} lines={[summary]} />;
}
