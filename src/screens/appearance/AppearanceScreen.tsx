import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkinPreview } from '../../components/skins/SkinPreview';
import { PERIOD_SEC } from '../../core/timeframes';
import { useApp } from '../../hooks/useApp';
import { useSetting } from '../../hooks/usePreferences';
import { Card } from '../../ui/Card';
import { useContentWidth } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { ToggleRow } from '../../ui/ToggleRow';
import { ColorPicker } from './ColorPicker';
import { SkinPicker } from './SkinPicker';

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { editSettings } = useApp();
  const width = useContentWidth();
  return (
    <Page title={t('tab.appearance')} subtitle={t('appearance.subtitle')}>
      {/* The daily candle, so that a warning colour hardly ever hides the one being chosen. */}
      <SkinPreview
        testID="look-preview"
        skin={useSetting('skin')}
        periodSec={PERIOD_SEC['1D']}
        width={width}
        height={110}
      />
      <Card>
        <ToggleRow
          testID="dark-background"
          label={t('appearance.dark')}
          on={useSetting('darkBg')}
          onChange={(darkBg) => editSettings({ darkBg })}
        />
        <ColorPicker setting="timerColor" />
        <ColorPicker setting="accentColor" />
      </Card>
      <SkinPicker width={width} />
    </Page>
  );
}
