import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClock } from '../core/format';
import { useApp } from '../hooks/useApp';
import { useTimeZone } from '../hooks/usePreferences';
import { useStore } from '../hooks/useStore';
import { MAX_WIDTH, RADIUS, SPACE, usePalette } from '../theme';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { PressableBase } from '../ui/PressableBase';

function ExitBanner({ deadline }: { deadline: number }): ReactElement {
  const { t } = useTranslation();
  const { timeStop } = useApp();
  const { bad, page } = usePalette();
  const time = formatClock(deadline, useTimeZone());
  const ink = { color: page };
  return (
    <View role="alert">
      <PressableBase
        testID="time-stop-exit"
        onPress={timeStop.dismissExit}
        style={[styles.exit, { backgroundColor: bad }]}
      >
        <View style={styles.words}>
          <AppText variant="heading" style={ink}>
            {t('timeStop.exit')}
          </AppText>
          <AppText variant="small" style={ink}>
            {t('timeStop.exitBody', { time })}
          </AppText>
        </View>
        <AppText variant="strong" style={ink}>
          {t('common.dismiss')}
        </AppText>
      </PressableBase>
    </View>
  );
}

/** What must be seen on whichever screen is open. */
export function AppBanners(): ReactElement | null {
  const { t } = useTranslation();
  const app = useApp();
  const { page } = usePalette();
  const { state, deadline } = useStore(app.timeStop.timer);
  const { lapseUnseen } = useStore(app.entitlement.record);
  const saveError = useStore(app.saveError);
  const unsaved = saveError !== null;
  if (state !== 'done' && !lapseUnseen && !unsaved) return null;

  return (
    <View style={{ backgroundColor: page }}>
      <View style={styles.banners}>
        {state === 'done' && <ExitBanner deadline={deadline} />}
        {unsaved && (
          <Banner
            urgent
            testID="unsaved-banner"
            icon="warning"
            title={t('fault.unsavedTitle')}
            lines={[t('fault.unsavedBody'), saveError]}
            action={{ label: t('common.retry'), onPress: app.retrySaves }}
          />
        )}
        {lapseUnseen && (
          <Banner
            testID="lapse-banner"
            icon="info"
            title={t('upgrade.lapsedTitle')}
            lines={[t('upgrade.lapsedBody')]}
            action={{
              label: t('common.gotIt'),
              onPress: app.entitlement.dismissLapse,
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
