import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_WIDTH, SPACE, usePalette } from '../theme';
import { AppText } from './AppText';
import { useShape } from './layout';

interface Props {
  title?: string;
  subtitle?: string;
  /** A bar that reaches under the status bar, above the scrolling content. */
  header?: ReactNode;
  /** Stays in place, with the title, while the rest scrolls. */
  pinned?: ReactNode;
  /** No tabs are beside it, so the page keeps clear of all the system's bars itself. */
  standalone?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A centred, scrolling column that stays clear of the system's bars. */
export function Page({ scrollRef, contentStyle, ...props }: Props): ReactElement {
  const { title, subtitle, header, pinned, standalone, children } = props;
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  const shape = useShape();
  const tabsAt = standalone ? null : shape;
  const frame = {
    backgroundColor: page,
    paddingTop: header || tabsAt === 'wide' ? 0 : insets.top,
    paddingBottom: tabsAt === 'upright' ? 0 : insets.bottom,
    paddingLeft: tabsAt === 'short' ? 0 : insets.left,
    paddingRight: insets.right,
  };
  const heading = !!title && (
    <View style={styles.heading}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText variant="small" tone="faint">
        {subtitle}
      </AppText>
    </View>
  );
  return (
    <View role="main" style={[styles.page, frame]}>
      {header}
      {pinned && (
        <View style={[styles.column, styles.pinned]}>
          {shape !== 'short' && heading}
          {pinned}
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.column, styles.fill, contentStyle]}
      >
        {!pinned && heading}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  fill: { flexGrow: 1 },
  pinned: { paddingBottom: 0 },
  heading: { gap: SPACE.xs, paddingVertical: SPACE.xs },
});
