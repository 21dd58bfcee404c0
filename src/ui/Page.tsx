import { useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTH, SPACE, usePalette } from '../theme';
import { AppText } from './AppText';
import { useIsWide } from './layout';

interface Props {
  title?: string;
  subtitle?: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  maxWidth?: number;
  /** No tab bar is below, so the page keeps clear of the home bar itself. */
  standalone?: boolean;
  /** The page scrolls to its top whenever this changes. */
  scrollKey?: string;
  children: ReactNode;
}

/** A centred, scrolling column that stays clear of the system's bars. */
export function Page(props: Props): ReactElement {
  const { title, subtitle, header, maxWidth = MAX_WIDTH.page, standalone, children } = props;
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  const underTopBar = useIsWide() && !standalone;
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [props.scrollKey]);
  const frame = {
    backgroundColor: page,
    paddingTop: header || underTopBar ? 0 : insets.top,
    paddingBottom: standalone ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="main" style={[styles.page, frame]}>
      {header}
      <ScrollView ref={scroller} contentContainerStyle={[styles.column, { maxWidth }]}>
        {!!title && (
          <View style={styles.heading}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <AppText variant="small" tone="faint">
              {subtitle}
            </AppText>
          </View>
        )}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  heading: { gap: SPACE.xs, paddingVertical: SPACE.xs },
});
