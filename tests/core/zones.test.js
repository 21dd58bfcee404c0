import * as fc from 'fast-check';

import { planAlerts } from '../../src/core/alertPlan';
import { nextClose } from '../../src/core/candles';
import { formatClock } from '../../src/core/format';
import { resolveZone, wallDay, ZONES } from '../../src/core/zones';
import { i18n, t } from '../../src/i18n';
import { dayLabel, momentLabel, repeatMark, zoneLabel } from '../../src/i18n/dates';
import { PERIODS, rows } from '../support/oracle';
import { utc } from '../support/time';

const label = (ms, zone, at) => momentLabel(t, ms, zone, wallDay(utc(at), zone));

test.each([
  ['4H', '02:30', 'Europe/Istanbul', '04:00', '07:00'],
  ['1H', '10:10', 'Asia/Kolkata', '11:00', '16:30'],
  ['1D', '2027-07-01 12:00', 'Europe/London', '2027-07-02 00:00', 'Fri 01:00'],
  ['1D', '12:00', 'UTC', '2027-01-07 00:00', 'Thu 00:00'],
  ['1D', '16:00', 'Asia/Seoul', '2027-01-07 00:00', '09:00'],
  ['4H', '2027-03-14 05:30', 'America/New_York', '2027-03-14 08:00', '04:00'],
])('%s at %s UTC in %s closes at %s UTC, shown as %s', (id, at, zone, closes, shown) => {
  const closeAt = nextClose(utc(at), PERIODS[id]);
  expect(closeAt).toBe(utc(closes));
  expect(label(closeAt, zone, at)).toBe(shown);
});

test('the hour that New York repeats has two alerts, both shown as 01:00', () => {
  const at = '2027-11-07 04:30';
  const alerts = planAlerts(rows({ '1H': {} }), { alertsOn: true, shortMode: false }, utc(at));
  const [first, second] = alerts.map((alert) => alert.fireAt);
  expect([first, second]).toEqual([utc('2027-11-07 05:00'), utc('2027-11-07 06:00')]);
  expect([first, second].map((ms) => label(ms, 'America/New_York', at))).toEqual([
    '01:00',
    '01:00',
  ]);
});

test('the seven choices print one instant in their own zones', () => {
  const times = ZONES.map((zone) =>
    formatClock(utc('15:04:05'), resolveZone(zone, 'Asia/Kathmandu')),
  );
  expect(times).toEqual([
    '20:49:05',
    '15:04:05',
    '00:04:05',
    '00:04:05',
    '23:04:05',
    '15:04:05',
    '10:04:05',
  ]);
  expect(formatClock(utc('15:04:05'), 'Asia/Kathmandu', 'mmss')).toBe('49:05');
});

test('the clock agrees with Intl in odd zones, on both sides of every quarter hour', () => {
  const zones = [
    'America/New_York',
    'Europe/London',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
    'America/St_Johns',
  ];
  const changes = [
    '2027-03-14',
    '2027-03-28',
    '2027-04-03',
    '2027-09-25',
    '2027-10-02',
    '2027-10-31',
    '2027-11-07',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.constantFrom(...changes),
      fc.nat(96),
      fc.constantFrom(-1, 0),
      (timeZone, day, quarter, nudge) => {
        const ms = utc(`${day} 00:00`) + quarter * 900_000 + nudge;
        expect(formatClock(ms, timeZone)).toBe(
          new Date(ms).toLocaleTimeString('en-GB', { timeZone }),
        );
      },
    ),
    { seed: 2, numRuns: 3000 },
  );
});

test('a far instant gets its date, and an alert point its seconds', () => {
  expect(label(utc('2027-01-12 09:00'), 'UTC', '12:00')).toBe('Tue 09:00');
  expect(label(utc('2027-01-13 09:00'), 'UTC', '12:00')).toBe('Wed 13 Jan, 09:00');
  expect(label(utc('12:59:50'), 'UTC', '12:00')).toBe('12:59:50');
  expect(label(utc('12:00:30'), 'UTC', '12:00')).toBe('12:00:30');
  expect(dayLabel(t, utc('15:00'), 'Asia/Tokyo')).toBe('Thu 7 Jan');
});

test('a device zone goes by its offset, and an unknown one is shown and named as UTC', () => {
  const named = (deviceZone) => zoneLabel(t, resolveZone('device', deviceZone), utc('12:00'));
  expect(['America/Argentina/Buenos_Aires', 'Asia/Seoul', 'Mars/Olympus', null].map(named)).toEqual(
    ['Device · UTC−3', 'Seoul', 'UTC', 'UTC'],
  );
});

test('a listed zone is named in the user’s language', () => {
  expect(zoneLabel(i18n.getFixedT('ko'), 'America/New_York')).toBe('뉴욕');
});

test('a device zone that is not on the list is named in the user’s language, with its real offset', () => {
  const named = (zone) => zoneLabel(i18n.getFixedT('ja'), zone, utc('12:00'));
  expect(['Asia/Calcutta', 'Etc/GMT-9'].map(named)).toEqual(['端末 · UTC+5:30', '端末 · UTC+9']);
});

test.each([
  ['America/New_York', '2027-11-07', ['05:00', '05:59', '07:00'], ['06:00', '06:59']],
  ['America/New_York', '2027-03-14', ['06:00', '07:00', '07:30'], []],
  ['Australia/Lord_Howe', '2027-04-03', ['14:59', '15:30'], ['15:00', '15:29']],
])(
  'in %s on %s only the second pass through a repeated hour is marked',
  (zone, day, plain, repeated) => {
    const marked = [...plain, ...repeated].filter((time) =>
      repeatMark(t, utc(`${day} ${time}`), zone),
    );
    expect(marked).toEqual(repeated);
  },
);
