import { diffLane } from '../../src/core/alertDiff';

const alert = (second, change) => ({
  notificationId: `c${second}`,
  fireAt: second * 1000,
  title: 'T',
  sound: 'tick',
  ...change,
});
const ALL = [60, 120, 180, 240, 300].map((second) => alert(second));
const lane = {
  capacity: 3,
  owns: (id) => id.startsWith('c'),
  wanted: (afterMs, limit) => ALL.filter(({ fireAt }) => fireAt > afterMs).slice(0, limit),
};

function diff(pending, nowMs, submitted = pending) {
  const result = diffLane(
    lane,
    pending,
    new Set(submitted.map((one) => one.notificationId)),
    nowMs,
  );
  const seconds = (list) => list.map(({ fireAt }) => fireAt / 1000);
  return {
    cancel: seconds(result.cancel),
    write: seconds(result.write),
    confirmed: seconds(result.confirmed),
  };
}

const FULL = ALL.slice(0, 3);

test('a list that matches needs nothing, whatever else is pending', () => {
  const pending = [...FULL, alert(90, { notificationId: 'other' })];
  expect(diff(pending, 0)).toEqual({ cancel: [], write: [], confirmed: [60, 120, 180] });
});

test('nothing past a gap is confirmed', () => {
  expect(diff([alert(60), alert(180)], 0)).toEqual({ cancel: [], write: [120], confirmed: [60] });
});

test('unwanted alerts are cancelled nearest first, and hold their places until they are', () => {
  expect(diff([alert(90), alert(30)], 0)).toEqual({ cancel: [30, 90], write: [60], confirmed: [] });
});

test.each([[{ title: 'U' }], [{ sound: 'bell' }], [{ fireAt: 0 }]])(
  'an alert with %j is written again and not confirmed',
  (change) => {
    expect(diff([alert(60), alert(120, change), alert(180)], 20_000)).toEqual({
      cancel: [],
      write: [120],
      confirmed: [60],
    });
  },
);

test('a changed body is written again, but the alert will ring either way', () => {
  const pending = [alert(60), alert(120, { body: 'Last' }), alert(180)];
  expect(diff(pending, 0)).toEqual({ cancel: [], write: [120], confirmed: [60, 120, 180] });
});

test('what was listed but not submitted is written again', () => {
  expect(diff(FULL, 0, [])).toEqual({ cancel: [], write: [60, 120, 180], confirmed: [] });
});

test('an alert in its last 2 s is left alone, and does not hide those after it', () => {
  expect(diff(FULL, 57_999, FULL.slice(1)).write).toEqual([60]);
  expect(diff(FULL, 58_000, FULL.slice(1))).toEqual({
    cancel: [],
    write: [],
    confirmed: [120, 180],
  });
});

test('a due alert keeps its place for 10 s, and is then cancelled', () => {
  expect(diff(FULL, 60_000)).toEqual({ cancel: [], write: [], confirmed: [120, 180] });
  expect(diff(FULL, 70_000).cancel).toEqual([]);
  expect(diff(FULL, 70_001).cancel).toEqual([60]);
});

test('a due alert that is no longer wanted is cancelled', () => {
  expect(diff([alert(55)], 56_000).cancel).toEqual([55]);
});
