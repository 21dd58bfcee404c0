import { createLocalScheduler } from '../../src/services/scheduler/local';
import { createPhoneScheduler } from '../../src/services/scheduler/phone';
import { createSystemScheduler as createBrowserScheduler } from '../../src/services/scheduler/index.web';
import { createFakeClock } from '../support/fakeClock';
import { createFakeNotifications } from '../support/fakeNotifications';
import { createProcess } from '../support/fakeProcess';
import { hms, MINUTE, utc } from '../support/time';

const phone = (os) => (clock) => {
  const system = createFakeNotifications(os, clock);
  Object.assign(system, { permission: 'undetermined', isForeground: () => true });
  return {
    scheduler: createPhoneScheduler(system.connect(createProcess(clock)), os),
    rung: () => system.rings.map(({ title, sound }) => `${title} ${sound.replace('.wav', '')}`),
    refuse: () => (system.permission = 'denied'),
  };
};

function browser(clock) {
  const [titles, sounds] = [[], []];
  function Notification(title) {
    titles.push(title);
  }
  Notification.permission = 'default';
  Notification.requestPermission = async () => {
    if (Notification.permission === 'default') Notification.permission = 'granted';
  };
  const sessionStorage = { getItem: () => null, removeItem() {} };
  Object.assign(global, {
    Notification,
    isSecureContext: true,
    sessionStorage,
    addEventListener() {},
  });
  const status = {};
  Object.defineProperty(global, 'navigator', {
    configurable: true,
    value: { permissions: { query: async () => status } },
  });
  const scheduler = createBrowserScheduler(clock);
  const notify = (due, silent) => sounds.push(due.sound) && scheduler.notify(due, silent);
  return {
    scheduler: { ...scheduler, notify },
    rung: () => titles.map((title, index) => `${title} ${sounds[index]}`),
    refuse() {
      Notification.permission = 'denied';
      status.onchange?.();
    },
  };
}

function local(clock) {
  const scheduler = createLocalScheduler(clock);
  return {
    scheduler,
    rung: () => scheduler.fired.map(({ title, sound }) => `${title} ${sound}`),
    refuse: () => scheduler.setPermission('denied'),
  };
}

const alert = (id, at, change) => ({
  notificationId: id,
  fireAt: utc(at),
  title: id,
  sound: 'bell',
  ...change,
});

describe.each([
  ['iOS', phone('ios')],
  ['Android', phone('android')],
  ['browser', browser],
  ['local', local],
])('the %s scheduler', (_, create) => {
  let clock, scheduler, rung, refuse, hooks;

  beforeEach(() => {
    clock = createFakeClock(utc('12:00:00.250'));
    ({ scheduler, rung, refuse } = create(clock));
    const onDue = jest.fn(async (due) => (await scheduler.notify?.(due, true), true));
    hooks = { onDue, onChange: jest.fn(), onError: jest.fn() };
    scheduler.attach(hooks);
  });

  test('answers denied until permission is given', async () => {
    expect(await scheduler.permissionStatus()).toBe('undetermined');
    expect(await scheduler.schedule(alert('a', '12:01'))).toBe('denied');
    expect(await scheduler.listPending()).toEqual([]);
    expect(await scheduler.requestPermission()).toBe('granted');
    expect(await scheduler.schedule(alert('a', '12:01'))).toBe('scheduled');
  });

  test('stays denied once refused', async () => {
    refuse();
    expect(await scheduler.requestPermission()).toBe('denied');
    expect(await scheduler.permissionStatus()).toBe('denied');
    expect(await scheduler.schedule(alert('a', '12:01'))).toBe('denied');
  });

  describe('with permission', () => {
    beforeEach(() => scheduler.requestPermission());

    test('lists a request as it was given', async () => {
      const request = alert('a', '12:01', { body: 'Body', sound: 'wood' });
      await scheduler.schedule(request);
      expect(await scheduler.listPending()).toEqual([request]);
    });

    test('rings once, on the instant, and then drops the request and says so', async () => {
      await scheduler.schedule(alert('a', '12:01'));
      await clock.advanceTo(utc('12:00:59.999'));
      expect(rung()).toEqual([]);
      await clock.advance(1);
      expect(rung()).toEqual(['a bell']);
      await clock.advance(MINUTE);
      expect(rung()).toHaveLength(1);
      expect(await scheduler.listPending()).toEqual([]);
      expect(hooks.onChange).toHaveBeenCalledTimes(1);
    });

    test('replaces a request that has the same id', async () => {
      await scheduler.schedule(alert('a', '12:01'));
      await scheduler.schedule(alert('a', '12:02', { sound: 'pulse' }));
      expect((await scheduler.listPending()).map((one) => hms(one.fireAt))).toEqual(['12:02:00']);
      await clock.advance(5 * MINUTE);
      expect(rung()).toEqual(['a pulse']);
    });

    test('cancels one, an unknown one, or all', async () => {
      for (const [id, at] of [
        ['a', '12:01'],
        ['b', '12:02'],
        ['c', '12:09'],
      ])
        await scheduler.schedule(alert(id, at));
      await scheduler.cancel('a');
      await scheduler.cancel('unknown');
      await clock.advance(5 * MINUTE);
      await scheduler.cancelAll();
      await clock.advance(5 * MINUTE);
      expect(rung()).toEqual(['b bell']);
    });

    test('never rings a time that has passed', async () => {
      await Promise.allSettled([scheduler.schedule(alert('a', '12:00:00'))]);
      await clock.advance(MINUTE);
      expect([rung(), await scheduler.listPending()]).toEqual([[], []]);
    });

    test('stays silent when the app says so, or permission has gone', async () => {
      hooks.onDue.mockResolvedValueOnce(false);
      await scheduler.schedule(alert('a', '12:01'));
      await scheduler.schedule(alert('b', '12:02'));
      await clock.advance(MINUTE);
      refuse();
      await clock.advance(MINUTE);
      expect(hooks.onDue).toHaveBeenCalledWith(alert('a', '12:01'));
      expect(rung()).toEqual([]);
    });
  });
});

test('a browser that cannot watch the permission reports it', async () => {
  const { scheduler } = browser(createFakeClock(0));
  navigator.permissions.query = () => Promise.reject('not supported');
  const cause = await new Promise((onError) => scheduler.attach({ onError }));
  expect(cause).toBe('not supported');
});
