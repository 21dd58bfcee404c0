// Home on every kind of screen.
const { test, expect, SKINS } = require('./support/fixtures');

const PHONES_SIDEWAYS = [
  [568, 320],
  [640, 360],
  [667, 375],
  [740, 360],
  [844, 390],
  [932, 430],
];
const PHONES_UPRIGHT = [
  [320, 568],
  [360, 640],
  [375, 667],
  [390, 844],
  [430, 932],
];
const LARGER = [
  [600, 499],
  [600, 500],
  [768, 1024],
  [1023, 600],
  [1024, 768],
  [1366, 650],
  [1920, 1080],
];

/** Runs in the page: what is wrong with the cards, and how much of its room each row's figures use. */
function inspectCards() {
  const faults = [];
  const ink = (element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  };
  const isOnShow = (element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const [x, y] = [(left + right) / 2, (top + bottom) / 2];
    const edges = [
      [left + 3, y],
      [right - 3, y],
      [x, top + 1],
      [x, bottom - 1],
    ];
    return edges.every((point) => document.elementsFromPoint(...point).includes(element));
  };
  const rows = new Map();
  for (const figures of document.querySelectorAll('[data-testid^=countdown-]')) {
    const name = figures.dataset.testid;
    const card = figures.closest('[role=timer]');
    const box = card.getBoundingClientRect();
    const texts = [...card.querySelectorAll('[dir=auto]')];
    const digit = texts.find((text) => figures.contains(text));
    const size = parseFloat(getComputedStyle(digit).fontSize);
    const room = figures.parentElement
      .closest('[style*=width][style*=height]')
      .getBoundingClientRect();
    const used = Math.max(figures.offsetWidth / room.width, size / room.height);
    if (!isOnShow(card)) faults.push(`${name} is out of sight`);
    if (
      texts.some(
        (text) =>
          ink(text).left < box.left ||
          ink(text).right > box.right ||
          text.scrollWidth > text.clientWidth + 1,
      )
    )
      faults.push(`${name} is clipped`);
    if (parseFloat(getComputedStyle(texts[0]).fontSize) < 20)
      faults.push(`${name} has a small label`);
    rows.set(box.top, [...(rows.get(box.top) ?? []), { name, size, used }]);
  }
  for (const row of rows.values()) {
    if (new Set(row.map(({ size }) => size)).size > 1)
      faults.push(`${row[0].name}'s row has two sizes`);
    if (Math.max(...row.map(({ used }) => used)) < 0.6)
      faults.push(`${row[0].name}'s row is half empty`);
  }
  for (const handle of ['bell', 'time-stop-card']) {
    if (!isOnShow(document.querySelector(`[data-testid=${handle}]`)))
      faults.push(`${handle} is out of sight`);
  }
  return faults;
}

async function expectGoodLayout(app, sizes, note) {
  for (const [width, height] of sizes) {
    await app.page.setViewportSize({ width, height });
    const message = `${note} at ${width}x${height}`;
    await expect
      .poll(() => app.page.evaluate(inspectCards), { message, timeout: 3000 })
      .toEqual([]);
  }
}

for (const skin of SKINS) {
  test(`in the ${skin} skin any number of countdowns, the bell and a Time Stop fit any screen`, async ({
    open,
  }) => {
    const app = await open('01:10:20');
    await app.enableAll();
    await app.press('tab-appearance', `skin-${skin}`, 'tab-home', 'time-stop-again');
    await app.runTo('01:10:25');
    const everySize = [...PHONES_SIDEWAYS, ...PHONES_UPRIGHT, ...LARGER];
    await expectGoodLayout(app, everySize, 'seven');
    await app.press('tab-timeframes', 'enable-5m', 'enable-30m', 'tab-home');
    await expectGoodLayout(app, everySize, 'five');
    await app.press('tab-timeframes', 'enable-15m', 'enable-1H', 'tab-home');
    await expectGoodLayout(app, [...everySize, [400, 260], [340, 300], [300, 450]], 'three');
    await app.press('tab-timeframes', 'enable-1m', 'enable-4H', 'tab-home');
    await expectGoodLayout(app, [...everySize, [400, 260]], 'one');
  });
}

test('one timeframe fills the width of a desktop window', async ({ open }) => {
  const app = await open('12:10:20');
  for (const [width, height] of [
    [1280, 720],
    [1440, 900],
    [1920, 1080],
  ]) {
    await app.page.setViewportSize({ width, height });
    await expect
      .poll(async () => (await app.id('countdown-1H').boundingBox()).width / width)
      .toBeGreaterThan(0.87);
  }
});

for (const [reducedMotion, fades] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a close is marked for a moment, and with reduced motion ${reducedMotion} fades: ${fades}`, async ({
    open,
  }) => {
    const app = await open('12:59:58');
    await app.page.emulateMedia({ reducedMotion });
    await app.runTo('12:59:59.999');
    await expect(app.id('closed-1H')).toBeHidden();
    await app.runTo('13:00:00');
    await expect(app.id('closed-1H')).toHaveCSS('opacity', fades ? '0.45' : '0.2');
    await expect(app.page.getByRole('timer', { name: /^1H/ })).toContainText('Closed');
    await app.runTo('13:00:01');
    await expect(app.id('closed-1H')).toHaveCSS('opacity', '0.2');
    await app.runTo('13:00:02');
    await expect(app.id('closed-1H')).toBeHidden();
  });
}

for (const [width, height] of [
  [390, 844],
  [320, 568],
  [844, 390],
]) {
  test(`at ${width}x${height} the live preview and its note come into view when started`, async ({
    open,
  }) => {
    const app = await open('12:00:00');
    await app.page.setViewportSize({ width, height });
    await app.press('live-chip');
    await expect(app.id('live-preview')).toBeInViewport({ ratio: 1 });
    await expect(app.id('live-chip')).toContainText('running, tap to stop');
    await app.page.reload();
    await expect(app.id('countdown-1H')).toBeInViewport({ ratio: 1 });
  });
}
