import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TickingText } from '../../components/TickingText';
import { formatClock } from '../../core/format';
import { DAY_MS } from '../../core/zones';
import { useSetting, useTimeZone } from '../../hooks/usePreferences';
import { useToday, useZoneLabel } from '../../hooks/useTimeFormatter';
import { dayLabel } from '../../i18n/dates';
import { SPACE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';

interface Props {
  size: number;
  /** At the left, under the zone's name alone. */
  compact?: boolean;
}

export function BigClock({ size, compact }: Props): ReactElement {
  const { t } = useTranslation();
  const { soft, text } = usePalette();
  const timeZone = useTimeZone();
  const format = useSetting('format');
  const zone = useZoneLabel();
  const day = dayLabel(t, useToday() * DAY_MS, 'UTC');
  return (
    <View role="timer" style={compact ? styles.compact : styles.clock}>
      <AppText
        variant="label"
        tone="faint"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={compact && styles.tight}
      >
        {compact ? zone : `${zone} · ${day}`}
      </AppText>
      <TickingText
        testID="clock"
        size={size}
        color={compact ? soft : text}
        read={(now) => formatClock(now, timeZone, format)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', gap: 6 },
  compact: { flex: 1, alignItems: 'flex-start' },
  tight: { maxWidth: '100%', letterSpacing: 0.4, paddingLeft: SPACE.xs / 2 },
});
