import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../hooks/useApp';
import { lengthLabel } from '../../i18n/lengthLabel';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';

interface Props {
  durationSec: number;
  running: boolean;
  onClose(): void;
}

/** It stays open if the old timer ends meanwhile, so that a tap on its way still starts the new one. */
export function ReplaceSheet({ durationSec, running, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeStop } = useApp();
  const length = lengthLabel(t, durationSec);
  return (
    <Sheet title={t(running ? 'timeStop.replaceTitle' : 'timeStop.endedTitle')} onClose={onClose}>
      <AppText tone="soft">
        {t(running ? 'timeStop.replaceBody' : 'timeStop.endedBody', { length })}
      </AppText>
      <Button
        primary
        testID="time-stop-replace"
        label={t(running ? 'timeStop.replace' : 'timeStop.start')}
        onPress={() => {
          timeStop.start(durationSec);
          onClose();
        }}
      />
      <Button
        testID="time-stop-keep"
        label={t(running ? 'timeStop.keep' : 'common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
