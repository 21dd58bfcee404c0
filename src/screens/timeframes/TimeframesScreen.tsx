import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeframeId } from '../../core/timeframes';
import { useApp } from '../../hooks/useApp';
import { useSetting } from '../../hooks/usePreferences';
import { useStore } from '../../hooks/useStore';
import { Card } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { ToggleRow } from '../../ui/ToggleRow';
import { TimeframeRow } from './TimeframeRow';

export function TimeframesScreen(): ReactElement {
  const { t } = useTranslation();
  const { editSettings, preferences } = useApp();
  const timeframes = useStore(preferences.timeframes);
  const [openId, setOpenId] = useState<TimeframeId | null>(null);
  return (
    <Page title={t('tab.timeframes')} subtitle={t('timeframes.subtitle')}>
      <Card>
        <ToggleRow
          testID="short-mode"
          label={t('timeframes.shortMode')}
          note={t('timeframes.shortModeBody')}
          on={useSetting('shortMode')}
          onChange={(shortMode) => editSettings({ shortMode })}
        />
      </Card>
      {timeframes.map((config) => (
        <TimeframeRow
          key={config.id}
          config={config}
          open={config.id === openId}
          onPress={() => setOpenId(config.id === openId ? null : config.id)}
        />
      ))}
    </Page>
  );
}
