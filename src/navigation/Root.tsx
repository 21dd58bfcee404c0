import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ErrorInfo, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { KeepAwake } from '../components/KeepAwake';
import { Theme } from '../components/Theme';
import { AppContext, useApp } from '../hooks/useApp';
import { useSetting } from '../hooks/usePreferences';
import { useStore } from '../hooks/useStore';
import { i18n } from '../i18n';
import { ErrorScreen } from '../screens/error/ErrorScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import type { App } from '../stores/startApp';
import { describeCause } from '../stores/toasts';
import { ReducedMotionContext, useSystemReducedMotion } from '../ui/motion';
import { OverlayProvider } from '../ui/Overlay';
import { AppOverlay } from './AppOverlay';
import { Main } from './Main';

/** A browser knows its insets only after a layout, and without these nothing is drawn until then. */
const NO_INSETS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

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

function OverEveryScreen(): ReactElement {
  const { timeStop, upgrade } = useApp();
  const sheet = useStore(upgrade.sheet);
  const timing = useStore(timeStop.timer).state === 'running';
  return (
    <>
      {timing && <KeepAwake />}
      {sheet && <UpgradeScreen lockedEdit={sheet.lockedEdit} />}
    </>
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
    <OverlayProvider overlay={<AppOverlay />}>
      <StatusBar style={barContent} />
      <NavigationBar style={barContent} />
      {onboarded ? <Main /> : <OnboardingScreen />}
      <OverEveryScreen />
    </OverlayProvider>
  );
}

export function Root({ app }: { app: App }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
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
