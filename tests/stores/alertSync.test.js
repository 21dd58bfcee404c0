import { planWindow } from '../../src/core/alertPlan';
import { NO_REPEATS, openPhone as openAnyPhone } from '../support/phone';
import { hms, HOUR, MINUTE, SECOND, utc } from '../support/time';

// The rolling window, on both phones. repeats.test.js has the iPhone's other way.
const openPhone = (options) =>
  openAnyPhone({ ...options, settings: { ...NO_REPEATS, ...options?.settings } });

const LAST = 'This is the last alert set. Open the app to keep them going.';
const times = (phone) => phone.pendingCandles().map((entry) => entry.fireAt);
const confirmed = ({ app, clock }) =>
  planWindow(app.alerts.rules.get(), clock.now())
    .map((alert) => alert.fireAt)
    .filter((fireAt) => fireAt <= app.alerts.sync.report.get().confirmedUntil.candles);
const report = (phone) => phone.app.alerts.sync.report.get();
const setRow = (phone, id, patch) => phone.app.edit({ kind: 'timeframe', id, patch });

describe.each(['ios', 'android'])('on %s', (os) => {
  const open = (options) => openPhone({ os, ...options });

  test('with the app closed the window rings to its end, and the last alert says so', async () => {
    const phone = await open({ rows: { '1m': {} }, at: '12:00:30' });
    expect(confirmed(phone).at(-1)).toBe(utc('13:00'));
    phone.kill();
    await phone.clock.advance(2 * HOUR);
    expect(phone.heard()).toHaveLength(60);
    expect(phone.heard().at(-1)).toBe('13:00:00 1m candle closed');
    expect(phone.system.rings.map((ring) => ring.body)).toEqual([...Array(59), LAST]);
  });

  test('a foreground with nothing changed, or a new colour or zone, writes nothing', async () => {
    const phone = await open();
    await phone.leave();
    await phone.clock.advance(5 * MINUTE);
    await phone.return();
    phone.app.editSettings({ zone: 'tokyo', darkBg: false });
    setRow(phone, '4H', { offsetSec: 10 });
    expect(report(phone).phase).toBe('settled');
    await phone.clock.advance(MINUTE);
    expect(phone.system.writes).toEqual([]);
  });

  test('the top-up after one alert takes two writes and moves the last-alert note', async () => {
    const phone = await open({ rows: { '1m': { offsetSec: 10 } } });
    await phone.clock.advanceTo(utc('12:00:50'));
    expect(phone.heard()).toEqual(['12:00:50 1m closes in 10 s']);
    expect(phone.system.writes).toHaveLength(2);
    expect(phone.pendingCandles().map((entry) => entry.content.body)).toEqual([...Array(59), LAST]);
  });

  test('an edit confirms nothing until its alerts are set, and swaps each old alert for its new one', async () => {
    const phone = await open();
    setRow(phone, '1H', { offsetSec: 5 });
    expect(confirmed(phone)).toEqual([]);
    await phone.clock.settle();
    // 60 swaps of one call each, and 12 moves of the last-alert note.
    expect(phone.system.writes.map(({ call }) => call)).toEqual(Array(72).fill('schedule'));
    expect(times(phone).slice(0, 2).map(hms)).toEqual(['12:59:55', '13:59:55']);
    expect(confirmed(phone)).toEqual(times(phone));
  });

  test('five quick edits on a slow system end in the last plan, with Time Stop intact', async () => {
    const phone = await open({ rows: { '1H': {}, '4H': {} } });
    phone.app.timeStop.start(3600);
    await phone.clock.settle();
    phone.system.callMs = 200;
    phone.system.writes.length = 0;
    for (const offsetSec of [5, 10, 15, 20, 30]) {
      setRow(phone, '1H', { offsetSec });
      await phone.clock.advance(250);
    }
    await phone.clock.advance(2 * MINUTE);
    expect(times(phone).slice(0, 5).map(hms)).toEqual([
      '12:59:30',
      '13:59:30',
      '14:59:30',
      '15:59:30',
      '16:00:00',
    ]);
    expect(confirmed(phone)).toEqual(times(phone));
    expect(phone.system.pending.has('time-stop')).toBe(true);
    expect(phone.system.writes.filter((write) => write.id === 'time-stop')).toEqual([]);
    expect(phone.system.peakPending).toBe(61);
  });

  test.each(['return', 'launch'])(
    'an alert that the system delivers 1 s late survives a %s 300 ms after it',
    async (arrive) => {
      const phone = await open({ rows: { '4H': {} } });
      phone.system.deliveryLagMs = 1000;
      await phone.choose({ '15m': {} });
      await phone.leave();
      await phone.clock.advanceTo(utc('12:15:00.300'));
      await phone[arrive]();
      expect(confirmed(phone)).toHaveLength(59);
      expect(phone.pendingCandles().map((entry) => entry.content.body)).toEqual([
        ...Array(59),
        LAST,
      ]);
      await phone.clock.advance(MINUTE);
      expect(phone.heard()).toEqual(['12:15:01 15m candle closed']);
      expect(phone.system.peakCandles).toBe(60);
      expect(confirmed(phone)).toHaveLength(60);
    },
  );

  test('an alert whose time passes while it is being set does not stop the later ones', async () => {
    const phone = await open({
      at: '12:00:59.500',
      settings: { alertsOn: false },
      rows: { '1m': {} },
    });
    phone.system.callMs = 150;
    phone.app.editSettings({ alertsOn: true });
    await phone.clock.advance(30 * SECOND);
    // Android is not asked to take an alert so near.
    expect(phone.system.writes[0].id).toContain(`${utc(os === 'ios' ? '12:01' : '12:02')}`);
    expect(confirmed(phone)).toHaveLength(60);
    expect(confirmed(phone)[0]).toBe(utc('12:02'));
    expect(report(phone).phase).toBe('settled');
  });

  test('a call that keeps failing shortens what is confirmed, is reported and is tried again', async () => {
    const phone = await open({ settings: { alertsOn: false } });
    phone.system.failWhen = (call, id) => call === 'schedule' && id.endsWith(`${utc('15:00')}`);
    phone.app.editSettings({ alertsOn: true });
    await phone.clock.settle();
    expect(times(phone)).toHaveLength(59);
    expect(confirmed(phone).map(hms)).toEqual(['13:00:00', '14:00:00']);
    expect(report(phone)).toMatchObject({ phase: 'failed', cause: 'schedule failed' });
    expect(phone.system.writes.filter(({ id }) => id.endsWith(`${utc('15:00')}`))).toHaveLength(3);
    expect(phone.pendingCandles()[1].content.body).toBe(LAST);

    phone.system.failWhen = () => false;
    await phone.clock.advance(4 * SECOND);
    expect(report(phone).phase).toBe('failed');
    await phone.clock.advance(SECOND);
    expect(confirmed(phone)).toHaveLength(60);
    expect(report(phone)).toEqual({ phase: 'settled', confirmedUntil: expect.anything() });
  });

  test('alerts that cannot be cancelled keep their places, so the window never overflows', async () => {
    const phone = await open();
    phone.system.failWhen = (call) => call === 'cancel';
    phone.app.editSettings({ alertsOn: false });
    await phone.clock.advance(SECOND);
    expect(report(phone)).toMatchObject({ phase: 'failed', cause: 'cancel failed' });
    setRow(phone, '1H', { offsetSec: 5 });
    phone.app.editSettings({ alertsOn: true });
    await phone.clock.advance(SECOND);
    expect([phone.system.peakCandles, confirmed(phone).length]).toEqual([60, 60]);
  });

  test('two requests with one trigger are brought back to one', async () => {
    const phone = await open({ rows: { '4H': {} } });
    const [first, second] = phone.pendingCandles();
    Object.assign(second, { content: first.content });
    await phone.return();
    const planned = phone.pendingCandles().map((entry) => entry.content.data.fireAt);
    expect([new Set(planned).size, report(phone).phase]).toEqual([60, 'settled']);
  });

  test('a list that cannot be read leaves the alerts, and what is confirmed, as they were', async () => {
    const phone = await open();
    phone.system.failWhen = (call) => call === 'list';
    await phone.return();
    expect(report(phone)).toMatchObject({ phase: 'failed', cause: 'list failed' });
    expect(confirmed(phone)).toHaveLength(60);
    expect(phone.system.writes).toEqual([]);
  });

  test('a change made while the list is being read gets a reading of its own', async () => {
    const phone = await open();
    phone.system.callMs = 100;
    void phone.app.alerts.sync.run();
    await phone.clock.advance(150);
    phone.system.permission = 'denied';
    void phone.app.alerts.sync.run();
    await phone.clock.advance(600);
    expect(phone.app.alerts.permission.get()).toBe('denied');
  });

  test('a cold start revives the alerts that a force-stop killed', async () => {
    const phone = await open();
    phone.app.timeStop.start(300);
    await phone.clock.settle();
    phone.kill();
    phone.system.forceStop();
    phone.system.writes.length = 0;
    await phone.launch();
    // An iPhone's calendar requests survive anything; only its Time Stop is in doubt.
    expect(phone.system.writes).toHaveLength(os === 'ios' ? 1 : 61);
    phone.kill();
    await phone.clock.advance(HOUR);
    expect(phone.heard()).toEqual(['12:05:30 Time Stop: exit', '13:00:00 1H candle closed']);
  });

  test.each([
    [HOUR, '13:15:00'],
    [-HOUR, '11:15:00'],
  ])(
    'with the clock moved by %i ms while open, the next close by the new clock rings, alone',
    async (byMs, close) => {
      const phone = await open({ rows: { '15m': {} }, at: '12:07:00' });
      phone.setClock(byMs);
      await phone.clock.advance(SECOND);
      expect(hms(confirmed(phone)[0])).toBe(close);
      await phone.leave();
      await phone.clock.advance(20 * MINUTE);
      expect(phone.heard()).toEqual([`${close} 15m candle closed`]);
    },
  );

  test('a clock moved while away is put right on return', async () => {
    const phone = await open({ at: '12:10:00' });
    await phone.leave();
    phone.setClock(7 * MINUTE);
    await phone.return();
    phone.kill();
    await phone.clock.advance(HOUR);
    expect(phone.heard()).toEqual(['13:00:00 1H candle closed']);
  });

  test.each([
    ['edits', (phone) => [false, true].forEach((alertsOn) => phone.app.editSettings({ alertsOn }))],
    ['leaves', (phone) => phone.leave()],
  ])('a clock change is put right when the user %s before the next tick', async (_, act) => {
    const phone = await open({ at: '12:10:00.100' });
    phone.setClock(20 * SECOND);
    await act(phone);
    await phone.clock.settle();
    phone.kill();
    await phone.clock.advance(HOUR);
    expect(phone.heard()).toEqual(['13:00:00 1H candle closed']);
  });

  test('with the clock set back 2 s just before a close, it rings on time and not early', async () => {
    const phone = await open({ at: '12:59:00' });
    await phone.clock.advanceTo(utc('12:59:59.500'));
    phone.setClock(-2 * SECOND);
    await phone.clock.advance(10 * SECOND);
    expect(phone.heard()).toEqual(['13:00:00 1H candle closed']);
  });

  test('alerts written across a clock change ring on time', async () => {
    const phone = await open({ settings: { alertsOn: false }, at: '12:10:00' });
    phone.system.callMs = 10;
    phone.app.editSettings({ alertsOn: true });
    await phone.clock.advance(100);
    phone.process.suspend();
    await phone.clock.advance(SECOND);
    phone.setClock(7 * MINUTE);
    await phone.return();
    await phone.clock.advance(5 * SECOND);
    phone.kill();
    await phone.clock.advance(HOUR);
    expect(phone.heard()).toEqual(['13:00:00 1H candle closed']);
  });

  test('small corrections of the clock add up to a change', async () => {
    const phone = await open();
    phone.app.timeStop.start(300);
    await phone.clock.settle();
    phone.system.writes.length = 0;
    const written = [];
    for (let corrections = 0; corrections < 2; corrections++) {
      phone.setClock(300);
      await phone.clock.advance(2 * SECOND);
      written.push(phone.system.writes.length);
    }
    expect(written).toEqual([0, os === 'ios' ? 1 : 0]);
  });

  test('a clock stepped back just after a close does not ring it twice, but an hour back does', async () => {
    const phone = await open({ at: '12:58:00' });
    await phone.clock.advanceTo(utc('13:00:00.500'));
    phone.setClock(-4 * SECOND);
    await phone.clock.advance(10 * SECOND);
    expect(phone.heard()).toHaveLength(1);
    phone.setClock(-5 * MINUTE);
    await phone.clock.advance(10 * MINUTE);
    expect(phone.heard()).toEqual(['13:00:00 1H candle closed', '13:00:00 1H candle closed']);
  });

  test('a new device zone is shown within a minute and moves no alert', async () => {
    const phone = await open({ zone: 'Europe/London' });
    phone.zone = 'America/New_York';
    await phone.clock.advance(MINUTE);
    expect(phone.app.preferences.timeZone.get()).toBe('America/New_York');
    expect(phone.system.writes).toEqual([]);
  });

  test('a new device language rewrites the pending titles', async () => {
    const phone = await open();
    await phone.leave();
    phone.languages = ['fr', 'ko'];
    await phone.return();
    expect(new Set(phone.pendingCandles().map((entry) => entry.content.title))).toEqual(
      new Set(['1H 캔들 마감']),
    );
  });

  test('permission changed in system settings is read on return, and the bell keeps its value', async () => {
    const phone = await open();
    for (const [permission, pending] of [
      ['denied', 60],
      ['granted', 60],
    ]) {
      await phone.leave();
      phone.system.permission = permission;
      await phone.return();
      expect(phone.app.alerts.permission.get()).toBe(permission);
      expect(times(phone)).toHaveLength(pending);
      expect(phone.app.preferences.settings.get().alertsOn).toBe(true);
    }
  });

  test('the background task tops the window up, whether the app is asleep or closed', async () => {
    const phone = await open({ rows: { '1m': {} } });
    await phone.leave();
    await phone.clock.advanceTo(utc('12:40:30'));
    expect(await phone.app.refill()).toBe(true);
    expect(times(phone).at(-1)).toBe(utc('13:40'));

    phone.kill();
    await phone.clock.advanceTo(utc('13:20:30'));
    await phone.launch({ foreground: false });
    expect(await phone.app.refill()).toBe(true);
    expect(times(phone).at(-1)).toBe(utc('14:20'));
    expect(new Set(phone.heard()).size).toBe(80);

    phone.system.failWhen = () => true;
    expect(await phone.app.refill()).toBe(false);
  });

  test('the test alert rings with time to spare and is no part of the window', async () => {
    const seconds = os === 'ios' ? 5 : 8;
    const phone = await open({ rows: { '1H': { sound: 'wood' } } });
    await phone.app.alerts.sendTest();
    expect(phone.app.toasts.current.get().text).toBe(`A test alert will ring in ${seconds} s.`);
    phone.app.editSettings({ alertsOn: false });
    await phone.clock.advance(10 * SECOND);
    expect(phone.heard()).toEqual([`12:00:${30 + seconds} Test alert`]);
    expect(phone.system.rings[0].sound).toBe('wood.wav');
  });
});

