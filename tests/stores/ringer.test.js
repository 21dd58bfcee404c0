import { createRinger } from '../../src/stores/alerts/ringer';

const alert = { notificationId: 'a', fireAt: 1, title: 'A', sound: 'wood' };

async function ring({ source, sound = 'played', gate = true, notify }) {
  const speaker = { ring: jest.fn(async () => sound) };
  const errors = [];
  const toasts = { errorHandler: () => (cause) => errors.push(cause) };
  const ringer = createRinger({ scheduler: { notify }, speaker }, () => gate, toasts);
  const outcome = await ringer.ring(alert, source);
  return { outcome, sounds: speaker.ring.mock.calls.length, errors };
}

test.each([
  [{ source: 'scheduler' }, 'system', 0],
  [{ source: 'app' }, 'played', 1],
  [{ source: 'app', sound: 'silent' }, 'silent', 1],
  [{ source: 'scheduler', gate: false }, 'dropped', 0],
  [{ source: 'app', gate: false }, 'dropped', 0],
])('on a phone %j ends as %s', async (setUp, outcome, sounds) => {
  expect(await ring(setUp)).toEqual({ outcome, sounds, errors: [] });
});

test.each([
  ['scheduler', 'played', [true]],
  ['scheduler', 'silent', [false]],
  ['scheduler', 'elsewhere', []],
  ['app', 'played', []],
  ['app', 'silent', [false]],
])(
  'in a browser, from the %s and %s, it notifies with silent as %j',
  async (source, sound, silent) => {
    const notify = jest.fn(async () => {});
    expect((await ring({ source, sound, notify })).outcome).toBe(sound);
    expect(notify.mock.calls.map((call) => call[1])).toEqual(silent);
  },
);

test('a notification that fails is reported', async () => {
  const { errors } = await ring({ source: 'scheduler', notify: () => Promise.reject('no worker') });
  expect(errors).toEqual(['no worker']);
});
