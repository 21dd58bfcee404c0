import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Theme } from '../../components/Theme';
import { TIMEFRAME_IDS } from '../../core/timeframes';
import type { TimeframeId } from '../../core/timeframes';
import { useApp } from '../../hooks/useApp';
import { AppIcon } from '../../icons';
import { SPACE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Chip, ChipGrid } from '../../ui/Chips';
import { PressableBase } from '../../ui/PressableBase';
import { Sheet } from '../../ui/Sheet';

function SwitchButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableBase
      testID="switch-timeframe"
      aria-label={t('home.switchTitle')}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="strong" tone="accent" maxFontSizeMultiplier={1.2}>
        {t('home.switch')}
      </AppText>
      <AppIcon name="down" color={usePalette().accent} size={16} />
    </PressableBase>
  );
}

/** Lies over the corner of a free user's one card. Switching is free, so it never leads to Upgrade. */
export function TimeframeSwitch({ current }: { current?: TimeframeId }): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useApp();
  const [open, setOpen] = useState(false);

  function choose(id: TimeframeId): void {
    preferences.switchTo(id);
    setOpen(false);
  }

  return (
    <>
      <Theme face>
        <SwitchButton onPress={() => setOpen(true)} />
      </Theme>
      {open && (
        <Sheet title={t('home.switchTitle')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('home.switchTitle')}>
            <ChipGrid columns={4}>
              {TIMEFRAME_IDS.map((id) => (
                <Chip
                  key={id}
                  testID={`switch-to-${id}`}
                  label={id}
                  selected={id === current}
                  onPress={() => choose(id)}
                />
              ))}
            </ChipGrid>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
});
