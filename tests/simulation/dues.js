/** How many system calls' worth of running time the app gets before each of these is owed. */
const CALLS = { timeStop: 16, nearest: 32, window: 320 };
const RETRY_MS = 6000;
const HELD_BACK_MS = 4200;

/** An alert that has just come due keeps its place in the window for this long. */
const GRACE_MS = 10_000;

/**
 * Works out which alerts the app has had the time to set. It goes by how long the app has run
 * undisturbed, and never by what the app says that it has done.
 */
export function createDues({ clock, system }, os) {
  /** No app can safely change an alert that is nearer than this. */
  const marginMs = os === 'android' ? 7000 : 2000;
  /** Each owes the first `count` alerts after `asOf`, but none before `from`. */
  let claims = [];
  let spell = null;
  let failed = false;
  /** The most that the app could have set when it last stopped. */
  let lastRun = null;

  const dues = {
    /** Why an alert outside every claim is not owed. */
    excuse: 'passCutShort',
    timeStopOwed: false,
    /** Whether the app has had time to take back an earlier Time Stop's alert. */
    timeStopSettled: false,
    hasFailed: () => failed,
    /** Whether the app has had time for the nearest alert in its current spell of running. */
    hasStarted: () => !!spell?.nearest,
    hasHadTimeForAll: () => !!spell?.window && !failed,
    /** Whether nothing has got in the way since the app last had time for the nearest alert. */
    noteOwed: false,

    /** The app starts to run, or something changes under it, and its time counts afresh. */
    restart() {
      spell = { uptime: clock.uptime(), wallMs: clock.now(), timeStopFrom: clock.uptime() };
    },
    wake() {
      failed = false;
      claims = claims.filter((claim) => !claim.untilNextRun);
      dues.restart();
    },
    stop() {
      spell = null;
      lastRun = { from: -Infinity, asOf: clock.now(), count: 60 };
    },
    noteFailure() {
      failed = true;
      Object.assign(dues, { excuse: 'failingCalls', noteOwed: false });
      if (spell) dues.restart();
    },
    timeStopChanged() {
      Object.assign(dues, { timeStopOwed: false, timeStopSettled: false });
      if (spell) spell.timeStopFrom = clock.uptime();
    },
    /** What was set before no longer counts. */
    reset(excuse) {
      claims = [];
      Object.assign(dues, { excuse: failed ? 'failingCalls' : excuse, noteOwed: false });
      if (spell) dues.restart();
    },
    clockChanged(beforeMs) {
      const kept = spell ? [] : claims;
      for (const claim of kept) {
        claim.from = Math.max(claim.from, beforeMs, clock.now());
        claim.untilNextRun = true;
      }
      dues.reset('clockChanged');
      dues.timeStopChanged();
      claims = kept;
      // Nothing tells the app: it finds out at its next tick.
      if (spell) spell.uptime = spell.timeStopFrom = clock.uptime() + 1000;
    },

    /** Credits the running time so far. */
    update(choices, foreground) {
      if (!spell || system.permission !== 'granted') return;
      // After a failure the app tries again, but only while it is open.
      if (failed && !foreground) return;
      const needs = (work) =>
        failed ? 2 * CALLS.window * system.callMs + RETRY_MS : CALLS[work] * system.callMs;
      let ranMs = clock.uptime() - spell.uptime;
      // Around a ring an iPhone's repeats are left alone, and that time does not count.
      if (os === 'ios' && !spell.window) {
        spell.nextRing ??= choices.walk(spell.wallMs - 2000, { limit: 1, route: 'any' })[0]?.fireAt;
        if (spell.nextRing - 2000 <= clock.now()) ranMs -= HELD_BACK_MS;
      }
      const from = clock.now() + marginMs;

      if (clock.uptime() - spell.timeStopFrom > needs('timeStop')) {
        dues.timeStopSettled = true;
        dues.timeStopOwed ||= choices.timeStop?.deadline > from;
      }
      if (!spell.nearest && ranMs > needs('nearest')) {
        claims = [...claims.slice(-20), (spell.nearest = { from, asOf: from, count: 1 })];
        if (dues.excuse === 'passCutShort') dues.noteOwed = true;
      }
      if (ranMs > needs('window')) {
        if (!spell.window) claims.push((spell.window = { from, asOf: spell.wallMs, count: 60 }));
        // The open app tops the window up after each alert.
        const toppedUp = foreground ? clock.now() - needs('window') - 2 * GRACE_MS : -Infinity;
        const asOf = Math.max(spell.window.asOf, toppedUp);
        if (asOf !== spell.window.asOf) Object.assign(spell.window, { asOf, endsAt: undefined });
        Object.assign(dues, { excuse: 'passCutShort', noteOwed: true });
      }
    },

    /** Why the system alert of this instant is not owed, or null if it is. */
    excuseFor(choices, fireAt) {
      const covers = (claim) => {
        if (fireAt <= claim.from) return false;
        if (claim.count > 1 && os === 'ios' && choices.mustRepeat()) return true;
        const afterMs = claim.asOf - (claim.count > 1 ? GRACE_MS : 0);
        claim.endsAt ??= choices.walk(afterMs, { limit: claim.count }).at(-1)?.fireAt;
        return fireAt <= claim.endsAt;
      };
      if (claims.findLast(covers)) return null;
      if (!spell && lastRun && !covers(lastRun)) return 'windowRanOut';
      const last = claims.at(-1);
      if (!(last?.count > 1) || last.untilNextRun) return dues.excuse;
      return fireAt > last.from ? 'windowRanOut' : 'setTooLate';
    },

    /** Whether the app has had time to take back whatever else was set for this instant. */
    isSettledAt: (fireAt) => claims.some((claim) => claim.count > 1 && claim.from < fireAt),
  };
  return dues;
}
