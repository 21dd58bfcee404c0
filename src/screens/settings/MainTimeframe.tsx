import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertPointPicker } from '../../components/AlertPointPicker';
import { useApp } from '../../hooks/useApp';
import { useSetting } from '../../hooks/usePreferences';
import { useStore } from '../../hooks/useStore';
import { Chip, ChipGrid } from '../../ui/Chips';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

/** Which of the timeframes that are on is the main one, and its alert point. */
export function MainTimeframe(): ReactElement {
  const { t } = useTranslation();
  const { editSettings, preferences } = useApp();
  const mainId = useSetting('mainTimeframe');
  const enabled = useStore(preferences.timeframes).filter((row) => row.enabled);
  const main = enabled.find((row) => row.id === mainId);
  if (!main) return <Row title={t('settings.main')} lines={[t('settings.noMain')]} />;

  return (
    <>
      {enabled.length > 1 && (
        <Section exclusive label={t('settings.main')}>
          <ChipGrid columns={4}>
            {enabled.map(({ id }) => (
              <Chip
                key={id}
                testID={`main-${id}`}
                label={id}
                selected={id === mainId}
                onPress={() => editSettings({ mainTimeframe: id })}
              />
            ))}
          </ChipGrid>
        </Section>
      )}
      <AlertPointPicker
        label={t('settings.mainPoint')}
        note={t('settings.mainPointBody', { timeframe: main.id })}
        config={main}
        handle="main-offset"
      />
    </>
  );
}
