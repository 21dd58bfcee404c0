import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTH, SPACE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import { useIsWide } from '../../ui/layout';
import { Bell } from './Bell';
import { LiveChip } from './LiveChip';

/** In the wide layout the top bar has the wordmark, and only the two controls are left here. */
export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { card, hairline } = usePalette();
  const { top } = useSafeAreaInsets();
  const wide = useIsWide();
  const bar = {
    backgroundColor: card,
    borderColor: hairline,
    borderBottomWidth: 1,
    paddingTop: top + 6,
  };
  return (
    <View testID="home-header" style={[styles.header, wide ? styles.wide : bar]}>
      {!wide && (
        <AppText variant="mark" role="heading" maxFontSizeMultiplier={1.2} style={styles.wordmark}>
          {t('app.name')}
        </AppText>
      )}
      <LiveChip />
      <Bell />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: 6,
  },
  wide: {
    width: '100%',
    maxWidth: MAX_WIDTH.home,
    alignSelf: 'center',
    paddingTop: SPACE.md,
    paddingBottom: 0,
  },
  wordmark: { flexGrow: 1, flexShrink: 0 },
});
