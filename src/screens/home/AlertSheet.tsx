import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertHoursForm } from '../../components/alertHours/AlertHoursForm';
import { AlertHoursRow } from '../../components/alertHours/AlertHoursRow';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import type { RowProps } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { AlertList } from './AlertList';

interface Props {
  summary: RowProps;
  onClose(): void;
}

/** The hours take the list's place in the same sheet, as iOS cannot swap one sheet for another. */
export function AlertSheet({ summary, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [editingHours, setEditingHours] = useState(false);
  return editingHours ? (
    <Sheet testID="hours-sheet" title={t('hours.title')} onClose={onClose}>
      <AlertHoursForm />
    </Sheet>
  ) : (
    <Sheet testID="coming-alerts" title={t('coverage.listTitle')} onClose={onClose}>
      <Row {...summary} />
      <Card flush>
        <AlertHoursRow testID="list-hours" onPress={() => setEditingHours(true)} />
      </Card>
      <AlertList />
    </Sheet>
  );
}
