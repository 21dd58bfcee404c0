// A pass that the user cuts short by leaving. The auditor watches each case too.
import { createAuditor } from '../simulation/auditor';
import { openPhone } from '../support/phone';
import { DAY, hms, HOUR, SECOND, utc } from '../support/time';

/** `stay` keeps the app open and then ends it at once. `away` returns what rang, and the faults. */
async function watched(options) {
  const phone = await openPhone(options);
  const auditor = createAuditor(phone);
  await phone.clock.advance(10 * SECOND);
  const heard = [];
  phone.system.rings.push = (ring) =>
    heard.push(ring) && Array.prototype.push.call(phone.system.rings, ring);
  return {
    phone,
    auditor,
    async stay(ms) {
      await phone.clock.advance(ms);
      auditor.look();
      phone.kill();
      auditor.look();
    },
    async away(ms) {
      await phone.clock.advance(ms);
      auditor.collect();
      return { heard, faults: Object.values(auditor.faults).flat() };
    },
  };
}

describe.each(['ios', 'android'])('on %s', (os) => {
  test('a new alert point with 1 s to set it rings the nearest alerts', async () => {
    const { phone, stay, away } = await watched({ os });
    phone.system.callMs = 20;
    phone.app.edit({ kind: 'timeframe', id: '1H', patch: { offsetSec: 10 } });
    await stay(SECOND);
    const { heard, faults } = await away(DAY);
    expect(faults).toEqual([]);
    expect(heard.map((ring) => ring.at)).toEqual(
      Array.from({ length: 24 }, (_, hour) => utc('12:59:50') + hour * HOUR),
    );
  });

  test('a Time Stop overtakes the writes of a cold start', async () => {
    const { phone, stay, away } = await watched({ os });
    phone.system.callMs = 40;
    await phone.launch();
    await phone.clock.advance(SECOND);
    phone.app.timeStop.start(300);
    await stay(700);
    const { heard, faults } = await away(HOUR / 2);
    expect(faults).toEqual([]);
    expect(heard.map((ring) => `${hms(ring.at)} ${ring.title}`)).toEqual([
      '12:05:41 Time Stop: exit',
    ]);
  });

  test('with 1 s every 6 h, 15m never goes quiet without saying so', async () => {
    const { phone, stay, away } = await watched({ os, rows: { '15m': {} } });
    phone.system.callMs = 40;
    let result;
    for (let visits = 0; visits < 12; visits++) {
      await phone.launch();
      await stay(SECOND);
      result = await away(6 * HOUR - SECOND);
    }
    const { heard, faults } = result;
    expect(faults).toEqual([]);
    const beforeGaps = heard.filter((ring, place) => heard[place + 1]?.at - ring.at > HOUR / 4);
    expect(beforeGaps.filter((ring) => !ring.body)).toEqual([]);
    expect(heard.length).toBeGreaterThan(200);
  });

  test('alerts outlast a run of the app without permission', async () => {
    const { phone, auditor, stay, away } = await watched({ os });
    await stay(0);
    auditor.setPermission('denied');
    await phone.launch();
    await stay(5 * SECOND);
    auditor.setPermission('granted');
    const { heard, faults } = await away(DAY);
    expect([faults, heard.length]).toEqual([[], 24]);
  });
});

test.each([
  [
    'a new alert point',
    { '1H': {} },
    (app) => app.edit({ kind: 'timeframe', id: '1H', patch: { offsetSec: 5 } }),
  ],
  ['a shorter timeframe', { '1H': {} }, (app) => app.preferences.switchTo('5m')],
  ['a longer timeframe', { '5m': {} }, (app) => app.preferences.switchTo('4H')],
])('after every call of %s, some pending alert says that it is the last', async (_, rows, edit) => {
  const phone = await openPhone({ os: 'android', rows });
  const notes = [];
  phone.system.afterCall = () =>
    notes.push(phone.pendingCandles().filter((one) => one.content.body).length);
  edit(phone.app);
  await phone.clock.settle();
  expect(notes.length).toBeGreaterThan(60);
  expect([Math.min(...notes), notes.at(-1)]).toEqual([1, 1]);
});

test('a cold start adds the missing alerts before it writes the far ones again', async () => {
  const phone = await openPhone({ os: 'android' });
  phone.kill();
  await phone.clock.advance(2 * HOUR);
  await phone.launch();
  const hours = phone.system.writes.map(({ id }) => (id.split('-')[1] - utc('14:00')) / HOUR);
  expect(hours.slice(0, 7)).toEqual([1, 2, 3, 60, 59, 58, 4]);
});
