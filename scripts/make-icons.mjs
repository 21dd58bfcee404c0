// Draws the mark, a candle inside a countdown ring, at every size that the platforms ask for.
import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.js';

const PAGE = '#080a0f';
const COLOR = { ring: '#7c9cff', track: '#2e3947', candle: '#f0f3f8', dot: '#ff9f1c' };
const WHITE = { ring: '#fff', track: 'none', candle: '#fff', dot: '#fff' };

const mark = ({ ring, track, candle, dot }, scale) => `
  <svg viewBox="-50 -50 100 100" style="display:block">
    <g transform="scale(${scale})" fill="none" stroke-width="8" stroke-linecap="round">
      <circle r="42" stroke="${track}" />
      <path d="M0 -42 A42 42 0 1 1 -36.4 -21" stroke="${ring}" />
      <circle cx="-36.4" cy="-21" r="7.5" fill="${dot}" />
      <path d="M0 -26 V26" stroke="${candle}" stroke-width="4.5" />
      <rect x="-10.5" y="-16" width="21" height="31" rx="3.5" fill="${candle}" />
    </g>
  </svg>`;

// Android and maskable web icons are cropped to a circle, hence their smaller scale.
const ICONS = [
  ['assets/icon.png', 1024, COLOR, 0.72, PAGE],
  ['assets/icon-foreground.png', 1024, COLOR, 0.54],
  ['assets/icon-monochrome.png', 432, WHITE, 0.54],
  ['assets/notification-icon.png', 96, WHITE, 0.95],
  ['public/icons/icon-192.png', 192, COLOR, 0.72, PAGE],
  ['public/icons/icon-512.png', 512, COLOR, 0.72, PAGE],
  ['public/icons/favicon.png', 64, COLOR, 0.95, PAGE],
];

const browser = await chromium.launch(launchOptions());
for (const [path, size, colors, scale, ground] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;background:${ground ?? 'none'}">${mark(colors, scale)}`,
  );
  await page.screenshot({ path, omitBackground: !ground });
}
await browser.close();
