import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { twoDigits } from '../../core/format';
import { liveMinutesLeft } from '../../core/liveStatus';
import type { LiveChipState } from '../../core/liveStatus';
import { useApp } from '../../hooks/useApp';
import { useLiveState } from '../../hooks/useLiveState';
import { useStore } from '../../hooks/useStore';
import { useTick } from '../../hooks/useTick';
import { choiceColors, RADIUS, SPACE, TYPE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import type { Tone } from '../../ui/AppText';
import { PressableBase } from '../../ui/PressableBase';

const DOT_TONES: Record<LiveChipState, Tone> = {
  off: 'faint',
  running: 'good',
  expiring: 'accent',
  expired: 'bad',
  disabled: 'bad',
};

export function LiveChip(): ReactElement {
  const { t } = useTranslation();
  const { live } = useApp();
  const palette = usePalette();
  const state = useLiveState();
  const { startedAt } = useStore(live.activity);
  const minutes = useTick((now) => (state === 'expiring' ? liveMinutesLeft(startedAt, now) : 0));
  const time = `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;

  return (
    <PressableBase
      testID="live-chip"
      meaning={state}
      onPress={() => void live.press()}
      style={styles.target}
    >
      <View style={[styles.chip, choiceColors(palette)]}>
        <View style={[styles.dot, { backgroundColor: palette[DOT_TONES[state]] }]} />
        <View style={styles.phrases}>
          {[`${t('live.name')} · `, t(`live.${state}`, { time })].map((phrase, place) => (
            <AppText
              key={place}
              tone="soft"
              variant="note"
              maxFontSizeMultiplier={1.2}
              style={styles.words}
            >
              {phrase}
            </AppText>
          ))}
        </View>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
  phrases: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  words: { flexShrink: 1, fontSize: TYPE.label },
});
