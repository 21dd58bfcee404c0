import { setImmediate } from 'node:timers/promises';

/** Timers run on uptime, as real ones do. `jump` moves the wall clock alone. */
export function createFakeClock(startMs) {
  let timers = [];
  let uptime = 0;
  let skew = startMs;

  function fireNext() {
    const timer = timers.shift();
    uptime = Math.max(uptime, timer.at);
    timer.callback();
  }

  const clock = {
    now: () => uptime + skew,
    uptime: () => uptime,
    /** Called once promises have settled after each timer. */
    afterStep() {},
    setTimer(callback, delayMs) {
      const timer = { at: uptime + Math.max(0, delayMs), callback };
      timers.splice(timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
      return () => void (timers = timers.filter((other) => other !== timer));
    },
    jump(ms) {
      skew += ms;
    },
    async settle() {
      await setImmediate();
      clock.afterStep();
    },
    async advance(ms) {
      const until = uptime + ms;
      await clock.settle();
      while (timers[0]?.at <= until) {
        fireNext();
        await clock.settle();
      }
      uptime = until;
    },
    /** Much faster, for a phone on which no app runs: promises do not settle on the way. */
    advanceAtOnce(ms) {
      const until = uptime + ms;
      while (timers[0]?.at <= until) fireNext();
      uptime = until;
    },
    advanceTo: (wallMs) => clock.advance(wallMs - clock.now()),
    /** Time passes with the thread busy: timers that fall due in it run late. */
    stall(ms) {
      uptime += ms;
    },
    timerCount: () => timers.length,
  };
  return clock;
}
