// Renders the layout as iOS does: as a string, inside expo-widgets' own runtime, on JSON props.
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

import { createLiveActivity } from 'expo-widgets';

import { runOffline } from '../../scripts/expo';
import '../../src/services/liveClock/activity.ios';
import { liveContent } from '../../src/stores/liveClock/content';
import { HOUR, utc } from '../support/time';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const WIDGETS = 'node_modules/expo-widgets';
const NOW = utc('12:00:30');
const runtime = createContext({ console });

beforeAll(() => {
  runOffline(`${WIDGETS}/scripts/build-bundle.mjs`, [process.cwd()], { stdio: 'pipe' });
  runInContext(readFileSync(`${WIDGETS}/bundle/build/ExpoWidgets.bundle`, 'utf8'), runtime);
  runInContext(`__expoWidgetLayout = (${createLiveActivity.mock.calls[0][1]})`, runtime);
});

function draw(format, environment = {}) {
  const props = liveContent(NOW, NOW, 'Asia/Seoul', format);
  const call = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
  return JSON.parse(runInContext(`JSON.stringify(${call})`, runtime));
}

const views = (node) => [node, ...[node.props.children ?? []].flat().flatMap(views)];

/** What a clipped stopwatch reads at an instant, given that Menlo is 0.602 em wide. */
function reading({ props }, at) {
  const seconds = (at - props.timerInterval.lower) / 1000;
  const text = Math.floor(seconds / 3600) + new Date(seconds * 1000).toISOString().slice(13, 19);
  const { size } = props.modifiers.find((modifier) => modifier.$type === 'font');
  const { width } = props.modifiers.findLast((modifier) => modifier.$type === 'frame');
  expect([props.countsDown, props.modifiers.at(-1).$type]).toEqual([false, 'clipped']);
  expect(props.modifiers).toContainEqual({ $type: 'dynamicTypeSize', size: 'large' });
  return text.slice(-Math.round(width / (size * 0.602)));
}

const lockScreenClock = (layout) =>
  views(layout.banner).find((view) => view.props.countsDown === false);

test('every region is made of views that the widget extension can draw', () => {
  const drawable = readFileSync(`${WIDGETS}/ios/Widgets/DynamicView.swift`, 'utf8');
  const layout = draw('HHmmss');
  expect(Object.keys(layout)).toEqual(
    expect.arrayContaining([
      'banner',
      'compactLeading',
      'compactTrailing',
      'minimal',
      'expandedBottom',
    ]),
  );
  for (const view of Object.values(layout).flatMap(views))
    expect(drawable).toContain(`case "${view.type}"`);
});

test('the island follows the format, and the lock screen always has the hours', () => {
  expect(reading(draw('HHmmss').compactTrailing, NOW)).toBe('21:00:30');
  expect(reading(draw('mmss').compactTrailing, NOW + 2 * HOUR)).toBe('00:30');
  expect(reading(lockScreenClock(draw('mmss')), NOW)).toBe('21:00:30');
});

test('once stale, the clock starts again from the zone’s midnight', () => {
  expect(reading(lockScreenClock(draw('HHmmss', { isStale: true })), utc('15:05:03'))).toBe(
    '00:05:03',
  );
});

test('the lock screen names the zone and counts down to the coming 4H and 1D closes', () => {
  const all = views(draw('HHmmss').banner);
  expect(all.flatMap((view) => view.props.text ?? [])).toEqual([
    'Seoul',
    '4H 01:00',
    '4H 05:00',
    '4H 09:00',
    '1D 09:00',
  ]);
  const targets = all
    .filter((view) => view.props.countsDown)
    .map((view) => view.props.timerInterval.upper);
  expect(targets).toEqual(['16:00', '20:00', '2027-01-07 00:00', '2027-01-07 00:00'].map(utc));
});
