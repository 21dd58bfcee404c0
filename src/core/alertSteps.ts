import { WINDOW_SIZE } from './alertPlan';
import type { Route } from './alertPlan';
import {
  DELIVERY_GRACE_MS,
  nextRing,
  RACE_MS,
  ringTogether,
  sameTrigger,
  triggerId,
} from './alertRequest';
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

/** Writing under the old request's id swaps the two in one call, with no moment between them. */
function replaceStep({ notificationId }: AlertRequest, request: AlertRequest): Step {
  return { cancel: [], write: { ...request, notificationId } };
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
  return [replaceStep(existing, write)];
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
  /** The step that adds a request that is not held, if there can be one now. */
  addSteps(request: AlertRequest): Step[];
  /** The steps that remove all that is not wanted. */
  removeSteps(): Step[];
}

export function compareRequests(state: CandleState, wanted: readonly AlertRequest[]): Comparison {
  const { held, nowMs, routeAt } = state;
  const byTrigger = new Map(held.map((request) => [triggerId(request), request]));
  const existing = (request: AlertRequest): AlertRequest | undefined =>
    byTrigger.get(triggerId(request));
  const kept = new Set(wanted.map(existing));
  const ringOf = (request: AlertRequest): number => nextRing(request, nowMs);
  const inDelivery = (request: AlertRequest): boolean => isInDelivery(state, request);

  const unwanted = held.filter((request) => !kept.has(request));
  const wrong: AlertRequest[] = [];
  const surplus: AlertRequest[] = [];
  for (const request of unwanted.sort((a, b) => ringOf(a) - ringOf(b) || 0)) {
    const isPlanned = ringOf(request) < Infinity && routeAt(ringOf(request)) === 'system';
    if (!inDelivery(request)) (isPlanned ? surplus : wrong).push(request);
  }

  function addSteps(request: AlertRequest): Step[] {
    const [first, ...others] = overlapping(state, request);
    if (first) {
      const mustWait = [first, ...others].some(inDelivery);
      return [mustWait ? WAIT : { ...replaceStep(first, request), cancel: others }];
    }
    const isFull = held.length >= WINDOW_SIZE;
    const spare = isFull ? [...wrong, ...[...surplus].reverse()] : [];
    const replaced =
      wrong.find((old) => Math.abs(ringOf(old) - ringOf(request)) <= SAME_CLOSE_MS) ??
      // The alert that says that it is the last gives up its place last.
      spare.find((old) => !old.body) ??
      spare[0];
    if (replaced) return [replaceStep(replaced, request)];
    if (isFull) return unwanted.some(inDelivery) ? [WAIT] : [];

    let { notificationId } = request;
    while (held.some((old) => old.notificationId === notificationId)) notificationId += '+';
    return [{ cancel: [], write: { ...request, notificationId } }];
  }

  return {
    existing,
    wrong,
    addSteps,
    removeSteps: () => [
      ...cancelSteps([...wrong, ...surplus]),
      ...(unwanted.some((request) => request.repeatMs && inDelivery(request)) ? [WAIT] : []),
    ],
  };
}
