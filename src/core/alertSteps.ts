import { WINDOW_SIZE } from './alertPlan';
import type { Route } from './alertPlan';
import { DELIVERY_GRACE_MS, nextRing, RACE_MS, ringTogether, sameTrigger } from './alertRequest';
import type { AlertRequest } from './alertRequest';

/** Two alerts this close together are for the same close, at different alert points. */
const SAME_CLOSE_MS = 30_000;

/** A piece of sync's work: the cancels, then the write. */
export interface Step {
  cancel: readonly AlertRequest[];
  write?: AlertRequest;
}

/** There is work that must wait until a ring has passed. Sync waits only when nothing else is left. */
export const WAIT: Step = { cancel: [] };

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

export function cancelSteps(requests: readonly AlertRequest[]): Step[] {
  return requests.map((request) => ({ cancel: [request] }));
}

/** The write that brings a held request up to date, if it needs one and there is time for it. */
export function rewriteSteps(
  { nowMs, isProven, rewriteMarginMs }: SystemState,
  existing: AlertRequest,
  write: AlertRequest,
): Step[] {
  if (sameTrigger(existing, write) && existing.body === write.body && isProven(existing)) return [];
  const ringsSoon = nextRing(write, nowMs - RACE_MS) - nowMs <= rewriteMarginMs;
  if (ringsSoon && existing.fireAt === write.fireAt) return write.repeatMs ? [WAIT] : [];
  return [{ cancel: [], write }];
}

/** Whether the system is about to ring a planned alert from this request, or may still do so. */
export function isInDelivery({ nowMs, routeAt }: CandleState, request: AlertRequest): boolean {
  // A repeat stays listed after its ring, so nothing shows when that ring has been delivered.
  const at = nextRing(request, nowMs - (request.repeatMs ? RACE_MS : DELIVERY_GRACE_MS) - 1);
  return at <= nowMs + RACE_MS && routeAt(at) !== undefined;
}

/** The held requests that would ring at the same instant as this one, and so must go first. */
export function overlapping({ held, nowMs }: SystemState, request: AlertRequest): AlertRequest[] {
  return held.filter((old) => ringTogether(old, request, nowMs));
}

/** The held candle requests, sorted against the wanted ones. */
export interface Comparison {
  existing(request: AlertRequest): AlertRequest | undefined;
  /** Not wanted, and their next ring is not planned. Nearest first. */
  wrong: AlertRequest[];
  /** The ways to add a request that is not held, best first. */
  addSteps(request: AlertRequest): Step[];
  /** The steps that remove all that is not wanted. */
  removeSteps(): Step[];
}

export function compareRequests(state: CandleState, wanted: readonly AlertRequest[]): Comparison {
  const { held, nowMs, routeAt } = state;
  const heldById = new Map(held.map((request) => [request.notificationId, request]));
  const wantedIds = new Set(wanted.map((request) => request.notificationId));
  const ringOf = (request: AlertRequest): number => nextRing(request, nowMs);
  const inDelivery = (request: AlertRequest): boolean => isInDelivery(state, request);

  const unwanted = held.filter((request) => !wantedIds.has(request.notificationId));
  const wrong: AlertRequest[] = [];
  const surplus: AlertRequest[] = [];
  for (const request of unwanted.sort((a, b) => ringOf(a) - ringOf(b) || 0)) {
    const isPlanned = ringOf(request) < Infinity && routeAt(ringOf(request)) === 'system';
    if (!inDelivery(request)) (isPlanned ? surplus : wrong).push(request);
  }

  function addSteps(write: AlertRequest): Step[] {
    const cancel = overlapping(state, write);
    if (cancel.length > 0) return [cancel.some(inDelivery) ? WAIT : { cancel, write }];

    const swap = (old: AlertRequest): Step => ({ cancel: [old], write });
    const sameClose = wrong.filter((old) => Math.abs(ringOf(old) - ringOf(write)) <= SAME_CLOSE_MS);
    if (held.length < WINDOW_SIZE) return [...sameClose.map(swap), { cancel: [], write }];
    // The alert that says that it is the last gives up its place last.
    const spare = [...wrong, ...[...surplus].reverse()].sort((a, b) => +!!a.body - +!!b.body);
    return [...[...sameClose, ...spare].map(swap), ...(unwanted.some(inDelivery) ? [WAIT] : [])];
  }

  return {
    existing: (request) => heldById.get(request.notificationId),
    wrong,
    addSteps,
    removeSteps: () => [
      ...cancelSteps([...wrong, ...surplus]),
      ...(unwanted.some((request) => request.repeatMs && inDelivery(request)) ? [WAIT] : []),
    ],
  };
}