test('an alert that leaves the list with no signal is replaced within seconds', async () => {
  const phone = await openPhone({ os: 'android', rows: { '1m': {} } });
  phone.system.forceStop();
  await phone.clock.advanceTo(utc('12:01:12'));
  expect(times(phone)[0]).toBe(utc('12:02'));
  expect(times(phone)).toHaveLength(60);
});

test('requests that iOS silently drops are not confirmed', async () => {
  const phone = await openPhone({ settings: { alertsOn: false } });
  for (let n = 0; n < 10; n++)
    phone.system.pending.set(`other-${n}`, { identifier: `other-${n}`, content: {} });
  phone.app.editSettings({ alertsOn: true });
  await phone.clock.settle();
  expect(times(phone)).toHaveLength(54);
  expect(confirmed(phone)).toEqual(times(phone).slice(0, 50));
  expect(report(phone).phase).toBe('failed');
});

test('on Android delivered candle alerts never pile up to the point of hiding new ones', async () => {
  const phone = await openPhone({ os: 'android', rows: { '1m': {} } });
  phone.system.capDelivered = true;
  phone.app.timeStop.start(10);
  await phone.clock.advance(30 * MINUTE);
  expect(phone.heard()).toHaveLength(31);
  await phone.leave();
  await phone.clock.advance(5 * MINUTE);
  await phone.app.refill();
  expect([...phone.system.delivered.values()].map((entry) => hms(entry.fireAt))).toEqual([
    '12:00:40',
    '12:35:00',
  ]);
  await phone.return();
  expect([...phone.system.delivered.keys()]).toEqual(['time-stop']);
});

