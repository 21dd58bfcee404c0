import { liveChipState, NO_LIVE_ACTIVITY } from '../../core/liveStatus';
import type { LiveActivity, LiveChipState } from '../../core/liveStatus';
import type { LiveContent } from '../../services/liveClock/LiveClock';
import type { Services } from '../../services/Services';
import type { DeviceWatch } from '../deviceWatch';
import type { Preferences } from '../preferences';
import { createStore, derive } from '../store';
import type { Readable, Store } from '../store';
import type { Toasts } from '../toasts';
import { liveContent } from './content';

export interface LiveClockStore {
  onLockScreen: boolean;
  activity: Readable<LiveActivity>;
  /** The system has refused to start an activity. */
  refused: Readable<boolean>;
  /** Follows the zone, format, language and clock from now on. */
  connect(): void;
  /** Sets a running activity right, and notices one that is over. */
  refresh(): Promise<void>;
  /** The chip's one action: stops a clock with time to spare, else starts a new one. */
  press(): Promise<void>;
}

export function createLiveClockStore(
  { clock, device, liveClock }: Services,
  activity: Store<LiveActivity>,
  { settings, timeZone }: Preferences,
  { language, clockJumps }: DeviceWatch,
  toasts: Toasts,
): LiveClockStore {
  const refused = createStore(false);
  const format = derive([settings], () => settings.get().format);
  let queue = Promise.resolve();
  let pressing: Promise<void> | null = null;

  // In turn, so that a refresh during a start cannot leave two activities.
  const inTurn = (job: () => Promise<void>) => (): Promise<void> =>
    (queue = queue.then(job).catch(toasts.errorHandler('live')));

  const state = (): LiveChipState => liveChipState(activity.get(), refused.get(), clock.now());
  const content = (startedAt: number): LiveContent =>
    liveContent(startedAt, clock.now(), timeZone.get(), format.get());

  const refresh = inTurn(async () => {
    const { startedAt, state: stored } = activity.get();
    if (stored !== 'running') return;
    const status = await liveClock.status(startedAt);
    if (status === 'disabled') refused.set(true);
    if (status === 'running' && state() !== 'expired') await liveClock.update(content(startedAt));
    else activity.set({ activityId: null, startedAt, state: 'expired' });
  });

  const toggle = inTurn(async () => {
    const before = state();
    if (before === 'running') {
      await liveClock.end();
      return activity.set(NO_LIVE_ACTIVITY);
    }
    const startedAt = clock.now();
    const started = await liveClock.start(content(startedAt));
    refused.set(started === 'disabled');
    if (started !== 'disabled') activity.set({ ...started, startedAt, state: 'running' });
    else if (before === 'disabled') await device.openSettings?.();
  });

  return {
    onLockScreen: liveClock.onLockScreen,
    activity,
    refused,
    connect: () =>
      [timeZone, format, language, clockJumps].forEach((source) => source.subscribe(refresh)),
    refresh() {
      // The user may just have allowed Live Activities, and only a new start can tell.
      refused.set(false);
      return refresh();
    },
    // A second tap while the system is still answering the first would undo it.
    press: () => (pressing ??= toggle().finally(() => (pressing = null))),
  };
}
