import { latestRing, nextRing, ringsAt, triggerId } from './alertRequest';
import type { Alert, AlertRequest } from './alertRequest';
import { compareRequests, overlapping, rewriteSteps } from './alertSteps';
import type { CandleState, Step } from './alertSteps';
import { fillSteps, NOTE_LEAD_MS } from './windowSteps';

/**
 * The one-shots that stand in for the missing repeats. They reach at least to the first ring that
 * can carry the last-alert note. A longer run that is already held is kept, and halved each time
 * that the rest has been cancelled, so that the note moves a few times and not once for each.
 */
function standIns({ held, nowMs }: CandleState, missing: readonly AlertRequest[]): Alert[] {
  const heldRings = held
    .filter(({ fireAt, repeatMs }) => !repeatMs && fireAt > nowMs)
    .map(({ fireAt }) => fireAt)
    .filter((fireAt) => missing.some((repeat) => ringsAt(repeat, fireAt)));
  const most = 2 ** Math.ceil(Math.log2(heldRings.length) - 1);

  const alerts: Alert[] = [];
  for (let afterMs = nowMs; ;) {
    const at = Math.min(...missing.map((repeat) => nextRing(repeat, afterMs)));
    const source = missing.find((repeat) => ringsAt(repeat, at));
    const hasOne = alerts.some(({ fireAt }) => source && ringsAt(source, fireAt));
    const isNeeded = afterMs - nowMs <= NOTE_LEAD_MS && !hasOne;
    if (!source || !(isNeeded || (heldRings.includes(at) && alerts.length < most))) return alerts;
    alerts.push(latestRing(source, at));
    afterMs = at;
  }
}

/**
 * The steps that leave the system holding these repeats and no other candle alert.
 *
 * No instant is ever held twice. A repeat cannot carry the last-alert note, so until all are in
 * place a one-shot carries it, and the repeat that takes its place is added last.
 */
export function* repeatSteps(
  state: CandleState,
  repeats: readonly AlertRequest[],
  lastNote: string,
): Generator<Step> {
  const heldIds = new Set(state.held.map(triggerId));
  const nearestFirst = [...repeats].sort(
    (a, b) => nextRing(a, state.nowMs) - nextRing(b, state.nowMs),
  );
  const missing = nearestFirst.filter((repeat) => !heldIds.has(triggerId(repeat)));
  const oneShots = standIns(state, missing);
  const comparison = compareRequests(state, [...repeats, ...oneShots]);
  // Only against a single request can a repeat be swapped in with one call.
  const add = (repeat: AlertRequest): Step[] =>
    overlapping(state, repeat).length <= 1 ? comparison.addSteps(repeat) : [];

  if (missing.length === 1) yield* missing.flatMap(add);
  // A stand-in is about to go, so one that an earlier run wrote is not written again.
  yield* fillSteps({ ...state, isProven: () => true }, comparison, oneShots, lastNote);
  const notedAt = oneShots.at(-1)?.fireAt ?? 0;
  for (const repeat of nearestFirst) {
    const existing = comparison.existing(repeat);
    if (existing) yield* rewriteSteps(state, existing, repeat);
    else if (!ringsAt(repeat, notedAt)) yield* add(repeat);
  }
  yield* comparison.removeSteps();
}