test('an edit costs one reading before and one after, and an idle app reads nothing', async () => {
  const phone = await openPhone({ rows: { '1m': {} } });
  let readings = 0;
  phone.system.failWhen = (call) => call === 'list' && !++readings;
  await phone.clock.advanceTo(utc('12:00:59.999'));
  expect(readings).toBe(0);
  setRow(phone, '1m', { offsetSec: 5 });
  await phone.clock.settle();
  expect(readings).toBe(2);
});

test('the bell and Cancel each silence an alert that is due but not yet delivered', async () => {
  const phone = await openPhone({ rows: { '4H': {} } });
  phone.system.deliveryLagMs = 1000;
  await phone.choose({ '1m': {} });
  phone.app.timeStop.start(30);
  await phone.clock.advanceTo(utc('12:01:00.300'));
  phone.app.editSettings({ alertsOn: false });
  phone.app.timeStop.cancel();
  await phone.clock.advance(5 * SECOND);
  expect([phone.heard(), report(phone).phase]).toEqual([[], 'settled']);
});

test('a Time Stop that ends on a close is not listed as a candle alert', async () => {
  const phone = await openPhone({ rows: { '1m': {} } });
  phone.app.timeStop.start(30);
  await phone.clock.settle();
  expect(confirmed(phone)).toEqual(times(phone));
});

