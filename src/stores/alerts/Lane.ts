import type { Alert, AlertRequest } from '../../core/alertRequest';
import type { Step, SystemState } from '../../core/alertSteps';

/** A family of requests that sync keeps in step on its own, blind to every other request. */
export interface Lane {
  owns(notificationId: string): boolean;
  /** Whether the user's choices, as they are now, call for this ring. */
  wants(alert: Alert): boolean;
  /** What could be done next, most urgent first. Sync takes the first that has not been failing. */
  steps(state: SystemState): Iterable<Step>;
  /** Without permission nothing can be written: the held requests that should go all the same. */
  unwanted(state: SystemState): AlertRequest[];
  /** Up to when every alert of the lane is sure to ring. Zero if the next is not; Infinity for ever. */
  confirmedUntil(state: SystemState): number;
}
