import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClock } from '../core/format';
import { useApp, useStore, useTimeZone } from '../hooks/useApp';
import { MAX_WIDTH, RADIUS, SPACE, usePalette } from '../theme';
import { Banner } from '../ui/Banner';
import { Touch } from '../ui/PressableBase';
import { Words } from '../ui/AppText';

function ExitBanner({ deadline }: { deadline: number }): ReactElement {
  const { t } = useTranslation();
  const { timeStop } = useApp();
  const { bad, page } = usePalette();
  const time = formatClock(deadline, useTimeZone());
  const ink = { color: page };
  return (
    <View role="alert">
      <Touch
        testID="time-stop-exit"
        onPress={timeStop.dismissExit}
        style={[styles.exit, { backgroundColor: bad }]}
      >
        <View style={styles.words}>
          <Words look="heading" style={ink}>
            {t('timeStop.exit')}
          </Words>
          <Words look="small" style={ink}>
            {t('timeStop.exitBody', { time })}
          </Words>
        </View>
        <Words look="strong" style={ink}>
          {t('common.dismiss')}
        </Words>
      </Touch>
    </View>
  );
}

/** What must be seen on whichever screen is open. */
export function AppBanners(): ReactElement | null {
  const { t } = useTranslation();
  const app = useApp();
  const { page } = usePalette();
  const { state, deadline } = useStore(app.timeStop.timer);
  const { lapseUnseen } = useStore(app.plan.record);
  const unsaved = useStore(app.unsaved);
  if (state !== 'done' && !lapseUnseen && !unsaved) return null;

  return (
    <View style={{ backgroundColor: page }}>
      <View style={styles.banners}>
        {state === 'done' && <ExitBanner deadline={deadline} />}
        {unsaved && (
          <Banner
            urgent
            testID="unsaved-banner"
            glyph="warning"
            title={t('fault.unsavedTitle')}
            lines={[t('fault.unsavedBody')]}
            action={{ label: t('common.retry'), onPress: app.retrySaves }}
          />
        )}
        {lapseUnseen && (
          <Banner
            testID="lapse-banner"
            glyph="info"
            title={t('upgrade.lapsedTitle')}
            lines={[t('upgrade.lapsedBody')]}
            action={{
              label: t('common.gotIt'),
              onPress: app.plan.dismissLapse,
              testID: 'lapse-dismiss',
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    width: '100%',
    maxWidth: MAX_WIDTH.page,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  exit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
  },
  words: { flex: 1 },
});
