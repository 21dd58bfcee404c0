import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TimeStopLeft } from '../../components/TimeStopLeft';
import { useApp } from '../../hooks/useApp';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useSetting } from '../../hooks/usePreferences';
import { useStore } from '../../hooks/useStore';
import { lengthLabel } from '../../i18n/lengthLabel';
import { AppIcon } from '../../icons';
import { choiceColors, RADIUS, SPACE, TYPE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import { PressableBase } from '../../ui/PressableBase';

/** Home's Time Stop card, for a short screen: it starts the last length, or shows the time left. */
export function TimeStopPill(): ReactElement {
  const { t } = useTranslation();
  const { timeStop } = useApp();
  const palette = usePalette();
  const openTab = useOpenTab();
  const { state, deadline } = useStore(timeStop.timer);
  const lastSec = useSetting('lastTimeStopSec');
  const length = lengthLabel(t, lastSec);
  const running = state === 'running';
  return (
    <PressableBase
      testID={running ? 'time-stop-card' : 'time-stop-again'}
      meaning={running}
      aria-label={running ? t('tab.timeStop') : t('timeStop.startLength', { length })}
      onPress={() => (running ? openTab('timeStop') : timeStop.start(lastSec))}
      style={[styles.pill, choiceColors(palette, running)]}
    >
      <AppIcon name="timer" color={palette.accent} size={16} />
      {running ? (
        <TimeStopLeft deadline={deadline} size={TYPE.figure} />
      ) : (
        <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {length}
        </AppText>
      )}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 108,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
});
