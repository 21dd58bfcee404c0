// An iPhone's repeating requests, and the change between them and the rolling window.
import { nextMatch } from '../support/fakeCalendar';
import { IDS, POINTS, rows, walkAlerts } from '../support/oracle';
import { createPhone, NO_REPEATS, openPhone } from '../support/phone';
import { DAY, HOUR, MINUTE, SECOND, utc } from '../support/time';

const ON = { alertsOn: true, shortMode: false };
const LONG = { '15m': {}, '1H': {}, '4H': {}, '1D': {} };
const titleOf = ({ timeframeId, offsetSec }) =>
  `${timeframeId} ${offsetSec ? `closes in ${offsetSec} s` : 'candle closed'}`;
const expected = (on, afterMs, untilMs) =>
  walkAlerts(rows(on), ON, afterMs, { untilMs }).map(
    (alert) => `${alert.fireAt} ${titleOf(alert)}`,
  );
const rung = (phone) => phone.system.rings.splice(0).map((ring) => `${ring.at} ${ring.title}`);
const kinds = (phone) => [
  ...new Set(phone.pendingCandles().map(({ trigger }) => `${trigger.type} ${!!trigger.repeats}`)),
];

/**
 * Alert points matter only by which timeframes share one. So this gives each way of turning some
 * of them on and grouping those, which stands for every set-up.
 */
function groupings(ids) {
  return ids
    .reduce(
      (setUps, id) =>
        setUps.flatMap((on) => {
          const used = new Set(Object.values(on).map((row) => row.offsetSec)).size;
          return [
            on,
            ...POINTS.slice(0, used + 1).map((offsetSec) => ({ ...on, [id]: { offsetSec } })),
          ];
        }),
      [{}],
    )
    .slice(1);
}

test('closed for 30 days, through travel and a clock change, every long set-up and single timeframe rings', async () => {
  const singles = IDS.map((id, place) => ({ [id]: { offsetSec: POINTS[(place + 1) % 6] } }));
  const setUps = [...groupings(IDS.slice(2)), ...singles];
  expect(setUps).toHaveLength(209);
  for (const on of setUps) {
    const phone = await openPhone({ rows: on, at: '12:00:10', zone: 'Europe/London' });
    phone.kill();
    for (const disturb of [
      () => {},
      () => (phone.zone = 'Asia/Kathmandu'),
      () => phone.setClock(-7 * MINUTE),
    ]) {
      disturb();
      const from = phone.clock.now();
      phone.clock.advanceAtOnce(10 * DAY);
      expect(rung(phone).join()).toBe(expected(on, from, phone.clock.now()).join());
    }
  }
});

test('the fake rings a trigger with a missing or mistyped zone by the device’s', () => {
  const next = (timezone) =>
    nextMatch({ timezone, hour: 0, minute: 0, second: 0 }, 'Asia/Kolkata', utc('12:00'));
  expect(['UTC', undefined, 'UTZ'].map(next)).toEqual([
    utc('2027-01-07 00:00'),
    utc('18:30'),
    utc('18:30'),
  ]);
});

test('with the app open a repeat rings every time, and nothing is written, after deep sleep too', async () => {
  const phone = await openPhone({ rows: { '1m': {} } });
  await phone.clock.advance(3 * MINUTE);
  await phone.leave();
  await phone.clock.advance(2 * MINUTE);
  phone.process.sleep(MINUTE);
  await phone.return();
  await phone.launch();
  expect(rung(phone)).toEqual(expected({ '1m': {} }, utc('12:00:30'), phone.clock.now()));
  expect([phone.system.writes, phone.played]).toEqual([[], []]);
  expect(phone.app.alerts.sync.report.get().confirmedUntil.candles).toBe(Infinity);
});

test('one-shots too keep their instants when the clock is corrected with the app closed', async () => {
  const phone = await openPhone({ settings: NO_REPEATS });
  expect(kinds(phone)).toEqual(['calendar false']);
  phone.kill();
  phone.setClock(20 * SECOND);
  await phone.clock.advance(HOUR);
  expect(phone.heard()).toEqual(['13:00:00 1H candle closed']);
});

