import { WINDOW_SIZE } from './alertPlan';
import type { Route } from './alertPlan';
import { DELIVERY_GRACE_MS, nextRing, RACE_MS, sameTrigger } from './alertRequest';
import type { AlertRequest } from './alertRequest';

/** Two alerts this close together are for the same close, at different alert points. */
const SAME_CLOSE_MS = 30_000;

/** A piece of sync's work: the cancel, then the write. With neither, sync waits a moment. */
export interface Step {
  cancel?: AlertRequest;
  write?: AlertRequest;
}

/** What is known of the system at one moment. */
export interface SystemState {
  nowMs: number;
  /** The pending requests of one lane. */
  held: readonly AlertRequest[];
  /** False for a listed request that may be dead, or be counting down to the wrong instant. */
  isProven(request: AlertRequest): boolean;
  /** An armed alert that is closer than this is not written again, which would make it late. */
  rewriteMarginMs: number;
}

export interface CandleState extends SystemState {
  /** The route of the alert that is planned for an instant, if one is. */
  routeAt(instant: number): Route | undefined;
}

/** The write that brings a held request up to date, if it needs one and there is time for it. */
export function rewriteSteps(
  { nowMs, isProven, rewriteMarginMs }: SystemState,
  existing: AlertRequest,
  request: AlertRequest,
): Step[] {
  const current = sameTrigger(existing, request) && existing.body === request.body;
  if (current && isProven(existing)) return [];
  const tooLate = existing.fireAt === request.fireAt && request.fireAt - nowMs <= rewriteMarginMs;
  return tooLate ? [] : [{ write: request }];
}

/** Whether the system is about to ring a planned alert from this request, or may still do so. */
export function isInDelivery({ nowMs, routeAt }: CandleState, request: AlertRequest): boolean {
  const at = nextRing(request, nowMs - DELIVERY_GRACE_MS - 1);
  return at <= nowMs + RACE_MS && routeAt(at) !== undefined;
}

/** The held candle requests, sorted against the wanted ones. */
export interface Comparison {
  existing(request: AlertRequest): AlertRequest | undefined;
  /** Not wanted, and their next ring is not planned. Nearest first. */
  wrong: AlertRequest[];
  /** Not wanted, though their next ring is planned. Nearest first. */
  surplus: AlertRequest[];
  /** The ways to add a request that is not held, best first. */
  addSteps(request: AlertRequest): Step[];
}

export function compareRequests(state: CandleState, wanted: readonly AlertRequest[]): Comparison {
  const { held, nowMs, routeAt } = state;
  const heldById = new Map(held.map((request) => [request.notificationId, request]));
  const wantedIds = new Set(wanted.map((request) => request.notificationId));
  const ringOf = (request: AlertRequest): number => nextRing(request, nowMs);
  const isPlanned = (request: AlertRequest): boolean =>
    ringOf(request) < Infinity && routeAt(ringOf(request)) === 'system';

  const unwanted = held
    .filter((request) => !wantedIds.has(request.notificationId) && !isInDelivery(state, request))
    .sort((a, b) => a.fireAt - b.fireAt);
  const wrong = unwanted.filter((request) => !isPlanned(request));
  const surplus = unwanted.filter(isPlanned);

  function addSteps(write: AlertRequest): Step[] {
    const replaced = wrong.filter((old) => Math.abs(ringOf(old) - ringOf(write)) <= SAME_CLOSE_MS);
    const swaps = replaced.map((cancel) => ({ cancel, write }));
    if (held.length < WINDOW_SIZE) return [...swaps, { write }];
    // The alert that says that it is the last gives up its place last.
    const spare = [...wrong, ...[...surplus].reverse()].sort((a, b) => +!!a.body - +!!b.body);
    return [...swaps, ...spare.map((cancel) => ({ cancel, write }))];
  }

  return { existing: (request) => heldById.get(request.notificationId), wrong, surplus, addSteps };
}

export function cancelSteps(requests: readonly AlertRequest[]): Step[] {
  return requests.map((cancel) => ({ cancel }));
}
