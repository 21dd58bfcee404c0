import { openPhone } from '../support/phone';
import { HOUR, MINUTE, utc } from '../support/time';

const ranOut = (phone) => phone.app.alerts.ranOut.get();

async function closedFor(ms, os = 'android') {
  const phone = await openPhone({ os, rows: { '1m': {} } });
  phone.kill();
  await phone.clock.advance(ms);
  return phone;
}

test('a return to an empty window is told once when the alerts ran out', async () => {
  const phone = await closedFor(2 * HOUR);
  await phone.launch();
  expect(ranOut(phone)).toBe(utc('13:00'));
  await phone.launch();
  expect(ranOut(phone)).toBeNull();
});

test('a background top-up that came too late leaves word for the next visit', async () => {
  const phone = await closedFor(2 * HOUR);
  await phone.launch({ foreground: false });
  await phone.app.refill();
  await phone.launch();
  expect(ranOut(phone)).toBe(utc('13:00'));
});

test.each([
  [30 * MINUTE, 'android'],
  [HOUR, 'android'],
  [5 * HOUR, 'ios'],
])('nothing is said after %i ms on %s, as no alert was missed', async (ms, os) => {
  const phone = await closedFor(ms, os);
  await phone.launch();
  expect(ranOut(phone)).toBeNull();
});
