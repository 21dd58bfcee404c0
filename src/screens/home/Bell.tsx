import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useBellOn } from '../../hooks/useBellOn';
import { useStore } from '../../hooks/useStore';
import { AppIcon } from '../../icons';
import { choiceColors, RADIUS, usePalette } from '../../theme';
import { PressableBase } from '../../ui/PressableBase';

export function Bell(): ReactElement {
  const { t } = useTranslation();
  const { alerts, editSettings } = useApp();
  const palette = usePalette();
  const permission = useStore(alerts.permission);
  const on = useBellOn();

  function toggle(): void {
    editSettings({ alertsOn: !on });
    if (permission === 'undetermined') void alerts.permission.ask();
  }

  return (
    <PressableBase
      testID="bell"
      role="switch"
      aria-label={t('home.bell')}
      aria-checked={on}
      disabled={permission === 'denied'}
      onPress={toggle}
      style={[styles.bell, choiceColors(palette, on)]}
    >
      <AppIcon name={on ? 'bell' : 'bellOff'} color={on ? palette.accent : palette.soft} />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  bell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
});
