import { timeLeft } from '../../src/core/format';
import { createTicker } from '../../src/stores/ticker';
import { createFakeClock } from '../support/fakeClock';
import { MINUTE, utc } from '../support/time';

test('with ticks every 1,035 ms for ten minutes, the display always equals the clock’s answer', async () => {
  const clock = createFakeClock(utc('12:00:00'));
  const ticker = createTicker({ ...clock, setTimer: (callback) => clock.setTimer(callback, 1035) });
  const [shown, right] = [[], []];
  ticker.subscribe(() => {
    shown.push(timeLeft(ticker.get(), 900));
    right.push(timeLeft(clock.now(), 900));
  });
  ticker.run();
  await clock.advance(10 * MINUTE);
  expect(shown).toEqual(right);
  expect(shown.at(-1)).toBe('05:01');
});
