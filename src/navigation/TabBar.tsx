import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TabName } from '../hooks/useOpenTab';
import { AppIcon } from '../icons';
import { RADIUS, SPACE, TYPE, usePalette } from '../theme';
import { AppText } from '../ui/AppText';
import { useIsWide } from '../ui/layout';
import { PressableBase } from '../ui/PressableBase';
import { AppBanners } from './AppBanners';
import { TAB_NAMES, TABS } from './tabList';

interface TabProps {
  name: TabName;
  active: boolean;
  wide: boolean;
  onPress(): void;
}

function Tab({ name, active, wide, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const tone = active ? 'accent' : 'faint';
  const underline = { borderColor: active ? palette.accent : 'transparent' };
  return (
    <PressableBase
      testID={TABS[name].testID}
      role="tab"
      aria-selected={active}
      onPress={onPress}
      style={wide ? [styles.topTab, underline] : styles.tab}
    >
      <View style={!wide && [styles.capsule, active && { backgroundColor: palette.tint }]}>
        <AppIcon name={TABS[name].icon} color={palette[tone]} />
      </View>
      <AppText
        variant="strong"
        tone={tone}
        maxFontSizeMultiplier={1.2}
        style={!wide && [styles.label, !active && styles.light]}
      >
        {t(`tab.${name}`)}
      </AppText>
    </PressableBase>
  );
}

/** The five destinations: at the bottom on a phone, in a top bar on a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { card, hairline, page } = usePalette();
  const wide = useIsWide();
  const surface = { backgroundColor: card, borderColor: hairline };

  const tabs = (
    <View role="tablist" style={styles.tabs}>
      {TAB_NAMES.map((name, index) => (
        <Tab
          key={name}
          name={name}
          active={index === state.index}
          wide={wide}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
  const disclaimer = (
    <AppText variant="note" tone="faint" maxFontSizeMultiplier={1.2} style={styles.disclaimer}>
      {t('app.footer')}
    </AppText>
  );

  return wide ? (
    <View role="navigation">
      <View style={[styles.topBar, surface, { paddingTop: insets.top }]}>
        <AppText variant="mark">{t('app.name')}</AppText>
        <View style={styles.fill}>{tabs}</View>
        {disclaimer}
      </View>
      <AppBanners />
    </View>
  ) : (
    <View role="navigation">
      <AppBanners />
      <View style={[styles.strip, { backgroundColor: page, borderColor: hairline }]}>
        {disclaimer}
      </View>
      <View style={[styles.strip, surface, { paddingBottom: insets.bottom + SPACE.xs }]}>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabs: { flexDirection: 'row' },
  strip: { borderTopWidth: 1, paddingVertical: SPACE.xs },
  disclaimer: { fontSize: TYPE.label, textAlign: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 2 },
  capsule: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.full },
  label: { fontSize: TYPE.tab, textAlign: 'center' },
  light: { fontWeight: '500' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xl,
    borderBottomWidth: 1,
  },
  topTab: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 2,
  },
});
