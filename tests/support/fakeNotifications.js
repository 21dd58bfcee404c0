const IOS_PENDING_CAP = 64;
const ANDROID_DELIVERED_CAP = 24;
const WRITES = ['schedule', 'cancel', 'cancelAll'];

/**
 * The system behind expo-notifications, as unforgiving as the library's native source and the
 * platforms' known faults make it. It outlives the app; `connect` gives one process its API.
 */
export function createFakeNotifications(os, clock) {
  const pending = new Map();
  let handler = null;
  let busyUntil = 0;

  const system = {
    pending,
    channels: new Map(),
    delivered: new Map(),
    /** What the user heard: { id, title, body, sound, fireAt, at, uptime, setAtUptime, inApp }. */
    rings: [],
    /** Every schedule and cancel that was asked for: { call, id }. */
    writes: [],
    permission: 'granted',
    allowsSound: true,
    capDelivered: false,
    promptAnswer: 'granted',
    /** Calls are served one after another, each taking this long. */
    callMs: 0,
    deliveryLagMs: 0,
    failWhen: (_call, _id) => false,
    isForeground: () => false,
    afterWrite(_write) {},
    peakPending: 0,
    peakCandles: 0,

    /** Android's alarms follow the wall clock. iOS's intervals run on regardless. */
    clockChanged() {
      if (os === 'android') pending.forEach((entry) => entry.armed && arm(entry));
    },
    /** Android kills the alarms, but the library's stored list still has them. */
    forceStop() {
      if (os === 'android') pending.forEach(disarm);
    },
    connect,
  };

  function disarm(entry) {
    entry?.armed?.();
    if (entry) entry.armed = null;
  }

  function arm(entry) {
    disarm(entry);
    const waitMs = Math.max(0, entry.fireAt - clock.now()) + system.deliveryLagMs;
    entry.armed = clock.setTimer(() => void deliver(entry), waitMs);
  }

  function remove(id) {
    disarm(pending.get(id));
    pending.delete(id);
  }

  const readBack = ({ identifier, content, fireAt }) => ({
    identifier,
    content: {
      title: content.title,
      body: content.body ?? null,
      sound: 'custom',
      data: JSON.parse(JSON.stringify(content.data ?? {})),
    },
    trigger: os === 'ios' ? { type: 'timeInterval', seconds: 1 } : { type: 'date', value: fireAt },
  });

  async function deliver(entry) {
    const { identifier: id, content, trigger, fireAt, setAtUptime } = entry;
    pending.delete(id);
    if (system.permission !== 'granted') return;
    const inApp = system.isForeground();
    if (inApp) {
      const behaviour = await handler?.handleNotification({ request: readBack(entry) });
      const asked = ['shouldShowBanner', 'shouldShowList', 'shouldPlaySound'];
      if (!asked.every((key) => behaviour?.[key]) || behaviour.shouldSetBadge === undefined) return;
    }
    if (os === 'android' && system.capDelivered && system.delivered.size >= ANDROID_DELIVERED_CAP)
      return;
    const sound = os === 'android' ? system.channels.get(trigger.channelId)?.sound : content.sound;
    const { title, body } = content;
    if (os === 'android') system.delivered.set(id, entry);
    system.rings.push({
      id,
      title,
      body,
      sound,
      fireAt,
      at: clock.now(),
      uptime: clock.uptime(),
      setAtUptime,
      inApp,
    });
  }

  function schedule(request) {
    const { identifier, trigger } = request;
    if (trigger?.type !== 'date') return void deliver({ ...request, fireAt: clock.now() });
    const fireAt = os === 'ios' ? Math.floor(trigger.date / 1000) * 1000 : trigger.date;
    if (fireAt <= clock.now() && os === 'ios')
      throw new Error('time interval must be greater than 0');
    remove(identifier);
    if (fireAt <= clock.now() || (os === 'ios' && pending.size >= IOS_PENDING_CAP))
      return identifier;

    const entry = { ...request, fireAt, setAtUptime: clock.uptime() };
    pending.set(identifier, entry);
    arm(entry);
    const candles = [...pending.keys()].filter((id) => id.startsWith('candle')).length;
    system.peakPending = Math.max(system.peakPending, pending.size);
    system.peakCandles = Math.max(system.peakCandles, candles);
    return identifier;
  }

  function permissionAnswer() {
    const { permission } = system;
    const status = os === 'android' && permission === 'undetermined' ? 'denied' : permission;
    return {
      status,
      granted: permission === 'granted',
      canAskAgain: permission !== 'denied',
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
    handler = null;
    busyUntil = 0;
    const call = (name, effect) => (first, second) =>
      new Promise((resolve, reject) => {
        const id = first?.identifier ?? first;
        if (WRITES.includes(name)) {
          system.writes.push({ call: name, id });
          system.afterWrite({ call: name, id });
        }
        function serve() {
          if (!process.alive) return;
          try {
            if (system.failWhen(name, id)) throw new Error(`${name} failed`);
            const result = effect(first, second);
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
      SchedulableTriggerInputTypes: { DATE: 'date' },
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
      setNotificationHandler: (next) => void (handler = next),
    };
  }

  return system;
}
