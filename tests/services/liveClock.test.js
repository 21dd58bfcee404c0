import { createPhoneLiveClock } from '../../src/services/liveClock/phone';
import { openPhone } from '../support/phone';
import { HOUR, utc } from '../support/time';

/** expo-widgets' factory as its Swift source behaves. */
function fakeFactory() {
  const factory = {
    running: [],
    error: null,
    start(content, _url, staleDate) {
      if (factory.error) throw new Error(factory.error);
      const activity = {
        content,
        staleDate,
        getId: () => 'native-id',
        update: async (next, nextStale) =>
          void Object.assign(activity, { content: next, staleDate: nextStale }),
        end: async () => void factory.running.splice(factory.running.indexOf(activity), 1),
      };
      factory.running.push(activity);
      return activity;
    },
    getInstances: () => [...factory.running],
  };
  return factory;
}

async function open() {
  const factory = fakeFactory();
  const phone = await openPhone({ services: { liveClock: createPhoneLiveClock(factory) } });
  return { factory, phone, live: phone.app.live };
}

test('it follows the zone and the format, and is set right on each foreground', async () => {
  const { factory, phone, live } = await open();
  await live.press();
  expect(live.activity.get()).toEqual({
    activityId: 'native-id',
    startedAt: utc('12:00:30'),
    state: 'running',
  });
  expect(factory.running[0].staleDate).toBeUndefined();

  await phone.app.upgrade.buy('lifetime');
  phone.app.editSettings({ zone: 'seoul', format: 'mmss' });
  await phone.clock.settle();
  const [activity] = factory.running;
  expect(activity.content).toMatchObject({
    zoneLabel: 'Seoul',
    format: 'mmss',
    clockOrigin: utc('2027-01-05 15:00'),
  });
  expect(activity.staleDate).toEqual(new Date(utc('15:00')));

  await phone.leave();
  await phone.clock.advance(5 * HOUR);
  await phone.return();
  expect(activity.content).toMatchObject({
    clockOrigin: utc('15:00'),
    change: null,
    endsAt: utc('20:00:30'),
  });
  expect(activity.content.closes.map((close) => close.time)).toEqual(['05:00', '09:00', '09:00']);
});

test('a tap stops a running clock, and in its last hour starts a fresh one in its place', async () => {
  const { factory, phone, live } = await open();
  await Promise.all([live.press(), live.press()]);
  expect(factory.running).toHaveLength(1);
  await live.press();
  expect([factory.running.length, live.activity.get().state]).toEqual([0, 'off']);
  await live.press();
  await phone.leave();
  await phone.clock.advance(7.5 * HOUR);
  await phone.return();
  await live.press();
  expect([factory.running.length, live.activity.get().startedAt]).toEqual([1, utc('19:30:30')]);
});

test('one that was swiped away counts as expired', async () => {
  const { factory, phone, live } = await open();
  await live.press();
  factory.running.length = 0;
  await phone.return();
  expect(live.activity.get().state).toBe('expired');
});

test('a refusal shows as disabled and a second tap opens the settings; other failures are told', async () => {
  const { factory, phone, live } = await open();
  factory.error = 'Live Activities are not supported on this device';
  await live.press();
  expect([live.refused.get(), phone.settingsOpened]).toEqual([true, 0]);
  await live.press();
  expect(phone.settingsOpened).toBe(1);

  await phone.return();
  factory.error = 'Failed to start live activity: too many';
  await live.press();
  expect(live.refused.get()).toBe(false);
  expect(phone.app.toasts.current.get().cause).toBe(factory.error);
});

test('a refused restart in the last hour is forgotten on return', async () => {
  const { factory, phone, live } = await open();
  await live.press();
  await phone.leave();
  await phone.clock.advance(7.5 * HOUR);
  await phone.return();
  factory.error = 'Live Activities are not supported on this device';
  await live.press();
  expect(live.refused.get()).toBe(true);
  await phone.leave();
  factory.error = null;
  await phone.return();
  expect([live.refused.get(), live.activity.get().state]).toEqual([false, 'expired']);
});
