import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClock } from '../core/format';
import { useApp } from '../hooks/useApp';
import { useTimeZone } from '../hooks/usePreferences';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import { RADIUS, SPACE, usePalette } from '../theme';
import { AppText } from '../ui/AppText';
import { JustShown } from '../ui/pressGuard';
import { PressableBase } from '../ui/PressableBase';

export function ExitBanner({ deadline }: { deadline: number }): ReactElement {
  const { t } = useTranslation();
  const { timeStop } = useApp();
  const { bad, page } = usePalette();
  const time = useTimeFormatter()(deadline, formatClock(deadline, useTimeZone()));
  const ink = { color: page };
  return (
    <JustShown>
      <View role="alert">
        <PressableBase
          testID="time-stop-exit"
          onPress={timeStop.dismissExit}
          style={[styles.exit, { backgroundColor: bad }]}
        >
          <AppText variant="heading" style={ink}>
            {t('timeStop.exit')}
          </AppText>
          <AppText variant="small" style={[styles.words, ink]}>
            {t('timeStop.exitBody', { time })}
          </AppText>
          <AppText variant="strong" style={ink}>
            {t('common.dismiss')}
          </AppText>
        </PressableBase>
      </View>
    </JustShown>
  );
}

const styles = StyleSheet.create({
  exit: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  words: { flex: 1, minWidth: 100 },
});
