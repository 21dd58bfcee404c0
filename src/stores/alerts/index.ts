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
import { createAlertTimer } from './timer';
import type { AlertTimer } from './timer';
import { createPermission } from './permission';
import type { PermissionStore } from './permission';
import { createRinger } from './ringer';
import { createAlertSync } from './sync';
import type { AlertSync } from './sync';

/** Time enough to lock the phone and see the alert arrive there. */
const TEST_DELAY_SEC = 5;

export interface Alerts {
  sync: AlertSync;
  permission: PermissionStore;
  timer: AlertTimer;
  needsOpenPage: boolean;
  /** The candle alerts that Home may promise: pending in the system, with no gap. */
  confirmed: Readable<PlannedAlert[]>;
  soundBlocked: Readable<boolean>;
  silenced: Readable<SoundName[]>;
  readSilenced(): Promise<void>;
  /** Starts following the stores and the system. Nothing is scheduled before this. */
  connect(beforeRing: () => void): void;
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
  const permission = createPermission(scheduler, toasts);
  const sync = createAlertSync(services, lanes, permission, checkClock);
  const ringer = createRinger(services, createRingGate(clock), toasts);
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
    permission,
    timer: createAlertTimer(clock, rules, permission, ringer),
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
        async onDue(alert) {
          beforeRing();
          return (await ringer.ring(alert, 'scheduler')) === 'system';
        },
        onChange() {
          void sync.run();
          void clearDelivered(1);
        },
        onError: toasts.errorHandler('scheduler'),
      });
      rules.subscribe(sync.replan);
      language.subscribe(sync.replan);
      clockJumps.subscribe(sync.resubmit);
      timeStop.subscribe(sync.run);
      permission.subscribe(sync.run);
    },
    sendTest: () => sendTest().catch(toasts.errorHandler('testAlert')),
    preview: (sound) => void speaker.preview(sound),
    clearDelivered,
  };
}
