import {
  addMinute,
  beginTimeStop,
  canExtend,
  durationFault,
  finishIfDue,
} from '../../src/core/timeStop';
import { utc } from '../support/time';

const begin = (seconds) => beginTimeStop('id', seconds, utc('12:00:00.900'));

test('a length from 10 s to 4 h is valid, and no other can start', () => {
  expect([9, 10, 14400, 14401].map(durationFault)).toEqual(['tooShort', null, null, 'tooLong']);
  expect(() => begin(5)).toThrow(RangeError);
});

test('the deadline counts from the second shown at the tap', () => {
  expect(begin(300).deadline).toBe(utc('12:05:00'));
});

test('+1 min stops at a total of 4 h', () => {
  expect(addMinute(begin(300))).toMatchObject({ durationSec: 360, deadline: utc('12:06:00') });
  const capped = addMinute(begin(14370));
  expect(capped).toMatchObject({ durationSec: 14400, deadline: utc('16:00:00') });
  expect(canExtend(capped)).toBe(false);
});

test('only a running timer finishes, at its deadline, and then cannot be extended', () => {
  const timer = begin(30);
  expect(finishIfDue(timer, utc('12:00:29.999')).state).toBe('running');
  expect(finishIfDue({ ...timer, state: 'cancelled' }, utc('13:00')).state).toBe('cancelled');
  const done = finishIfDue(timer, utc('12:00:30'));
  expect(done.state).toBe('done');
  expect(addMinute(done)).toBe(done);
});
