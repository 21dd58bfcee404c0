import { simulate } from './simulate';

test.each(['ios', 'android'])(
  'over 60 random days on %s no alert is missed, doubled or mistimed',
  async (os) => {
    const { faults, totals, peakCandles, peakPending } = await simulate({ os, seed: 7, days: 60 });
    expect(faults).toEqual({
      missed: [],
      doubled: [],
      wrongInstant: [],
      unwanted: [],
      touched: [],
      shortWindow: [],
    });
    expect(peakCandles).toBe(60);
    expect(peakPending).toBeLessThanOrEqual(64);
    // A run that met none of these would prove nothing.
    expect(totals.owed).toBeGreaterThan(1000);
    for (const event of [
      'timeStops',
      'killsMidPass',
      'clockChanges',
      'failedCalls',
      'lapses',
      'refills',
    ]) {
      expect([event, totals[event] > 0]).toEqual([event, true]);
    }
  },
);
