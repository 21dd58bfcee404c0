import { simulate } from './simulate';

test.each(['ios', 'android'])('60 random days on %s have no preventable fault', async (os) => {
  const { faults, totals, events, peakCandles, peakPending } = await simulate({
    os,
    seed: 7,
    days: 60,
  });
  expect(faults).toEqual({
    missed: [],
    doubled: [],
    mistimed: [],
    unwanted: [],
    silentEnd: [],
    timeStopGrew: [],
  });
  expect(peakCandles).toBe(60);
  expect(peakPending).toBeLessThanOrEqual(64);
  // A run that met none of these would prove nothing.
  expect(totals.onTime).toBeGreaterThan(1000);
  expect(totals.timeStops).toBeGreaterThan(0);
  expect(Object.keys(events).filter((event) => events[event] === 0)).toEqual([]);
});
