import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '../icons';
import { BAR, PAGE_WIDTH, RADIUS, SCRIM, SPACE, usePalette } from '../theme';
import { AppText } from './AppText';
import { useShape } from './layout';
import { OverlayOutlet } from './Overlay';
import { JustShown } from './pressGuard';
import { PressableBase } from './PressableBase';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  testID?: string;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, children, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const { card, outline, soft } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  // Where there is room, the overlay shows above the sheet and not over its close button.
  const headroom = useShape() === 'short' ? SPACE.sm : 2 * BAR.header;
  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <JustShown key={testID}>
        <View style={[styles.scrim, { paddingTop: top + headroom }]}>
          <View
            testID={testID}
            style={[styles.sheet, { backgroundColor: card, borderColor: outline }]}
          >
            <View style={styles.head}>
              <AppText variant="mark" role="heading" style={styles.title}>
                {title}
              </AppText>
              <PressableBase aria-label={t('common.close')} onPress={onClose} style={styles.close}>
                <AppIcon name="close" color={soft} />
              </PressableBase>
            </View>
            <ScrollView
              tabIndex={0}
              contentContainerStyle={[styles.body, { paddingBottom: bottom + SPACE.lg }]}
            >
              {children}
            </ScrollView>
          </View>
          <PressableBase aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </View>
      </JustShown>
      <OverlayOutlet />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: SCRIM },
  outside: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: PAGE_WIDTH,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { flex: 1 },
  close: { alignItems: 'center', justifyContent: 'center' },
  body: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
});
