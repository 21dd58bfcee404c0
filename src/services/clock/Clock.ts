import type { Timers } from '../../core/everySecond';

export interface Clock extends Timers {
  /** Milliseconds from an arbitrary start. Setting the wall clock does not move it. */
  uptime(): number;
}
