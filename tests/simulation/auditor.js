import { PERIODS, walkAlerts } from '../support/oracle';

/** The fake system delivers up to 1 s late, and a tick may add a moment. */
const ON_TIME_MS = 1100;

/** A clock set back by less than this repeats no alert. */
const REPEAT_MS = 31_000;

const iso = (ms) => new Date(ms).toISOString();
const timeframeIn = (title) => title.match(/^\d+[mHD]/)?.[0];

/**
 * Watches a phone as its user would. It notes what the screen promises, works out from the oracle
 * what that promise owes, and compares the two with what really rang.
 */
export function createAuditor(phone) {
  const { clock, system } = phone;
  const faults = {
    missed: [],
    doubled: [],
    wrongInstant: [],
    unwanted: [],
    touched: [],
    shortWindow: [],
  };
  const totals = { owed: 0, rings: 0, timeStops: 0, afterUnseenClockChange: 0 };
  const promises = { window: null, inApp: null, timeStop: null };
  const rungInstants = new Set();
  let owed = [];
  let recentRings = [];
  let seen = {};
  let settledChoices = null;
  let timeStopMayChange = true;
  let clockChange = { uptime: -1, noticed: true, repairedAt: 0, repaired: true };

  /** Moves what a promise has come to owe by now into `owed`. */
  function accrue(promise) {
    if (!promise) return;
    const untilMs = Math.min(promise.untilMs, clock.now());
    for (const alert of promise.alerts(promise.afterMs, untilMs)) {
      owed.push({ ...alert, uptime: clock.uptime() - (clock.now() - alert.fireAt) });
    }
    promise.afterMs = Math.max(promise.afterMs, untilMs);
  }

  function replace(kind, next) {
    accrue(promises[kind]);
    // What the user turns off in the second that it is being delivered is not owed.
    if (promises[kind] && promises[kind].key !== next?.key) {
      owed = owed.filter((due) => due.kind !== kind || clock.uptime() - due.uptime > ON_TIME_MS);
    }
    promises[kind] = next;
  }

  const candlePromise = (kind, choices, afterMs, untilMs) => ({
    key: choices.key,
    afterMs,
    untilMs,
    alerts: (from, to) =>
      walkAlerts(choices.timeframes, choices.settings, from, {
        untilMs: to,
        route: kind === 'inApp' ? 'app' : 'system',
      }).map((alert) => ({ ...alert, kind })),
  });

  function readChoices({ preferences }) {
    const [timeframes, settings] = [preferences.timeframes.get(), preferences.settings.get()];
    const on = timeframes
      .filter((row) => row.enabled)
      .map((row) => [row.id, row.offsetSec, row.sound]);
    return { timeframes, settings, key: [settings.alertsOn, settings.shortMode, on].join() };
  }

  function notePromises(app, report, isNewReport) {
    const choices = readChoices(app);
    const coming = app.alerts.confirmed.get();
    const timer = app.timeStop.timer.get();
    const trusted = clockChange.noticed && system.permission === 'granted';

    if (coming.length > 0 && trusted) {
      const afterMs = Math.max(
        coming[0].fireAt - 1,
        promises.window ? Math.min(clock.now(), promises.window.untilMs) : clock.now(),
      );
      replace('window', candlePromise('window', choices, afterMs, coming.at(-1).fireAt));
    } else if (promises.window?.key !== choices.key) {
      // With the same choices an earlier promise stands, through a relaunch too.
      replace('window', null);
    }

    const ringing = phone.inForeground && trusted && app.alerts.permission.get() === 'granted';
    replace('inApp', ringing ? candlePromise('inApp', choices, clock.now(), Infinity) : null);

    const { deadline: fireAt, state } = timer;
    const isSet = report.confirmed.some(
      (alert) => alert.notificationId === 'time-stop' && alert.fireAt === fireAt,
    );
    if (
      promises.timeStop &&
      (promises.timeStop.key !== fireAt || !['running', 'done'].includes(state))
    ) {
      replace('timeStop', null);
    }
    if (!promises.timeStop && isSet && trusted && state === 'running') {
      const alerts = (from, to) =>
        from < fireAt && fireAt <= to ? [{ kind: 'timeStop', fireAt, sound: 'bell' }] : [];
      replace('timeStop', { key: fireAt, afterMs: clock.now(), untilMs: fireAt, alerts });
    }

    if (report.phase !== 'settled') settledChoices = null;
    else if (isNewReport && trusted) noteSettled(choices, coming);
  }

  function noteSettled(choices, coming) {
    settledChoices = { ...choices, uptime: clock.uptime() };
    timeStopMayChange = false;
    if (!clockChange.repaired)
      Object.assign(clockChange, { repaired: true, repairedAt: clock.now() });

    // A promise must also be worth having: it starts with the next alert and fills the window.
    const untilMs = coming[0]?.fireAt ?? Infinity;
    const [first] = walkAlerts(choices.timeframes, choices.settings, clock.now() + 2000, {
      untilMs,
      limit: 1,
    });
    if (first && (first.fireAt < untilMs || coming.length < 56))
      faults.shortWindow.push(iso(clock.now()));
  }

  function judgeNotification(ring) {
    const { id, title, fireAt, at } = ring;
    const label = `${title} for ${iso(fireAt)} at ${iso(at)}`;
    // Set before a clock change that the app has had no chance to put right. An open app can
    // still silence one that is far off.
    const beyondReach =
      (!ring.inApp || (at >= fireAt - 500 && at <= fireAt + 10_000)) &&
      ring.setAtUptime <= clockChange.uptime &&
      (!clockChange.repaired || Math.abs(fireAt - clockChange.repairedAt) <= 10_000);
    if (beyondReach && (at < fireAt || at - fireAt > ON_TIME_MS)) {
      totals.afterUnseenClockChange++;
      return false;
    }
    if (at < fireAt || at - fireAt > ON_TIME_MS) faults.wrongInstant.push(label);
    if (id === 'time-stop') return true;

    const secondsBefore = Number(title.slice(timeframeIn(title).length).match(/\d+/)?.[0] ?? 0);
    if ((fireAt / 1000 + secondsBefore) % PERIODS[timeframeIn(title)] !== 0)
      faults.wrongInstant.push(label);
    if (settledChoices && settledChoices.uptime < ring.uptime) {
      const { timeframes, settings } = settledChoices;
      if (walkAlerts(timeframes, settings, fireAt - 1, { untilMs: fireAt }).length === 0)
        faults.unwanted.push(label);
    }
    return true;
  }

  function noteRing(ring) {
    const instant = `${ring.isTimeStop} ${ring.fireAt}`;
    if (rungInstants.has(instant)) faults.doubled.push(`${instant} at ${iso(ring.at)}`);
    rungInstants.add(instant);
    recentRings.push(ring);
    totals.rings++;
  }

  function noteRings() {
    for (const ring of system.rings.splice(0).filter(judgeNotification)) {
      const sound = ring.sound?.replace('.wav', '');
      noteRing({
        ...ring,
        sound,
        isTimeStop: ring.id === 'time-stop',
        timeframeId: timeframeIn(ring.title),
      });
    }
    for (const ring of phone.played.splice(0)) {
      const fireAt = Number(ring.key.split('@')[1]);
      if (ring.at < fireAt || ring.at - fireAt > 2000)
        faults.wrongInstant.push(`in app at ${iso(ring.at)}`);
      noteRing({ ...ring, fireAt, isTimeStop: false });
    }
  }

  function look() {
    noteRings();
    const { app } = phone;
    const ready = app?.loading.get().phase === 'ready';
    const view = ready
      ? {
          report: app.alerts.sync.report.get(),
          timeframes: app.preferences.timeframes.get(),
          settings: app.preferences.settings.get(),
          timer: app.timeStop.timer.get(),
          permission: app.alerts.permission.get(),
          foreground: phone.inForeground,
        }
      : {};
    if (!ready) replace('inApp', null);
    else if (Object.keys(view).some((key) => view[key] !== seen[key]))
      notePromises(app, view.report, view.report !== seen.report);
    seen = view;
  }

  /** Settles every debt that is old enough to have been delivered. */
  function collect() {
    Object.values(promises).forEach(accrue);
    const isOld = (due) => clock.uptime() - due.uptime > 2 * ON_TIME_MS;
    for (const due of owed.filter(isOld)) {
      const paid = recentRings.some(
        (ring) =>
          ring.fireAt === due.fireAt &&
          ring.isTimeStop === (due.kind === 'timeStop') &&
          ring.uptime <= due.uptime + ON_TIME_MS &&
          (ring.uptime >= due.uptime
            ? ring.sound === due.sound && (ring.timeframeId ?? due.timeframeId) === due.timeframeId
            : ring.uptime > due.uptime - REPEAT_MS),
      );
      if (!paid) faults.missed.push(`${due.kind} ${due.timeframeId ?? ''} ${iso(due.fireAt)}`);
      totals.owed++;
      if (due.kind === 'timeStop') totals.timeStops++;
    }
    owed = owed.filter((due) => !isOld(due));
    recentRings = recentRings.filter((ring) => clock.uptime() - ring.uptime < 2 * REPEAT_MS);
  }

  /** For what no app can withstand: a force-stop, a withdrawn permission, a moved clock. */
  function voidPromises() {
    look();
    Object.keys(promises).forEach((kind) => replace(kind, null));
    settledChoices = null;
    timeStopMayChange = true;
  }

  clock.afterStep = look;
  system.afterWrite = ({ call, id }) => {
    const isOverdue = system.pending.get(id)?.fireAt <= clock.now() || !system.pending.has(id);
    const allowed =
      id?.startsWith('candle') ||
      (id === 'time-stop' && (timeStopMayChange || isOverdue || !clockChange.repaired));
    if (!allowed) faults.touched.push(`${call} ${id} at ${iso(clock.now())}`);
  };

  return {
    faults,
    totals,
    look,
    collect,
    voidPromises,
    /** A launch, a new language or the user's own press may rewrite the Time Stop alert. */
    allowTimeStopWrite: () => void (timeStopMayChange = true),
    beforeClockChange(byMs) {
      voidPromises();
      clockChange = { uptime: clock.uptime(), noticed: false, repaired: false };
      // The same instants come round again, and are due again.
      if (byMs < 0) rungInstants.clear();
    },
    /** The app shows that it has noticed a clock change by withdrawing its promise. */
    follow(app) {
      clockChange.noticed = true;
      app.alerts.sync.report.subscribe(() => {
        if (app.alerts.sync.report.get().phase === 'updating') clockChange.noticed = true;
      });
    },
  };
}
