import { DELIVERY_GRACE_MS } from '../../core/alertRequest';
import type { AlertRequest } from '../../core/alertRequest';
import { cancelSteps, WAIT } from '../../core/alertSteps';
import type { Step } from '../../core/alertSteps';
import { delay } from '../../core/delay';
import type { Timers } from '../../core/everySecond';
import { createStore } from '../store';
import type { Readable } from '../store';
import { describeCause } from '../toasts';
import type { Lane } from './Lane';
import type { PendingList } from './pendingList';
import type { PermissionStore } from './permission';

/** Tries at one call, and rounds of one pass, before it gives up. A background launch gets no more. */
const ATTEMPTS = 3;
const RETRY_AFTER_MS = 5000;
const WAIT_MS = 100;

/** The system's own signal comes sooner; this covers an alert that leaves the list without one. */
const RECHECK_AFTER_MS = 1000;

type Call = 'cancel' | 'write';

const callName = (call: Call, { fireAt, repeatMs, title }: AlertRequest): string =>
  `${call} ${fireAt} ${repeatMs} ${title}`;

export interface Lanes {
  timeStop: Lane;
  candles: Lane;
}

export interface SyncReport {
  phase: 'updating' | 'settled' | 'failed';
  /** For each lane, up to when its alerts were read back as pending, with no gap. */
  confirmedUntil: Record<keyof Lanes, number>;
  cause?: string;
}

export interface AlertSync {
  report: Readable<SyncReport>;
  /** Reads the system's list and puts it right. Resolves when that is done or has failed. */
  run(): Promise<void>;
  runIfDue(): void;
  /** What is wanted has changed. A pass that is under way takes that up at its next step. */
  update(): void;
  /** Like `update`, and until the pass ends the report confirms nothing. */
  replan(): void;
}

const UPDATING: SyncReport = { phase: 'updating', confirmedUntil: { timeStop: 0, candles: 0 } };

/**
 * Keeps the system's pending list equal to what the lanes want. It makes one call at a time and
 * chooses each from the latest state, so nothing is ever queued behind work that has gone stale.
 */
export function createAlertSync(
  clock: Timers,
  pending: PendingList,
  permission: PermissionStore,
  lanes: Lanes,
  checkClock: () => void,
): AlertSync {
  const report = createStore(UPDATING);
  /** How often each call has failed in this pass. */
  const failures = new Map<string, number>();
  let running: Promise<void> | null = null;
  let roundsLeft = 0;
  let mustRead = false;
  let dueAt = Infinity;
  let lastError: unknown;

  const noteError = (cause: unknown): void => void (lastError = cause);

  function* candidates(): Generator<Step, undefined> {
    for (const lane of [lanes.timeStop, lanes.candles]) {
      const state = pending.stateOf(lane);
      yield* permission.get() === 'granted' ? lane.steps(state) : cancelSteps(lane.unwanted(state));
    }
  }

  const hasGivenUpOn = (call: Call, request?: AlertRequest): boolean =>
    !!request && (failures.get(callName(call, request)) ?? 0) >= ATTEMPTS;

  function nextStep(): Step | undefined {
    // Between two ticks too, or a pass could confirm alerts that a moved clock has spoiled.
    checkClock();
    let wait: Step | undefined;
    for (const step of candidates()) {
      const isFailing =
        hasGivenUpOn('write', step.write) || step.cancel.some((old) => hasGivenUpOn('cancel', old));
      if (step === WAIT) wait = step;
      else if (!isFailing) return step;
    }
    return wait;
  }

  /** Resolves to whether the call worked. */
  async function attempt(call: Call, request: AlertRequest): Promise<boolean> {
    try {
      if ((await pending[call](request)) === 'denied') mustRead = true;
      return true;
    } catch (cause) {
      noteError(cause);
      const name = callName(call, request);
      failures.set(name, (failures.get(name) ?? 0) + 1);
      return false;
    }
  }

  async function take(step: Step): Promise<void> {
    if (step === WAIT) await delay(clock, WAIT_MS);
    for (const old of step.cancel) if (!(await attempt('cancel', old))) return;
    if (step.write) await attempt('write', step.write);
  }

  async function read(): Promise<boolean> {
    mustRead = false;
    const results = await Promise.allSettled([permission.refresh(), pending.read()]);
    results.forEach((result) => result.status === 'rejected' && noteError(result.reason));
    return results.every((result) => result.status === 'fulfilled');
  }

  function confirmedUntil(lane: Lane): number {
    return permission.get() === 'granted' ? lane.confirmedUntil(pending.stateOf(lane)) : 0;
  }

  /** Just after the next request leaves the list, which frees its place. */
  function recheckAt(): number {
    const times = pending.get()?.map((request) => request.fireAt) ?? [];
    const since = clock.now() - DELIVERY_GRACE_MS;
    return Math.min(...times.filter((fireAt) => fireAt >= since)) + RECHECK_AFTER_MS;
  }

  function finish(next: SyncReport): void {
    running = null;
    dueAt = next.phase === 'settled' ? recheckAt() : clock.now() + RETRY_AFTER_MS;
    report.set(next);
  }

  function giveUp(confirmed: SyncReport['confirmedUntil']): void {
    finish({ phase: 'failed', confirmedUntil: confirmed, cause: describeCause(lastError) });
  }

  // Every round starts from the system's own list, so the last one proves those before it.
  async function pass(): Promise<void> {
    lastError = undefined;
    for (;;) {
      if (!(await read())) {
        if (roundsLeft-- === 0) return giveUp(report.get().confirmedUntil);
        continue;
      }
      let step = nextStep();
      if (step ? roundsLeft-- === 0 : !mustRead) {
        const confirmed = {
          timeStop: confirmedUntil(lanes.timeStop),
          candles: confirmedUntil(lanes.candles),
        };
        const done = candidates().next().done;
        return done ? finish({ phase: 'settled', confirmedUntil: confirmed }) : giveUp(confirmed);
      }
      while (step) {
        await take(step);
        step = mustRead ? undefined : nextStep();
      }
    }
  }

  function start(): Promise<void> {
    failures.clear();
    roundsLeft = ATTEMPTS;
    // Whatever goes wrong, the pass must end, or no later one could start.
    return (running ??= pass().catch((cause) => {
      noteError(cause);
      giveUp(UPDATING.confirmedUntil);
    }));
  }

  return {
    report,
    run() {
      mustRead = true;
      return start();
    },
    runIfDue() {
      if (!running && clock.now() >= dueAt) void start();
    },
    update: () => void start(),
    replan() {
      report.set(UPDATING);
      void start();
    },
  };
}