/** The window as the first release left it: intervals, with only the time and sound as data. */
async function holdFirstReleaseWindow(phone) {
  const api = phone.system.connect({ alive: true, run: (job) => job() });
  await api.cancelAllScheduledNotificationsAsync();
  const window = walkAlerts(rows(LONG), ON, phone.clock.now(), { limit: 60 });
  for (const [place, alert] of window.entries()) {
    const { fireAt, sound } = alert;
    await api.scheduleNotificationAsync({
      identifier: `candle-${fireAt}`,
      content: {
        title: titleOf(alert),
        body: place === 59 ? 'Last' : undefined,
        data: { fireAt, sound },
      },
      trigger: { type: 'date', date: fireAt },
    });
  }
}

const CHANGES = [
  ['to one-shots', {}, (phone) => phone.app.editSettings(NO_REPEATS), 'calendar false'],
  [
    'to repeats',
    NO_REPEATS,
    (phone) => phone.app.editSettings({ alertHours: null }),
    'calendar true',
  ],
  [
    'from the first release',
    {},
    (phone) => phone.launch(),
    'calendar true',
    holdFirstReleaseWindow,
  ],
];

describe.each(CHANGES)('a change %s', (_, settings, change, kind, prepare) => {
  async function open(at) {
    const phone = await openPhone({ rows: LONG, settings, at: '12:14:00' });
    if (prepare) phone.kill();
    await prepare?.(phone);
    await phone.clock.advanceTo(at);
    return phone;
  }

  test.each([-20_000, -9000, -2500, -1000, -50, 0, 300, 1500])(
    'made %i ms from an alert, with slow calls, loses and doubles nothing',
    async (shiftMs) => {
      const phone = await openPhone({ rows: { '4H': {} }, at: '12:14:00' });
      phone.system.deliveryLagMs = 500;
      await phone.choose(LONG, settings);
      if (prepare) phone.kill();
      await prepare?.(phone);
      await phone.clock.advanceTo(utc('12:15') + shiftMs);
      phone.system.callMs = 150;
      await change(phone);
      await phone.clock.advance(MINUTE);
      phone.kill();
      await phone.clock.advance(12 * HOUR);
      const heard = phone.system.rings.map((ring) => `${ring.at - 500} ${ring.title}`);
      expect(heard).toEqual(expected(LONG, utc('12:14'), phone.clock.now()));
      expect([kinds(phone), phone.played]).toEqual([[kind], []]);
      expect(phone.system.peakCandles).toBeLessThanOrEqual(60);
    },
  );

  test('cut off after any write doubles nothing, and says so before the first gap', async () => {
    for (let calls = 1, isCut = true; isCut; calls++) {
      const phone = await open(utc('12:14:10'));
      let writes = 0;
      phone.system.afterCall = (call) =>
        ['schedule', 'cancel'].includes(call) && ++writes === calls && phone.kill();
      await change(phone);
      await phone.clock.settle();
      isCut = !phone.app;
      phone.kill();
      phone.clock.advanceAtOnce(DAY);
      const notedAt = phone.system.rings.find((ring) => ring.body)?.at ?? Infinity;
      const [heard, owed] = [rung(phone), expected(LONG, utc('12:14:10'), phone.clock.now())];
      expect(heard).toEqual(owed.filter((alert) => heard.includes(alert)));
      expect(owed.filter((alert) => !heard.includes(alert) && parseInt(alert) < notedAt)).toEqual(
        [],
      );
    }
  });
});

test('short mode turned on during a ring still takes the repeat away', async () => {
  const phone = await openPhone({ rows: { '1m': {} } });
  await phone.clock.advanceTo(utc('12:00:59'));
  phone.app.editSettings({ shortMode: true });
  await phone.leave();
  await phone.clock.advance(3 * MINUTE);
  expect(phone.heard()).toEqual(['12:01:00 1m candle closed']);
});

test('a new sound for a repeat waits out its ring, and is then written', async () => {
  const phone = await openPhone({ rows: { '1m': { sound: 'bell' } } });
  await phone.clock.advanceTo(utc('12:00:59'));
  phone.app.edit({ kind: 'timeframe', id: '1m', patch: { sound: 'wood' } });
  await phone.clock.advance(1.5 * MINUTE);
  expect(phone.system.rings.map((ring) => ring.sound)).toEqual(['bell.wav', 'wood.wav']);
});

test('Android never gets a repeat', async () => {
  const phone = createPhone({ os: 'android' });
  await phone.launch();
  expect(kinds(phone)).toEqual(['date false']);
});