test('a test alert without permission says why it was not set', async () => {
  const phone = await openPhone();
  phone.system.permission = 'denied';
  await phone.app.alerts.sendTest();
  expect(phone.app.toasts.current.get()).toEqual({
    tone: 'bad',
    text: 'The test alert could not be set.',
    cause: 'Notifications are not allowed.',
  });
});

test('a pass that breaks is reported and does not block the next', async () => {
  const phone = await openPhone();
  const broken = jest.spyOn(phone.app.timeStop.timer, 'get').mockImplementationOnce(() => {
    throw new Error('broken pass');
  });
  await phone.app.alerts.sync.run();
  expect(report(phone)).toMatchObject({ phase: 'failed', cause: 'broken pass' });
  broken.mockRestore();
  await phone.clock.advance(5 * SECOND);
  expect(confirmed(phone)).toHaveLength(60);
});

test('the zone is read twice a minute, not on every tick', async () => {
  const phone = await openPhone();
  let readings = 0;
  Object.defineProperty(phone, 'zone', { get: () => ++readings && 'UTC' });
  await phone.clock.advance(2 * MINUTE);
  expect(readings).toBe(4);
});

test('a burst of deliveries does not flood the system with calls', async () => {
  const phone = await openPhone({ os: 'android', rows: { '1m': {} } });
  let readings = 0;
  phone.system.callMs = 10;
  phone.system.afterCall = (call) => call === 'presented' && readings++;
  phone.setClock(HOUR);
  await phone.clock.advance(10 * SECOND);
  expect(readings).toBe(2);
  expect(confirmed(phone)).toHaveLength(60);
});
