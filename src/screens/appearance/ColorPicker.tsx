import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACCENT_COLORS, TIMER_COLORS } from '../../core/settings';
import type { AccentColor, TimerColor } from '../../core/settings';
import { useApp } from '../../hooks/useApp';
import { useIsLocked, useSetting } from '../../hooks/usePreferences';
import type { Messages } from '../../i18n/en';
import { AppIcon } from '../../icons';
import { makePalette, RADIUS, SPACE, usePalette } from '../../theme';
import { PressableBase } from '../../ui/PressableBase';
import { Section } from '../../ui/Section';

const CHOICES = { timerColor: TIMER_COLORS, accentColor: ACCENT_COLORS };

const NAMES: Record<TimerColor | AccentColor, keyof Messages['color']> = {
  '#f0f3f8': 'white',
  '#7c9cff': 'periwinkle',
  '#4fd1f5': 'sky',
  '#2bd39b': 'mint',
  '#ff8fc7': 'rose',
  '#b99cff': 'violet',
};

/** Every offered colour is light, so the marks on a swatch are dark in both themes. */
const MARK = makePalette(true, ACCENT_COLORS[0]).page;

export function ColorPicker({ setting }: { setting: keyof typeof CHOICES }): ReactElement {
  const { t } = useTranslation();
  const { editSettings } = useApp();
  const isLocked = useIsLocked();
  const { accent, outline } = usePalette();
  const current = useSetting(setting);
  return (
    <Section exclusive label={t(`appearance.${setting}`)}>
      <View style={styles.swatches}>
        {CHOICES[setting].map((color) => {
          const patch = { [setting]: color };
          const name = t(`color.${NAMES[color]}`);
          const selected = color === current;
          const locked = isLocked({ kind: 'settings', patch });
          return (
            <PressableBase
              key={color}
              testID={`${setting}-${NAMES[color]}`}
              role="radio"
              aria-checked={selected}
              aria-label={locked ? t('common.locked', { name }) : name}
              onPress={() => editSettings(patch)}
              style={[
                styles.swatch,
                { backgroundColor: color, borderColor: selected ? accent : outline },
              ]}
            >
              {(selected || locked) && (
                <AppIcon name={locked ? 'lock' : 'check'} color={MARK} size={16} />
              )}
            </PressableBase>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
  },
});
