import { WINDOW_SIZE } from './alertPlan';
import { nextRing, triggerId } from './alertRequest';
import type { AlertRequest } from './alertRequest';
import { cancelSteps, compareRequests, isInDelivery, rewriteSteps } from './alertSteps';
import type { CandleState, Comparison, Step } from './alertSteps';

/** So many of the nearest alerts are written again before far ones are added. */
const URGENT_REWRITES = 3;

/** The window grows by at most this many alerts before its last-alert note moves. */
const LONGEST_RUN = 6;

/** A nearer alert gets no passing note, since there might be no time to take it off again. */
export const NOTE_LEAD_MS = 30_000;

/**
 * The steps that get every alert of `window` held, most urgent first.
 *
 * The pass can be cut off after any step, so the alert before a gap always carries `lastNote`.
 * Alerts are added in short runs, each from its far end: the new last alert is in place, and the
 * gap closed, before the old one loses its note.
 */
export function* fillSteps(
  state: CandleState,
  { existing, wrong, addSteps }: Comparison,
  window: readonly AlertRequest[],
  lastNote: string,
): Generator<Step> {
  const noted = window.map((request, index) => {
    const next = window[index + 1];
    const isLast = !next || (!existing(next) && request.fireAt - state.nowMs > NOTE_LEAD_MS);
    return isLast ? { ...request, body: lastNote } : request;
  });
  const gap = noted.findIndex((request) => !existing(request));
  const unbroken = gap < 0 ? noted : noted.slice(0, gap);
  const unbrokenUntil = unbroken.at(-1)?.fireAt ?? -Infinity;
  const rewrite = (request: AlertRequest): Step[] => {
    const old = existing(request);
    return old ? rewriteSteps(state, old, request) : [];
  };

  const misnoted = unbroken.filter((request) => existing(request)?.body !== request.body);
  yield* misnoted.filter((request) => request.body).flatMap(rewrite);
  yield* unbroken.slice(0, URGENT_REWRITES).flatMap(rewrite);
  yield* misnoted.flatMap(rewrite);
  yield* cancelSteps(wrong.filter((old) => nextRing(old, state.nowMs) < unbrokenUntil));

  for (let start = unbroken.length; start < noted.length;) {
    const run = noted.slice(start, start + Math.min(Math.max(start, 1), LONGEST_RUN));
    start += run.length;
    for (const request of run.reverse()) if (!existing(request)) yield* addSteps(request);
  }
  yield* noted.flatMap(rewrite);
}

/** The steps that leave the system holding the rolling window and no other candle alert. */
export function* windowSteps(
  state: CandleState,
  planned: readonly AlertRequest[],
  lastNote: string,
): Generator<Step> {
  const plannedIds = new Set(planned.map(triggerId));
  const inDelivery = state.held.filter(
    (request) => !plannedIds.has(triggerId(request)) && isInDelivery(state, request),
  );
  const window = planned.slice(0, WINDOW_SIZE - inDelivery.length);
  const comparison = compareRequests(state, window);
  yield* fillSteps(state, comparison, window, lastNote);
  yield* comparison.removeSteps();
}
