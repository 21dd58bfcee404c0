// Chromium as a user has it. Playwright keeps every tab visible and unthrottled; Puppeteer need not.
const { setTimeout: pause } = require('node:timers/promises');
const puppeteer = require('puppeteer-core');

const { launchOptions } = require('../../scripts/chromium');
const { expect, listen, MOMENT_MS, test: base } = require('./fixtures');

/** A name that is not localhost, and so not secure, though it leads to the same local server. */
const LAN_HOST = 'trading-desk.test';

const launch = () =>
  puppeteer.launch({
    ...launchOptions(),
    ignoreDefaultArgs: [
      '--disable-background-timer-throttling',
      '--disable-backgrounding-occluded-windows',
      '--disable-renderer-backgrounding',
    ],
    args: [
      `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
      ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
    ],
  });

/** Runs in the page: real timers, on a wall clock that every tab moves together. */
function shiftClock() {
  const realNow = Date.now;
  Date.now = () => realNow() + Number(localStorage.getItem('clock-shift'));
}

async function drive(page) {
  const session = await page.createCDPSession();
  // `page.evaluate` counts as a user's tap, which would allow sound.
  const run = async (expression) =>
    (await session.send('Runtime.evaluate', { expression, returnByValue: true })).result.value;
  const moveClock = (byMs) =>
    run(`localStorage.setItem('clock-shift', +localStorage.getItem('clock-shift') + ${byMs})`);
  return {
    page,
    run,
    moveClock,
    async press(...handles) {
      for (const handle of handles) {
        await pause(MOMENT_MS);
        await page.locator(`[data-testid="${handle}"]`).click();
      }
    },
    setLifecycle: (state) => session.send('Page.setWebLifecycleState', { state }),
    /** Moves the clock on until a minute's close is this many seconds away, and forgets what rang. */
    async closeIn(seconds) {
      await moveClock(`(120000 - ${seconds * 1000} - (Date.now() % 60000)) % 60000`);
      await run('notified.length = played.length = 0');
    },
    /** The page's own sounds, and notifications that brought theirs. */
    sounds: () => run('played.length + notified.filter((one) => !one.silent).length'),
  };
}

const test = base.extend({
  /** `tabs.open()` loads the site in a new tab, which hides the others unless it is `behind`. */
  async tabs({ site }, provide) {
    const browser = await launch();
    const errors = [];
    await browser.defaultBrowserContext().overridePermissions(site, ['notifications']);

    async function open({ behind = false, lan = false } = {}) {
      const page = await browser.newPage({ background: behind });
      page.on('pageerror', (error) => errors.push(String(error)));
      for (const script of [listen, shiftClock]) await page.evaluateOnNewDocument(script);
      await page.goto(lan ? site.replace('127.0.0.1', LAN_HOST) : site);
      const tab = await drive(page);
      await expect.poll(() => tab.run('document.title')).toMatch(/^\d/);
      return tab;
    }

    await provide({ open, hideAll: () => browser.newPage() });
    await browser.close();
    expect(errors).toEqual([]);
  },
});

module.exports = { test, expect };
