import { diffLane } from '../../core/alertDiff';
import type { AlertLane, LaneDiff } from '../../core/alertDiff';
import type { AlertRequest } from '../../core/alertRequest';
import type { Services } from '../../services/Services';
import { createStore } from '../store';
import type { Readable } from '../store';
import { describeCause } from '../toasts';
import type { PermissionStore } from './permission';

/** Tries in a row before a pass gives up. A background launch gets no later one. */
const ATTEMPTS = 3;
const RETRY_AFTER_MS = 5000;

/** The system's own signal comes sooner; this covers an alert that leaves the list without one. */
const RECHECK_AFTER_MS = 1000;

export interface SyncReport {
  phase: 'updating' | 'settled' | 'failed';
  /** The alerts that were read back as pending, with no gap before any of them in its lane. */
  confirmed: AlertRequest[];
  cause?: string;
}

export interface AlertSync {
  report: Readable<SyncReport>;
  /** Resolves once the system matches the latest state, or the pass has given up. */
  run(): Promise<void>;
  runIfDue(): void;
  /** The plan has changed: withdraws what was reported, then runs. */
  replan(): void;
  /** The system's list can no longer be believed: writes every alert again. */
  resubmit(): void;
}

const UPDATING: SyncReport = { phase: 'updating', confirmed: [] };

/** Keeps the system's pending list equal to what the lanes want, one pass at a time. */
export function createAlertSync(
  { clock, scheduler }: Services,
  lanes: AlertLane[],
  permission: PermissionStore,
  checkClock: () => void,
): AlertSync {
  const report = createStore(UPDATING);
  let submitted = new Set<string>();
  let running: Promise<void> | null = null;
  let attemptsLeft = 0;
  let requests = 0;
  let dueAt = Infinity;
  let lastError: unknown;

  const noteError = (cause: unknown): void => void (lastError = cause);

  function diff(lane: AlertLane, pending: AlertRequest[]): LaneDiff {
    const allowed = permission.get() === 'granted' ? lane : { ...lane, wanted: () => [] };
    return diffLane(allowed, pending, submitted, clock.now());
  }

  async function readPending(): Promise<AlertRequest[]> {
    const [pending] = await Promise.all([scheduler.listPending(), permission.refresh()]);
    const listed = new Set(pending.map((request) => request.notificationId));
    submitted = new Set([...submitted].filter((id) => listed.has(id)));
    return pending;
  }

  async function applyDiff(lane: AlertLane, pending: AlertRequest[]): Promise<void> {
    const cancelled = new Set<AlertRequest>();
    await Promise.all(
      diff(lane, pending).cancel.map((request) =>
        scheduler.cancel(request.notificationId).then(() => cancelled.add(request), noteError),
      ),
    );

    // Planned again, as the time and the user's choices may have moved on during the cancels.
    const remaining = pending.filter((request) => !cancelled.has(request));
    // Held here, so that a write begun before a clock jump does not count as made after it.
    const ledger = submitted;
    await Promise.all(
      diff(lane, remaining).write.map((request) =>
        scheduler.schedule(request).then((result) => {
          if (result === 'scheduled') ledger.add(request.notificationId);
        }, noteError),
      ),
    );
  }

  function finish(phase: SyncReport['phase'], confirmed: AlertRequest[], nextAt: number): void {
    running = null;
    dueAt = nextAt;
    report.set({
      phase,
      confirmed,
      cause: phase === 'failed' ? describeCause(lastError) : undefined,
    });
  }

  function giveUp(confirmed: AlertRequest[]): void {
    finish('failed', confirmed, clock.now() + RETRY_AFTER_MS);
  }

  // Every round starts from the system's own list, so the last one is the proof of those before it.
  async function pass(): Promise<void> {
    lastError = undefined;
    for (;;) {
      const requestsSeen = requests;
      const pending = await readPending().catch(noteError);
      // Between two ticks too, or a pass could vouch for alerts that a moved clock has spoiled.
      checkClock();
      const diffs = pending ? lanes.map((lane) => diff(lane, pending)) : null;
      const confirmed = diffs?.flatMap((lane) => lane.confirmed) ?? report.get().confirmed;

      if (diffs?.every(({ cancel, write }) => cancel.length + write.length === 0)) {
        if (requestsSeen !== requests) continue;
        const firstFireAt = Math.min(...diffs.map((lane) => lane.firstFireAt));
        return finish('settled', confirmed, firstFireAt + RECHECK_AFTER_MS);
      }
      if (attemptsLeft-- === 0) return giveUp(confirmed);
      if (pending) await Promise.all(lanes.map((lane) => applyDiff(lane, pending)));
    }
  }

  function run(): Promise<void> {
    requests += 1;
    attemptsLeft = ATTEMPTS;
    // Whatever goes wrong, the pass must end, or no later one could start.
    return (running ??= pass().catch((cause) => {
      noteError(cause);
      giveUp([]);
    }));
  }

  function replan(): void {
    report.set(UPDATING);
    void run();
  }

  return {
    report,
    run,
    runIfDue() {
      if (!running && clock.now() >= dueAt) void run();
    },
    replan,
    resubmit() {
      submitted = new Set();
      replan();
    },
  };
}
