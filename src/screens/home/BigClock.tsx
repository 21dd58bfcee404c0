import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TickingText } from '../../components/TickingText';
import { formatClock } from '../../core/format';
import type { ClockFormat } from '../../core/settings';
import { DAY_MS } from '../../core/zones';
import { useSetting, useTimeZone } from '../../hooks/usePreferences';
import { useToday, useZoneLabel } from '../../hooks/useTimeFormatter';
import { dayLabel } from '../../i18n/dates';
import { SPACE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import { fitFigures } from '../../ui/MonoText';

interface ReadingProps {
  timeZone: string;
  format?: ClockFormat;
  size: number;
  testID?: string;
}

export function ClockReading({ timeZone, format, ...figures }: ReadingProps): ReactElement {
  const { text } = usePalette();
  return (
    <TickingText {...figures} color={text} read={(now) => formatClock(now, timeZone, format)} />
  );
}

export function BigClock({ width }: { width: number }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const zone = useZoneLabel();
  const today = useToday();
  return (
    <View role="timer" style={styles.clock}>
      <AppText variant="label" tone="faint" style={styles.caption}>
        {zone} · {dayLabel(t, today * DAY_MS, 'UTC')}
      </AppText>
      <ClockReading
        testID="clock"
        timeZone={timeZone}
        format={useSetting('format')}
        size={fitFigures(8, width, 54)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', gap: 2, paddingTop: SPACE.xs },
  caption: { textAlign: 'center' },
});
