import { openPhone } from '../support/phone';
import { MINUTE, SECOND, utc } from '../support/time';

const stateOf = (phone) => phone.app.timeStop.timer.get().state;

describe.each(['ios', 'android'])('on %s', (os) => {
  async function started(seconds, lagMs = 0) {
    const phone = await openPhone({ os, at: '12:00:00.400' });
    phone.system.deliveryLagMs = lagMs;
    phone.app.timeStop.start(seconds);
    await phone.clock.settle();
    phone.system.writes.length = 0;
    return phone;
  }

  test('the bell, short mode and a rebuild never touch its alert', async () => {
    const phone = await started(300);
    for (const patch of [
      { shortMode: true },
      { alertsOn: false },
      { alertsOn: true },
      { alertsOn: false },
    ]) {
      phone.app.editSettings(patch);
      await phone.clock.advance(SECOND);
    }
    await phone.clock.advance(10 * MINUTE);
    expect(phone.system.writes.filter((write) => write.id === 'time-stop')).toEqual([]);
    expect(phone.heard()).toEqual(['12:05:00 Time Stop: exit']);
    expect(stateOf(phone)).toBe('done');
  });

  test('+1 min replaces the alert in one call, even in its last second', async () => {
    const phone = await started(30);
    await phone.clock.advanceTo(utc('12:00:29.500'));
    phone.app.timeStop.addMinute();
    await phone.clock.advance(5 * MINUTE);
    expect(phone.system.writes).toEqual([{ call: 'schedule', id: 'time-stop' }]);
    expect(phone.heard()).toEqual(['12:01:30 Time Stop: exit']);
  });

  test('Cancel takes the alert back', async () => {
    const phone = await started(30);
    phone.app.timeStop.cancel();
    await phone.clock.advance(MINUTE);
    expect(phone.heard()).toEqual([]);
    expect(stateOf(phone)).toBe('cancelled');
  });

  test('finishing on screen does not cancel an alert that is delivered a second later', async () => {
    const phone = await started(30, 1000);
    await phone.clock.advance(MINUTE);
    expect(phone.heard()).toEqual(['12:00:31 Time Stop: exit']);
  });

  test('a finish missed while closed gives Exit until dismissed, and no second notification', async () => {
    const phone = await started(30);
    await phone.clock.advanceTo(utc('12:00:29'));
    phone.kill();
    await phone.clock.advance(MINUTE);
    await phone.launch();
    expect(stateOf(phone)).toBe('done');
    await phone.launch();
    expect(stateOf(phone)).toBe('done');
    phone.app.timeStop.dismissExit();
    await phone.clock.advance(MINUTE);
    await phone.launch();
    expect(stateOf(phone)).toBe('idle');
    expect(phone.heard()).toEqual(['12:00:30 Time Stop: exit']);
  });

  test('a finished timer does not ring again when the clock is set back', async () => {
    const phone = await started(30);
    await phone.clock.advance(2 * MINUTE);
    phone.setClock(-5 * MINUTE);
    await phone.clock.advanceTo(utc('12:01:00'));
    expect(phone.heard().filter((line) => line.includes('Time Stop'))).toHaveLength(1);
  });
});
