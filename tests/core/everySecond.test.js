import { everySecond } from '../../src/core/everySecond';
import { createFakeClock } from '../support/fakeClock';
import { hms, utc } from '../support/time';

function listen(errorMs = () => 0) {
  const clock = createFakeClock(utc('12:00:00.400'));
  const calls = [];
  const timers = {
    now: clock.now,
    setTimer: (callback, ms) => clock.setTimer(callback, ms + errorMs(ms)),
  };
  const stop = everySecond(timers, (nowMs) => calls.push(hms(nowMs)));
  return { clock, calls, stop };
}

test('it calls on each wall-clock second until it is stopped', async () => {
  const { clock, calls, stop } = listen();
  await clock.advance(2000);
  stop();
  await clock.advance(2000);
  expect(calls).toEqual(['12:00:01', '12:00:02']);
});

test('timers that run 35 ms late for ten minutes skip no second and build up no drift', async () => {
  const { clock, calls } = listen(() => 35);
  await clock.advance(600_000);
  expect(calls).toHaveLength(600);
  expect(calls.at(-1)).toBe('12:10:00.010');
});

test('timers that run 1% slow still turn the second within a millisecond', async () => {
  const { clock, calls } = listen((ms) => Math.floor(ms / 100));
  await clock.advance(2000);
  expect(calls).toEqual(['12:00:01', '12:00:02']);
});

test('a timer that fires early repeats no second', async () => {
  const { clock, calls } = listen((ms) => (ms > 3 ? -3 : 0));
  await clock.advance(2000);
  expect(calls).toEqual(['12:00:01', '12:00:02']);
});

test('a clock set back is followed within a second', async () => {
  const { clock, calls } = listen();
  clock.jump(-3_600_250);
  await clock.advance(1000);
  expect(calls).toEqual(['11:00:00.725', '11:00:01']);
});
