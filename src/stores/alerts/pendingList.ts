import { RACE_MS, ringsAt } from '../../core/alertRequest';
import type { AlertRequest } from '../../core/alertRequest';
import type { SystemState } from '../../core/alertSteps';
import type { Services } from '../../services/Services';
import { createStore } from '../store';
import type { Readable } from '../store';
import type { Lane } from './Lane';

/** `unproven`: listed or being written, but it may not ring. `unknown`: the list is unread. */
export type Holding = 'yes' | 'no' | 'unproven' | 'unknown';

/** The app's copy of the system's pending list, kept right through its own writes. */
export interface PendingList extends Readable<readonly AlertRequest[] | null> {
  read(): Promise<void>;
  write(request: AlertRequest): Promise<'scheduled' | 'denied'>;
  cancel(request: AlertRequest): Promise<void>;
  stateOf(lane: Lane): SystemState;
  /** Whether the system holds a request of the lane that rings at this instant. */
  holds(lane: Lane, instant: number): Holding;
  /** Android lists a request for a moment after its delivery, and a clock set back makes it look due again. */
  noteDelivery(request: AlertRequest): void;
  /** Stops trusting the requests that count down an interval, which a clock change makes wrong. */
  noteClockChange(): void;
}

export function createPendingList({ clock, scheduler }: Services): PendingList {
  const pending = createStore<readonly AlertRequest[] | null>(null);
  /** The ids written since launch, or since a clock change that spoils them. */
  let submitted = new Set<string>();
  /** The ids that were delivered early, and are still listed. */
  const spent = new Set<string>();
  let writing: AlertRequest | null = null;

  const heldBy = (lane: Lane): AlertRequest[] =>
    pending.get()?.filter((request) => lane.owns(request.notificationId)) ?? [];
  const without = (id: string): AlertRequest[] =>
    pending.get()?.filter((request) => request.notificationId !== id) ?? [];
  const isProven = ({ notificationId }: AlertRequest): boolean =>
    submitted.has(notificationId) || scheduler.isDurable(notificationId);

  return {
    get: pending.get,
    subscribe: pending.subscribe,
    async read() {
      const listed = await scheduler.listPending();
      const ids = new Set(listed.map((request) => request.notificationId));
      submitted = new Set([...submitted].filter((id) => ids.has(id)));
      spent.forEach((id) => ids.has(id) || spent.delete(id));
      pending.set(listed);
    },
    async write(request) {
      // Held here, so that a write begun before a clock change does not count as made after it.
      const ledger = submitted;
      writing = request;
      const result = await scheduler.schedule(request).finally(() => (writing = null));
      if (result === 'scheduled') {
        ledger.add(request.notificationId);
        spent.delete(request.notificationId);
        pending.set([...without(request.notificationId), request]);
      }
      return result;
    },
    async cancel({ notificationId }) {
      await scheduler.cancel(notificationId);
      pending.set(without(notificationId));
    },
    stateOf: (lane) => ({
      nowMs: clock.now(),
      held: heldBy(lane),
      isProven,
      rewriteMarginMs: scheduler.traits.minLeadMs + RACE_MS,
    }),
    holds(lane, instant) {
      if (!pending.get()) return 'unknown';
      const request = heldBy(lane).find((held) => ringsAt(held, instant));
      if (request && spent.has(request.notificationId)) return 'no';
      if (request) return isProven(request) ? 'yes' : 'unproven';
      const onItsWay = writing && lane.owns(writing.notificationId) && ringsAt(writing, instant);
      return onItsWay ? 'unproven' : 'no';
    },
    noteDelivery({ notificationId, fireAt }) {
      if (fireAt <= clock.now()) return;
      spent.add(notificationId);
      submitted.delete(notificationId);
    },
    noteClockChange() {
      if (scheduler.traits.countsIntervals) submitted = new Set();
    },
  };
}
