import { nextMatch } from '../support/fakeCalendar';
import { ANDROID_DELIVERED_CAP } from '../support/fakeNotifications';
import { createDues } from './dues';
import { createChoiceReader } from './storedChoices';

/** The fake system delivers up to 1 s late, and a tick may add a moment. */
const ON_TIME_MS = 1100;

/** The app's own timer may ring a candle alert this late, though that is not counted as on time. */
const OWN_CANDLE_MS = 2000;

/** The open app gives a Time Stop's doubtful request 2 s before it rings the timer itself. */
const OWN_TIME_STOP_MS = 3100;

/** How long a debt stays open. A clock set back by less than this repeats no alert. */
const MEMORY_MS = 31_000;

const iso = (ms) => new Date(ms).toISOString();
const isCandle = (id) => id.startsWith('candle');
const count = (tally, cause) => void (tally[cause] = (tally[cause] ?? 0) + 1);

/**
 * Watches a phone as its user would. Every alert that the stored settings imply is a debt. One that
 * does not ring on time is a fault, unless a cause outside the app's reach explains it.
 */
export function createAuditor(phone) {
  const { clock, system, os } = phone;
  const readChoices = createChoiceReader(phone);
  const dues = createDues(phone, os);
  const faults = {
    missed: [],
    doubled: [],
    mistimed: [],
    unwanted: [],
    silentEnd: [],
    timeStopGrew: [],
  };
  /** `lost` are expected alerts that did not ring on time; `stray` are rings that nobody expected. */
  const totals = {
    expected: 0,
    onTime: 0,
    timeStops: 0,
    lost: {},
    stray: {},
    doubledByClockChange: 0,
    unmarkedByForceStop: 0,
  };

  let choices = readChoices();
  let seen = { wallMs: clock.now(), process: null, foreground: false };
  let debts = [];
  let rings = [];
  let hindered = [];
  /** Things that happened to the phone or the app: { uptime, cause }. */
  let events = [];
  const rungInstants = new Set();
  let outage = null;
  let uncleared = 0;
  let timeStopSawClockChange = false;
  let timeStopEnd = null;

  const note = (cause) => events.push({ uptime: clock.uptime(), cause });
  const eventBetween = (from, to, ...causes) =>
    events.find(({ uptime, cause }) => uptime >= from && uptime <= to && causes.includes(cause))
      ?.cause;
  const hindrance = ({ fireAt, isTimeStop }) =>
    hindered.findLast((one) => one.fireAt === fireAt && isCandle(one.id) !== isTimeStop)?.cause;

  function owe(debt, excuse) {
    const uptime = clock.uptime() - Math.max(0, clock.now() - debt.fireAt);
    debts.push({ uptime, ...debt, excuse: outage === 'stall' ? excuse : (outage ?? excuse) });
  }

  function oweCandles(afterMs) {
    for (const alert of choices.walk(afterMs, { untilMs: clock.now(), route: 'any' })) {
      if (alert.route === 'app' && !seen.foreground) continue;
      const ownExcuse = dues.hasStarted() ? null : dues.excuse;
      const excuse = alert.route === 'app' ? ownExcuse : dues.excuseFor(choices, alert.fireAt);
      const allowed = system.permission === 'granted';
      owe({ ...alert, isTimeStop: false }, allowed ? excuse : 'permissionOff');
    }
  }

  function oweTimeStop(afterMs, extra) {
    const { state, deadline: fireAt } = choices.timeStop ?? {};
    if (state !== 'running' || fireAt <= afterMs || fireAt > clock.now()) return;
    const allowed = system.permission === 'granted';
    const bySystem = allowed && dues.timeStopOwed;
    const debt = { fireAt, isTimeStop: true, sound: 'bell', needsOpenApp: !bySystem, ...extra };
    const excuse = timeStopSawClockChange ? 'clockChanged' : dues.excuse;
    owe(debt, bySystem || seen.foreground ? null : allowed ? excuse : 'permissionOff');
  }

  function hear(ring) {
    const instant = `${ring.isTimeStop} ${ring.fireAt}`;
    const label = `${ring.title ?? 'in app'} for ${iso(ring.fireAt)} at ${iso(ring.at)}`;
    const lateMs = ring.at - ring.fireAt;
    const ownLimitMs = ring.isTimeStop ? OWN_TIME_STOP_MS : OWN_CANDLE_MS;
    const limitMs = ring.title ? ON_TIME_MS : ownLimitMs;
    if (rungInstants.has(instant)) {
      // The app has sounded a Time Stop whose interval runs on, and could not cancel it in time.
      if (ring.isTimeStop && timeStopSawClockChange && (dues.hasFailed() || !dues.timeStopSettled))
        totals.doubledByClockChange++;
      else faults.doubled.push(label);
    }
    // One that a clock change has made early is counted below, as a stray.
    if (lateMs >= 0) rungInstants.add(instant);
    rings.push(ring);
    if (ring.title) uncleared++;

    const { deadline, state } = choices.timeStop ?? {};
    if (ring.isTimeStop && (ring.fireAt !== deadline || !['running', 'done'].includes(state))) {
      if (dues.timeStopSettled) faults.unwanted.push(label);
      else count(totals.stray, timeStopSawClockChange ? 'clockChanged' : dues.excuse);
    } else if (lateMs < 0 || lateMs > limitMs) {
      const cause =
        hindrance(ring) ??
        eventBetween(ring.uptime - 2 * OWN_TIME_STOP_MS, ring.uptime, 'clockChanged', 'stall') ??
        (ring.isTimeStop && timeStopSawClockChange && 'clockChanged');
      if (!cause) faults.mistimed.push(label);
      else if (cause === 'clockChanged') count(totals.stray, cause);
    } else if (!ring.isTimeStop) {
      const route = ring.title && !seen.foreground ? 'system' : 'any';
      if (choices.walk(ring.fireAt - 1, { untilMs: ring.fireAt, route }).length > 0) return;
      if (dues.isSettledAt(ring.fireAt)) faults.unwanted.push(label);
      else count(totals.stray, dues.excuse);
    }
  }

  function listen() {
    for (const one of system.hindered.splice(0)) {
      // The app is to blame for a pile that it has had time to clear.
      if (one.cause !== 'deliveredCap' || uncleared >= ANDROID_DELIVERED_CAP - 3)
        hindered.push(one);
    }
    for (const ring of system.rings.splice(0)) {
      const [timeframeId] = ring.title.match(/^\d+[mHD]/) ?? [];
      const sound = ring.sound?.replace('.wav', '');
      hear({ ...ring, sound, timeframeId, isTimeStop: !isCandle(ring.id) });
    }
    for (const ring of phone.played.splice(0)) {
      hear({ ...ring, fireAt: Number(ring.key.split('@')[1]), isTimeStop: !isCandle(ring.key) });
    }
  }

  /** As the app stops: before the first alert that is not set, one must say that it is the last. */
  function checkEnd() {
    const armed = phone.pendingCandles().filter((entry) => entry.armed);
    const isSet = ({ fireAt }) =>
      armed.some(({ trigger, ...entry }) =>
        trigger.repeats
          ? nextMatch(trigger, phone.zone, fireAt - 1) === fireAt
          : entry.fireAt === fireAt,
      );
    const coming = choices.walk(clock.now() + 7000, { limit: 61 });
    const gap = coming.find((alert) => !isSet(alert));
    if (!gap || armed.some((entry) => entry.content.body && entry.fireAt < gap.fireAt)) return;
    // With nothing left to ring, the note has already been heard.
    const before = coming[coming.indexOf(gap) - 1];
    if (!dues.noteOwed || (!dues.hasStarted() && !(before?.fireAt > clock.now() + 30_000))) return;
    const isDead = (entry) => !entry.armed && entry.fireAt > clock.now();
    // Android goes on listing the alarms that a force-stop killed, so no app can see that gap.
    if (phone.pendingCandles().some(isDead)) totals.unmarkedByForceStop++;
    else faults.silentEnd.push(`from ${iso(gap.fireAt)}, left at ${iso(clock.now())}`);
  }

  function checkTimeStopLength() {
    const { id, durationSec, deadline, state } = choices.timeStop;
    if (state === 'running' && id + durationSec === timeStopEnd.name) {
      if (deadline - clock.now() + clock.uptime() > timeStopEnd.uptime + 600)
        faults.timeStopGrew.push(iso(clock.now()));
    }
    timeStopEnd = null;
  }

  function takeUp(next) {
    if (next.key !== choices.key) {
      dues.reset('passCutShort');
      note('edited');
    }
    const [old, timer] = [choices.timeStop, next.timeStop];
    const wasCancelled = timer?.state === 'cancelled' && old?.state !== 'cancelled';
    if (old?.deadline !== timer?.deadline || old?.id !== timer?.id || wasCancelled)
      dues.timeStopChanged();
    if (old?.id !== timer?.id) timeStopSawClockChange = false;
    if (
      old?.id !== timer?.id ||
      timer?.state === 'cancelled' ||
      old?.durationSec !== timer?.durationSec
    )
      note('timeStopEdited');
    choices = next;
  }

  /** Call it before and after anything is done to the phone. The clock calls it after each timer. */
  function look() {
    if (Math.floor(seen.wallMs / 5000) !== Math.floor(clock.now() / 5000)) oweCandles(seen.wallMs);
    oweTimeStop(seen.wallMs);
    listen();
    const next = readChoices();
    if (next !== choices) takeUp(next);

    const process = phone.process?.isRunning() ? phone.process : null;
    const foreground = phone.inForeground;
    if (seen.foreground && (!foreground || seen.process !== process)) note('leftAtOnce');
    if (seen.process && seen.process !== process) {
      checkEnd();
      dues.stop();
    }
    if (process && (seen.process !== process || (foreground && !seen.foreground))) {
      if (outage === 'stall') dues.restart();
      else dues.wake();
    }
    seen = { wallMs: clock.now(), process, foreground };
    dues.update(choices, foreground);
    if (foreground && dues.hasHadTimeForAll()) uncleared = 0;
    // An app that is killed before its next tick has never seen the change.
    if (!foreground) timeStopEnd = null;
    if (process && timeStopEnd && clock.uptime() > timeStopEnd.checkAt) checkTimeStopLength();
  }

  function settle(debt) {
    const limitMs = debt.isTimeStop ? OWN_TIME_STOP_MS : ON_TIME_MS;
    const [from, to] = [debt.uptime, debt.uptime + limitMs];
    const ring = rings.find(
      (one) =>
        one.fireAt === debt.fireAt &&
        one.isTimeStop === debt.isTimeStop &&
        Math.abs(one.uptime - from) < MEMORY_MS,
    );
    const labelled =
      ring?.sound === debt.sound && (ring.timeframeId ?? debt.timeframeId) === debt.timeframeId;
    totals.expected++;
    if (debt.isTimeStop) totals.timeStops++;
    if (labelled && ring.uptime <= to) return void totals.onTime++;

    // A stalled app may ring late, and may drop a short-mode alert, but must lose no other.
    const stalled = eventBetween(from - 1, to + 5000, 'stall');
    const cause =
      debt.excuse ??
      hindrance(debt) ??
      (ring || debt.route === 'app' ? stalled : undefined) ??
      eventBetween(from, to, 'clockChanged', 'forceStop', 'phoneOff', 'permissionOff') ??
      (eventBetween(from - (ring ? 7000 : 0), to, debt.isTimeStop ? 'timeStopEdited' : 'edited') &&
        'setTooLate') ??
      (debt.needsOpenApp || debt.route === 'app'
        ? eventBetween(from, to, 'leftAtOnce')
        : undefined);
    if (cause) count(totals.lost, cause);
    else faults.missed.push(`${debt.timeframeId ?? 'Time Stop'} ${iso(debt.fireAt)}`);
  }

  clock.afterStep = look;

  return {
    faults,
    totals,
    look,
    noteFailure: dues.noteFailure,
    /** Settles every debt that is old enough to have been delivered. */
    collect() {
      look();
      const isOld = ({ uptime }, ageMs) => clock.uptime() - uptime > ageMs;
      debts.filter((debt) => isOld(debt, MEMORY_MS)).forEach(settle);
      debts = debts.filter((debt) => !isOld(debt, MEMORY_MS));
      rings = rings.filter((ring) => !isOld(ring, 3 * MEMORY_MS));
      events = events.filter((event) => !isOld(event, 3 * MEMORY_MS));
      hindered = hindered.slice(-200);
    },
    /** Runs `happen`, during which nothing can ring on time: `phoneOff` or `stall`. */
    async during(cause, happen) {
      look();
      outage = cause;
      note(cause);
      await happen();
      look();
      note(cause);
      outage = null;
    },
    forceStop() {
      look();
      system.forceStop();
      dues.reset('forceStop');
      dues.timeStopChanged();
      note('forceStop');
    },
    setPermission(permission) {
      look();
      system.permission = permission;
      note('permissionOff');
      dues.excuse = 'permissionOff';
      dues.noteOwed = false;
    },
    setClock(byMs) {
      look();
      const [beforeMs, timer] = [clock.now(), choices.timeStop];
      const followsAnother = eventBetween(clock.uptime() - 1000, Infinity, 'clockChanged');
      phone.setClock(byMs);
      note('clockChanged');
      dues.clockChanged(beforeMs);
      timeStopSawClockChange = true;
      seen.wallMs = clock.now();
      timeStopEnd = null;
      if (byMs < 0) rungInstants.clear();
      if (!seen.foreground || timer?.state !== 'running') return;
      if (byMs > 0) return oweTimeStop(beforeMs, { uptime: clock.uptime() + 1 });
      // The app sees only the sum of two changes within one tick.
      if (followsAnother) return;
      timeStopEnd = {
        name: timer.id + timer.durationSec,
        uptime: timer.deadline - beforeMs + clock.uptime(),
        checkAt: clock.uptime() + ON_TIME_MS,
      };
    },
  };
}
