import { useDeferredValue } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeScreen } from '../screens/home/HomeScreen';
import { BAR, usePalette } from '../theme';
import { useShape } from '../ui/layout';
import { Tabs } from './Tabs';

/**
 * The live countdowns are drawn first, in their final place. The navigator and the controls take a
 * good part of start-up, and follow in the very next drawing.
 */
export function Main(): ReactElement {
  const { page } = usePalette();
  const { top, left } = useSafeAreaInsets();
  const roomForTabs = {
    upright: {},
    wide: { paddingTop: top + BAR.top },
    short: { paddingLeft: left + BAR.rail },
  }[useShape()];
  if (useDeferredValue(true, false)) return <Tabs />;
  return (
    <View style={{ flex: 1, backgroundColor: page, ...roomForTabs }}>
      <HomeScreen countdownsOnly />
    </View>
  );
}
