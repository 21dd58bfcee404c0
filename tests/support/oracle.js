// The alert rules stated a second time, as a walk along the clock that shares no code with the app.

export const PERIODS = {
  '1m': 60,
  '5m': 300,
  '15m': 900,
  '30m': 1800,
  '1H': 3600,
  '4H': 14400,
  '1D': 86400,
};
export const IDS = Object.keys(PERIODS);
export const POINTS = [0, 5, 10, 15, 20, 30];
export const TONES = ['tick', 'bell', 'pulse', 'wood'];

/** Rows for all seven timeframes, with those named turned on: `rows({ '1H': { offsetSec: 10 } })`. */
export const rows = (on) =>
  IDS.map((id) => ({
    id,
    periodSec: PERIODS[id],
    enabled: id in on,
    offsetSec: 0,
    sound: 'tick',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...on[id],
  }));

/** The alerts on one route in `(afterMs, untilMs]`, found by trying every fifth second. */
export function walkAlerts(
  timeframes,
  switches,
  afterMs,
  { untilMs = Infinity, limit = Infinity, route = 'system' },
) {
  const enabled = IDS.map((id) => timeframes.find((row) => row.id === id)).filter(
    (row) => row.enabled,
  );
  const routeOf = ({ id }) => (switches.shortMode && ['1m', '5m'].includes(id) ? 'app' : 'system');
  const found = [];
  if (!switches.alertsOn || !enabled.some((row) => routeOf(row) === route)) return found;

  const isDue = (row, second) => (second + row.offsetSec) % row.periodSec === 0;
  const dueAt = (second) => enabled.filter((row) => isDue(row, second));
  for (
    let second = Math.floor(afterMs / 5000) * 5;
    second * 1000 <= untilMs && found.length < limit;
    second += 5
  ) {
    const due = dueAt(second);
    if (due.length === 0 || second * 1000 <= afterMs) continue;
    const [winner, ...others] = due.reverse();
    if (routeOf(winner) !== route) continue;
    found.push({
      timeframeId: winner.id,
      fireAt: second * 1000,
      closeAt: (second + winner.offsetSec) * 1000,
      offsetSec: winner.offsetSec,
      sound: winner.sound,
      route,
      outranked: others.map((row) => row.id),
    });
  }
  return found;
}
