import { nextMatch } from './fakeCalendar';

const IOS_PENDING_CAP = 64;
const HANDLER_LIMIT_MS = 3000;
const ANDROID_MIN_LEAD_MS = 5000;
export const ANDROID_DELIVERED_CAP = 24;
/** The guides' ration. Readings from devices are kinder. */
const DOZE_GAP_MS = 9 * 60_000;
const WRITES = ['schedule', 'cancel', 'cancelAll'];

/**
 * The system behind expo-notifications, as unforgiving as the library's native source and the
 * platforms' known faults make it. It outlives the app; `connect` gives one process its API.
 */
export function createFakeNotifications(os, clock) {
  const pending = new Map();
  let askHandler = null;
  let busyUntil = 0;
  /** While the phone dozes, the uptime before which no alarm fires. */
  let dozeUntil = null;

  const system = {
    pending,
    channels: new Map(),
    delivered: new Map(),
    /** What the user heard: { id, title, body, sound, fireAt, at, uptime, inApp }. */
    rings: [],
    /** The alerts that the system itself held back or dropped: { id, fireAt, cause }. */
    hindered: [],
    /** Every schedule and cancel that was asked for: { call, id }. */
    writes: [],
    permission: 'granted',
    allowsSound: true,
    /** Android's Do Not Disturb: 1 is off, 2 priority only, 3 total silence, 4 alarms only. */
    interruptionFilter: 1,
    capDelivered: false,
    promptAnswer: 'granted',
    /** Calls are served one after another, each taking this long. */
    callMs: 0,
    deliveryLagMs: 0,
    /** How long Android goes on listing a request that it has delivered. */
    removalLagMs: 0,
    failWhen: (_call, _id) => false,
    isForeground: () => false,
    deviceZone: () => 'UTC',
    afterCall(_call, _id) {},
    peakPending: 0,
    peakCandles: 0,

    /** Alarms and calendar triggers follow the wall clock. iOS's intervals run on regardless. */
    clockChanged() {
      for (const entry of pending.values()) {
        if (entry.armed && (os === 'android' || entry.trigger.type === 'calendar')) rearm(entry);
      }
    },
    /** Android kills the alarms, but the library's stored list still has them. */
    forceStop() {
      if (os === 'android') pending.forEach(disarm);
    },
    setDozing(dozing) {
      dozeUntil = dozing && os === 'android' ? clock.uptime() : null;
      if (!dozing) pending.forEach((entry) => entry.dozed && entry.armed && arm(entry));
    },
    /** Returns the function that switches it on again, which drops what is overdue. */
    switchOff() {
      const ours = [...pending.values()].filter((entry) => entry.fireAt < Infinity);
      ours.forEach(disarm);
      return () => {
        system.delivered.clear();
        for (const entry of ours) {
          if (entry.trigger.repeats) entry.fireAt = nextTime(entry);
          if (entry.fireAt > clock.now()) arm(entry);
          else remove(entry.identifier);
        }
      };
    },
    connect,
  };

  function disarm(entry) {
    entry?.armed?.();
    if (entry) entry.armed = null;
  }

  function arm(entry, leastMs = 0) {
    disarm(entry);
    entry.dueUptime = clock.uptime() + Math.max(leastMs, entry.fireAt - clock.now());
    const waitMs = entry.dueUptime - clock.uptime() + system.deliveryLagMs;
    entry.armed = clock.setTimer(() => void fire(entry), waitMs);
  }

  const nextTime = ({ trigger }) => nextMatch(trigger, system.deviceZone(), clock.now());

  function rearm(entry) {
    // One that has come due is already on its way.
    if (entry.dueUptime <= clock.uptime()) return;
    if (entry.trigger.type === 'calendar') entry.fireAt = nextTime(entry);
    arm(entry);
  }

  function remove(id) {
    disarm(pending.get(id));
    pending.delete(id);
  }

  function readTrigger({ trigger, fireAt }) {
    if (os === 'android') return { type: 'date', value: fireAt };
    if (trigger?.type !== 'calendar') return { type: 'timeInterval', seconds: 1 };
    const { type, repeats = false, ...dateComponents } = trigger;
    return { type, repeats, dateComponents };
  }

  const readBack = (entry) => ({
    identifier: entry.identifier,
    content: {
      title: entry.content.title,
      body: entry.content.body ?? null,
      sound: 'custom',
      data: JSON.parse(JSON.stringify(entry.content.data ?? {})),
    },
    trigger: readTrigger(entry),
  });

  const hinder = ({ identifier: id, fireAt }, cause) => system.hindered.push({ id, fireAt, cause });

  function fire(entry) {
    if (dozeUntil !== null && clock.uptime() < dozeUntil) {
      hinder(entry, 'doze');
      entry.dozed = true;
      return arm(entry, dozeUntil - clock.uptime());
    }
    if (dozeUntil !== null) dozeUntil = clock.uptime() + DOZE_GAP_MS;

    const due = { ...entry };
    const unlist = () => pending.get(entry.identifier) === entry && remove(entry.identifier);
    entry.armed = null;
    if (entry.trigger.repeats) {
      entry.fireAt = nextTime(entry);
      arm(entry);
    } else if (os === 'android' && system.removalLagMs) clock.setTimer(unlist, system.removalLagMs);
    else unlist();
    return deliver(due);
  }

  async function deliver(entry) {
    const { identifier: id, content, trigger, fireAt } = entry;
    if (system.permission !== 'granted') return;
    const inApp = system.isForeground();
    if (inApp) {
      const behaviour = await askHandler?.(readBack(entry));
      const asked = ['shouldShowBanner', 'shouldShowList', 'shouldPlaySound'];
      if (!asked.every((key) => behaviour?.[key]) || behaviour.shouldSetBadge === undefined) return;
    }
    if (os === 'android' && system.capDelivered && system.delivered.size >= ANDROID_DELIVERED_CAP)
      return void hinder(entry, 'deliveredCap');
    const sound = os === 'android' ? system.channels.get(trigger.channelId)?.sound : content.sound;
    const { title, body } = content;
    if (os === 'android') system.delivered.set(id, entry);
    const [at, uptime] = [clock.now(), clock.uptime()];
    system.rings.push({ id, title, body, sound, fireAt, at, uptime, inApp });
  }

  function firstTime(request) {
    const { type, date } = request.trigger ?? {};
    if (type === 'calendar' && os === 'ios') return nextTime(request);
    if (type !== 'date') return undefined;
    if (os === 'android') return date;
    const second = Math.floor(date / 1000) * 1000;
    if (second <= clock.now()) throw new Error('time interval must be greater than 0');
    return second;
  }

  function schedule(request) {
    const { identifier } = request;
    const fireAt = firstTime(request);
    if (fireAt === undefined) return void deliver({ ...request, fireAt: clock.now() });
    const wasArmed = pending.get(identifier)?.armed && pending.get(identifier).fireAt === fireAt;
    remove(identifier);
    if (fireAt <= clock.now() || (os === 'ios' && pending.size >= IOS_PENDING_CAP))
      return identifier;

    const entry = { ...request, fireAt };
    pending.set(identifier, entry);
    const leastMs = os === 'android' ? ANDROID_MIN_LEAD_MS : 0;
    // Making an armed alarm late is the app's doing, and no hindrance.
    if (fireAt - clock.now() < leastMs && !wasArmed) hinder(entry, 'setTooLate');
    arm(entry, leastMs);
    const candles = [...pending.keys()].filter((id) => id.startsWith('candle')).length;
    system.peakPending = Math.max(system.peakPending, pending.size);
    system.peakCandles = Math.max(system.peakCandles, candles);
    return identifier;
  }

  /** The library's side of the foreground handler, which must answer within 3 s. */
  const withTimeLimit = (handler, process) => (request) =>
    new Promise((answer) => {
      const askedAt = clock.uptime();
      process.run(async () => {
        const behaviour = await handler.handleNotification({ request });
        const inTime = clock.uptime() - askedAt <= HANDLER_LIMIT_MS;
        answer(inTime ? behaviour : undefined);
        if (inTime) handler.handleSuccess?.(request.identifier);
        else handler.handleError?.(request.identifier, new Error('already handled'));
      });
    });

  function permissionAnswer() {
    const { permission } = system;
    const status = os === 'android' && permission === 'undetermined' ? 'denied' : permission;
    return {
      status,
      granted: permission === 'granted',
      canAskAgain: permission !== 'denied',
      android: { interruptionFilter: system.interruptionFilter },
      ios: { allowsSound: system.allowsSound },
    };
  }

  function prompt() {
    const shown =
      system.permission === 'undetermined' && (os === 'ios' || system.channels.size > 0);
    if (shown) system.permission = system.promptAnswer;
    return permissionAnswer();
  }

  function setChannel(id, channel) {
    const first = system.channels.get(id);
    system.channels.set(id, first ? { ...first, name: channel.name } : channel);
  }

  /** A killed process's calls take no effect, and a suspended one hears the answers on waking. */
  function connect(process) {
    askHandler = null;
    busyUntil = 0;
    const call = (name, effect) => (first, second) =>
      new Promise((resolve, reject) => {
        const id = first?.identifier ?? first;
        if (WRITES.includes(name)) system.writes.push({ call: name, id });
        function serve() {
          if (!process.alive) return;
          try {
            if (system.failWhen(name, id)) throw new Error(`${name} failed`);
            const result = effect(first, second);
            system.afterCall(name, id);
            process.run(() => resolve(result));
          } catch (error) {
            process.run(() => reject(error));
          }
        }
        busyUntil = Math.max(busyUntil, clock.uptime()) + system.callMs;
        if (busyUntil === clock.uptime()) serve();
        else clock.setTimer(serve, busyUntil - clock.uptime());
      });

    return {
      AndroidImportance: { DEFAULT: 5, HIGH: 6 },
      AndroidNotificationPriority: { HIGH: 'high' },
      SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
      scheduleNotificationAsync: call('schedule', schedule),
      cancelScheduledNotificationAsync: call('cancel', remove),
      cancelAllScheduledNotificationsAsync: call('cancelAll', () =>
        [...pending.keys()].forEach(remove),
      ),
      // In no useful order, as on a phone.
      getAllScheduledNotificationsAsync: call('list', () =>
        [...pending.values()].map(readBack).reverse(),
      ),
      getPermissionsAsync: call('permission', permissionAnswer),
      requestPermissionsAsync: call('prompt', prompt),
      getNotificationChannelsAsync: call('channels', () =>
        [...system.channels].map(([id, channel]) => ({ id, ...channel })),
      ),
      setNotificationChannelAsync: call('channel', setChannel),
      getPresentedNotificationsAsync: call('presented', () =>
        [...system.delivered.values()].reverse().map((entry) => ({ request: readBack(entry) })),
      ),
      dismissNotificationAsync: call('dismiss', (id) => system.delivered.delete(id)),
      dismissAllNotificationsAsync: call('dismiss', () => system.delivered.clear()),
      setNotificationHandler: (handler) => void (askHandler = withTimeLimit(handler, process)),
    };
  }

  return system;
}
