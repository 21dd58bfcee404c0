import { alertAt, alertRules } from '../../core/alertPlan';
import type { PlannedAlert } from '../../core/alertPlan';
import { byFireAt, isCandleAlertId, TEST_ALERT_ID } from '../../core/alertRequest';
import { wholeSecond } from '../../core/candles';
import { DEFAULT_SOUND } from '../../core/timeframes';
import type { SoundName } from '../../core/timeframes';
import type { TimeStop } from '../../core/timeStop';
import { t } from '../../i18n';
import type { Services } from '../../services/Services';
import type { DeviceWatch } from '../deviceWatch';
import type { Preferences } from '../preferences';
import { createStore, derive, deriveData } from '../store';
import type { Readable } from '../store';
import type { Toasts } from '../toasts';
import { candleLane, timeStopLane } from './lanes';
import { createRingGate } from './ringGate';
import { createInAppRinger } from './shortMode';
import type { InAppRinger } from './shortMode';
import { createAlertSync } from './sync';
import type { AlertSync } from './sync';

/** Time enough to lock the phone and see the alert arrive there. */
const TEST_DELAY_SEC = 5;

export interface Alerts {
  sync: AlertSync;
  ringer: InAppRinger;
  needsOpenPage: boolean;
  /** The candle alerts that Home may promise: pending in the system, with no gap. */
  confirmed: Readable<PlannedAlert[]>;
  soundBlocked: Readable<boolean>;
  silenced: Readable<SoundName[]>;
  readSilenced(): Promise<void>;
  /** Starts following the stores and the system. Nothing is scheduled before this. */
  connect(beforeRing: () => void): void;
  askPermission(): Promise<void>;
  sendTest(): Promise<void>;
  preview(sound: SoundName): void;
  /** Android drops new notifications once a few dozen have piled up. */
  clearDelivered(keepNewest: number): Promise<void>;
}

export function createAlerts(
  services: Services,
  preferences: Preferences,
  timeStop: Readable<TimeStop>,
  { language, clockJumps, checkClock }: DeviceWatch,
  toasts: Toasts,
): Alerts {
  const { clock, scheduler, speaker } = services;
  const { timeframes, settings } = preferences;
  // A change of colour or zone leaves the rules equal, and so starts no sync.
  const rules = deriveData([timeframes, settings], () =>
    alertRules(timeframes.get(), settings.get()),
  );
  const lanes = [timeStopLane(timeStop, clock), candleLane(rules)];
  const sync = createAlertSync(services, lanes, checkClock);
  const gate = createRingGate(clock);
  const soundBlocked = createStore(false);
  const silenced = createStore<SoundName[]>([]);

  function clearDelivered(keepNewest: number): Promise<void> {
    return scheduler
      .dismissDelivered((delivered) =>
        delivered
          .filter((alert) => isCandleAlertId(alert.notificationId))
          .sort(byFireAt)
          .reverse()
          .slice(keepNewest),
      )
      .catch(toasts.errorHandler('dismiss'));
  }

  async function sendTest(): Promise<void> {
    const main = timeframes.get().find((row) => row.id === settings.get().mainTimeframe);
    const result = await scheduler.schedule({
      notificationId: TEST_ALERT_ID,
      fireAt: wholeSecond(clock.now()) + TEST_DELAY_SEC * 1000,
      title: t('alert.testTitle'),
      body: t('alert.testBody'),
      sound: main?.sound ?? DEFAULT_SOUND,
    });
    if (result === 'denied') throw new Error(t('coverage.offByPermission'));
    toasts.show(t('settings.testAlertSet', { seconds: TEST_DELAY_SEC }));
  }

  return {
    sync,
    ringer: createInAppRinger(services, rules, sync.permission, gate),
    needsOpenPage: scheduler.needsOpenPage,
    confirmed: derive([sync.report], () =>
      sync.report
        .get()
        .confirmed.filter((request) => isCandleAlertId(request.notificationId))
        .flatMap((request) => alertAt(rules.get(), request.fireAt) ?? []),
    ),
    soundBlocked,
    silenced,
    readSilenced: () =>
      scheduler.silencedSounds().then(silenced.set, toasts.errorHandler('silenced')),
    connect(beforeRing) {
      speaker.attach({ onBlockedChange: soundBlocked.set, onError: toasts.errorHandler('sound') });
      scheduler.attach({
        shouldRing(alert) {
          beforeRing();
          return gate(alert);
        },
        onChange() {
          void sync.run();
          void clearDelivered(1);
        },
      });
      rules.subscribe(sync.replan);
      language.subscribe(sync.replan);
      clockJumps.subscribe(sync.resubmit);
      timeStop.subscribe(sync.run);
    },
    askPermission: () =>
      scheduler.requestPermission().then(sync.run, toasts.errorHandler('permission')),
    sendTest: () => sendTest().catch(toasts.errorHandler('testAlert')),
    preview: (sound) => void speaker.preview(sound),
    clearDelivered,
  };
}
