import { clockOrigin, comingCloses, nextOriginChange } from '../../src/core/liveSchedule';
import { liveChipState } from '../../src/core/liveStatus';
import { hms, HOUR, utc } from '../support/time';

test('the chip follows the age of the activity', () => {
  const running = { state: 'running', startedAt: 0 };
  const states = [0, 7 * HOUR - 1, 7 * HOUR, 8 * HOUR - 1, 8 * HOUR].map((age) =>
    liveChipState(running, false, age),
  );
  expect(states).toEqual(['running', 'running', 'expiring', 'expiring', 'expired']);
  expect(liveChipState({ state: 'off', startedAt: 0 }, false, 0)).toBe('off');
  expect(liveChipState(running, true, 0)).toBe('disabled');
});

test('the lock screen has a coming 4H and 1D close at every moment of its life', () => {
  const listed = (from, to) =>
    comingCloses(utc(from), utc(to)).map((close) => `${close.timeframeId} ${hms(close.closeAt)}`);
  expect(listed('09:00', '17:00')).toEqual([
    '4H 12:00:00',
    '4H 16:00:00',
    '4H 20:00:00',
    '1D 00:00:00',
  ]);
  expect(listed('20:00', '2027-01-07 04:00')).toEqual([
    '4H 00:00:00',
    '4H 04:00:00',
    '1D 00:00:00',
    '1D 00:00:00',
  ]);
});

test('the stopwatch starts at the zone’s midnight, and again at the next or at a change of offset', () => {
  expect(clockOrigin(utc('12:00'), 'Asia/Seoul')).toBe(utc('2027-01-05 15:00'));
  expect(nextOriginChange(utc('12:00'), utc('20:00'), 'Asia/Seoul')).toBe(utc('15:00'));
  expect(nextOriginChange(utc('12:00'), utc('20:00'), 'UTC')).toBeNull();
  const [from, to] = [utc('2027-03-14 05:30'), utc('2027-03-14 13:30')];
  expect(nextOriginChange(from, to, 'America/New_York')).toBe(utc('2027-03-14 07:00'));
  expect(clockOrigin(utc('2027-03-14 07:00'), 'America/New_York')).toBe(utc('2027-03-14 04:00'));
});
