const { test, expect } = require('./support/fixtures');

const WHITE = 'rgb(240, 243, 248)';
const YELLOW = 'rgb(255, 224, 77)';
const AMBER = 'rgb(255, 159, 28)';

test.describe('on a device in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('check 1: at 10:59:50 the 4H card shows 2:00:10 and a close at 13:00', async ({ open }) => {
    const app = await open('01:59:50');
    await app.press('tab-timeframes', 'enable-1H', 'enable-4H', 'tab-home');
    await expect(app.id('clock')).toHaveText('10:59:50');
    await expect(app.id('countdown-4H')).toHaveText('2:00:10');
    await expect(app.id('close-4H')).toHaveText('13:00');
  });
});

test.describe('on a device whose zone can change', () => {
  test.use({ timezoneId: '' });

  test('check 2: from London to New York, the alert still fires at :59:50 UTC', async ({
    open,
    context,
  }) => {
    const app = await open('2027-07-01T12:57:00');
    const devtools = await context.newCDPSession(app.page);
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
    await app.press('tab-timeframes', 'row-1H', 'offset-1H-10', 'tab-home');
    await app.runTo('2027-07-01T12:58:00');
    await expect(app.id('close-1H')).toHaveText('14:00');

    await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
    await app.runTo('2027-07-01T12:59:49');
    await expect(app.id('close-1H')).toHaveText('09:00');
    expect(await app.titles()).toEqual([]);
    await app.runTo('2027-07-01T12:59:50');
    await expect.poll(app.notified).toEqual(['12:59:50 1H closes in 10 s']);
  });
});

test('check 3: at 08:00 UTC one notification fires, labelled 4H, with the 4H sound', async ({
  open,
}) => {
  const app = await open('07:59:50');
  await app.press('tab-timeframes', 'enable-4H', 'buy-monthly', 'row-4H', 'sound-4H-wood');
  await expect.poll(app.played).toEqual(['wood']);
  await app.runTo('08:00:10');
  await expect.poll(app.titles).toEqual(['4H candle closed']);
  expect(await app.played()).toEqual(['wood', 'wood']);
});

test('check 4: a free user’s second timeframe opens Upgrade and stays off', async ({ open }) => {
  const app = await open('12:00:30');
  await app.press('tab-timeframes', 'enable-15m');
  await expect(app.id('upgrade-screen')).toContainText('demo store');
  await expect(app.id('enable-15m')).not.toBeChecked();
  await expect(app.id('switch-instead')).toHaveText('Switch to 15m instead');
  await app.press('switch-instead');
  await expect(app.id('enable-15m')).toBeChecked();
  await expect(app.id('enable-1H')).not.toBeChecked();
});

test('check 5: the bell keeps a timeframe’s settings and sets its alerts again', async ({
  open,
}) => {
  const app = await open('12:14:30');
  await app.goPro();
  await app.press(
    'tab-timeframes',
    'enable-15m',
    'row-15m',
    'offset-15m-20',
    'sound-15m-bell',
    'tab-home',
    'bell',
  );
  await expect(app.id('alerts-until')).toContainText('Alerts are off');
  await app.runTo('12:15:30');
  await app.press('bell', 'tab-timeframes');
  await expect(app.id('offset-15m-20')).toBeChecked();
  await expect(app.id('sound-15m-bell')).toBeChecked();
  await app.skipTo('12:29:35');
  await app.runTo('12:29:40');
  await expect.poll(app.notified).toEqual(['12:29:40 15m closes in 20 s']);
});

test('check 6: in short mode 1m rings in the app, and not at all in the background', async ({
  open,
}) => {
  const app = await open('12:00:50');
  await app.press('tab-timeframes', 'enable-1m', 'switch-instead', 'short-mode');
  await app.runTo('12:01:10');
  await expect.poll(app.played).toEqual(['tick']);
  await app.setHidden(true);
  await app.runTo('12:04:10');
  await app.setHidden(false);
  await app.press('tab-home');
  await expect(app.id('countdown-1m')).toHaveText('00:50');
  expect([await app.titles(), await app.played()]).toEqual([[], ['tick']]);
});

test('check 7: a 5 min Time Stop shows 12:05:00, survives a reload and notifies then', async ({
  open,
}) => {
  const app = await open('12:00:00');
  await app.press('tab-time-stop', 'preset-300');
  await expect(app.id('time-stop-deadline')).toHaveText('12:05:00');
  await app.page.reload();
  await expect(app.id('time-stop-card')).toContainText('Exit at 12:05:0005:00');
  await app.runTo('12:05:00');
  await expect.poll(app.notified).toEqual(['12:05:00 Time Stop: exit']);
  await app.press('time-stop-exit');
  await expect(app.id('time-stop-exit')).toBeHidden();
});

test('check 8: 5 s and 4 h 1 min are refused, each with its reason', async ({ open }) => {
  const app = await open('12:00:00');
  const type = (unit, digits) => app.id(`wheel-${unit}`).pressSequentially(digits);
  await app.press('tab-time-stop');
  await type('minutes', '0');
  await type('seconds', '5');
  await expect(app.id('time-stop-start')).toBeDisabled();
  await expect(app.page.getByRole('alert')).toHaveText('The shortest Time Stop is 10 s.');
  await type('hours', '4');
  await type('minutes', '1');
  await type('seconds', '00');
  await expect(app.id('time-stop-start')).toBeDisabled();
  await expect(app.page.getByRole('alert')).toHaveText('The longest Time Stop is 4 h.');
});

test('check 9: the 1m card turns yellow at 30 s and amber at 10 s', async ({ open }) => {
  const app = await open('12:00:28');
  await app.press('tab-timeframes', 'enable-1m', 'switch-instead', 'tab-home');
  const card = app.page.getByRole('timer', { name: /^1m candle/ });
  for (const [at, text, color] of [
    ['12:00:29', '00:31', WHITE],
    ['12:00:30', '00:30', YELLOW],
    ['12:00:49', '00:11', YELLOW],
    ['12:00:50', '00:10', AMBER],
    ['12:00:59.999', '00:01', AMBER],
    ['12:01:00', '01:00', WHITE],
  ]) {
    await app.runTo(at);
    await expect(app.id('countdown-1m')).toHaveText(text);
    await expect(app.id('countdown-1m')).toHaveCSS('color', color);
    await expect(card).toHaveCSS('border-top-color', color === WHITE ? 'rgb(30, 38, 50)' : color);
  }
});

test('check 10: restored lifetime Pro is still there after an offline relaunch', async ({
  open,
  context,
}) => {
  const app = await open('12:00:30');
  await app.goPro();
  await app.press('restore');
  await expect(app.id('toast')).toContainText('Pro is unlocked');
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await app.page.reload();
  await app.press('tab-settings', 'restore');
  await expect(app.id('toast')).toContainText('The device is offline');
  await app.press('tab-timeframes', 'enable-15m', 'row-15m', 'sound-15m-pulse', 'tab-home');
  await expect(app.id('countdown-15m')).toHaveText('14:30');
  await expect.poll(app.played).toEqual(['pulse']);
});

test('check 11: after 8 h the chip says tap to restart, and a tap starts a new activity', async ({
  open,
}) => {
  const app = await open('04:00:00');
  await app.press('live-chip');
  await expect(app.id('live-chip')).toContainText('running');
  await app.skipTo('12:00:00');
  await app.page.reload();
  await expect(app.id('live-chip')).toContainText('tap to restart');
  await app.press('live-chip');
  await expect(app.id('live-preview')).toBeVisible();
  await app.skipTo('19:30:00');
  await expect(app.id('live-chip')).toContainText('expires in 0:30');
});
