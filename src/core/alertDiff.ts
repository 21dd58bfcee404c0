import { byFireAt, DELIVERY_GRACE_MS } from './alertRequest';
import type { AlertRequest } from './alertRequest';

/** Rewriting an alert this close to its time races its delivery, and can lose or double it. */
const REWRITE_CUTOFF_MS = 2000;

/** A family of alerts that is kept in step on its own, blind to every other request. */
export interface AlertLane {
  capacity: number;
  owns(notificationId: string): boolean;
  /** At most `limit` requests with `fireAt > afterMs`, nearest first. */
  wanted(afterMs: number, limit: number): AlertRequest[];
}

export interface LaneDiff {
  /** Nearest first. */
  cancel: AlertRequest[];
  /** Nearest first, and only as many as there is room for before anything is cancelled. */
  write: AlertRequest[];
  /** The unbroken run of coming alerts that the system is known to hold. */
  confirmed: AlertRequest[];
  /** When the first alert of the lane leaves the system's list, which frees a place. */
  firstFireAt: number;
}

function sameTrigger(a: AlertRequest, b: AlertRequest): boolean {
  return a.fireAt === b.fireAt && a.title === b.title && a.sound === b.sound;
}

/** Alerts whose time has come, that are still wanted and that the system may yet deliver. */
function findInDelivery(lane: AlertLane, held: AlertRequest[], nowMs: number): AlertRequest[] {
  return held
    .filter(({ fireAt }) => fireAt <= nowMs && nowMs - fireAt <= DELIVERY_GRACE_MS)
    .filter(({ fireAt }) => lane.wanted(fireAt - 1, 1)[0]?.fireAt === fireAt);
}

/**
 * What must change for the system to hold the lane's alerts and no others.
 *
 * `submitted` has the ids written since launch or the last clock jump. A listed request outside it
 * proves nothing: Android lists alarms that a force-stop killed, and iOS counts down an interval
 * that a clock change makes wrong.
 */
export function diffLane(
  lane: AlertLane,
  pending: readonly AlertRequest[],
  submitted: ReadonlySet<string>,
  nowMs: number,
): LaneDiff {
  const held = pending.filter((request) => lane.owns(request.notificationId)).sort(byFireAt);
  const heldById = new Map(held.map((request) => [request.notificationId, request]));
  const inDelivery = findInDelivery(lane, held, nowMs);
  const wanted = lane.wanted(nowMs, lane.capacity - inDelivery.length);
  const kept = [...inDelivery, ...wanted];
  const keptIds = new Set(kept.map((request) => request.notificationId));

  const write: AlertRequest[] = [];
  const confirmed: AlertRequest[] = [];
  let room = lane.capacity - held.length;
  let unbroken = true;
  for (const request of wanted) {
    const existing = heldById.get(request.notificationId);
    const willRing =
      !!existing && sameTrigger(existing, request) && submitted.has(request.notificationId);
    const frozen =
      existing?.fireAt === request.fireAt && request.fireAt - nowMs <= REWRITE_CUTOFF_MS;

    if (willRing && unbroken) confirmed.push(request);
    if (frozen) continue;
    if (!willRing) unbroken = false;
    if (existing ? !willRing || existing.body !== request.body : room-- > 0) write.push(request);
  }

  return {
    cancel: held.filter((request) => !keptIds.has(request.notificationId)),
    write,
    confirmed,
    firstFireAt: kept[0]?.fireAt ?? Infinity,
  };
}
