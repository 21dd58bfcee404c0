import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ErrorInfo, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { Theme } from '../components/Theme';
import { Toast } from '../components/Toast';
import { AppContext, useApp } from '../hooks/useApp';
import { useSetting } from '../hooks/usePreferences';
import { useStore } from '../hooks/useStore';
import { i18n } from '../i18n';
import { ErrorScreen } from '../screens/error/ErrorScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import type { App } from '../stores/startApp';
import { describeCause } from '../stores/toasts';
import { MAX_WIDTH, SPACE } from '../theme';
import { ReducedMotionContext, useSystemReducedMotion } from '../ui/motion';
import { Tabs } from './Tabs';

const ABOVE_TAB_BAR = 96;

function logCrash(error: unknown, { componentStack }: ErrorInfo): void {
  console.error(error instanceof Error ? error.stack : error, componentStack);
}

// The stores live outside React, so they and the alerts run on while the screens are rebuilt.
function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      title={t('fault.crashTitle')}
      lines={[t('fault.crashBody'), describeCause(error)]}
      action={{ label: t('fault.restart'), onPress: resetErrorBoundary }}
    />
  );
}

/** A sheet covers everything else, so while Upgrade is open it shows the toast itself. */
function Overlay(): ReactElement {
  const sheet = useStore(useApp().upgrade.sheet);
  const { bottom } = useSafeAreaInsets();
  if (sheet) return <UpgradeScreen lockedEdit={sheet.lockedEdit} />;
  return (
    <View style={[styles.toastLayer, { bottom: bottom + ABOVE_TAB_BAR }]}>
      <Toast />
    </View>
  );
}

function Content(): ReactElement | null {
  const { t } = useTranslation();
  const app = useApp();
  const loading = useStore(app.loading);
  const onboarded = useSetting('onboarded');
  const barContent = useSetting('darkBg') ? 'light' : 'dark';

  if (loading.phase === 'loading') return null;
  if (loading.phase === 'failed') {
    const action = { label: t('common.retry'), onPress: app.retryLoad };
    return (
      <ErrorScreen
        title={t('fault.loadTitle')}
        lines={[t('fault.loadBody'), loading.cause]}
        action={action}
      />
    );
  }
  return (
    <>
      <StatusBar style={barContent} />
      <NavigationBar style={barContent} />
      {onboarded ? <Tabs /> : <OnboardingScreen />}
      <Overlay />
    </>
  );
}

export function Root({ app }: { app: App }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <ReducedMotionContext value={useSystemReducedMotion()}>
          <AppContext value={app}>
            <Theme>
              <ErrorBoundary FallbackComponent={Crashed} onError={logCrash}>
                <Content />
              </ErrorBoundary>
            </Theme>
          </AppContext>
        </ReducedMotionContext>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  toastLayer: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.page,
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'none',
  },
});
