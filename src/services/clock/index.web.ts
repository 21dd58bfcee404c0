import type { Clock } from './Clock';
import { plainClock } from './plain';

const WORKER_AFTER_MS = 2000;

interface Waiting {
  dueAt: number;
  fire(): void;
}

/**
 * A hidden tab's timers are held back by up to a minute, but a worker's are not. While the page is
 * hidden each timer also runs in the worker, and whichever ends first fires it.
 */
export function createSystemClock(): Clock {
  const waiting = new Map<number, Waiting>();
  let lastId = 0;
  let worker: Worker | undefined;

  function startWorker(): Worker {
    worker ??= new Worker('timer-worker.js');
    worker.onmessage ??= ({ data: id }: MessageEvent<number>) => waiting.get(id)?.fire();
    return worker;
  }

  function runInWorker({ dueAt }: Waiting, id: number): void {
    if (!document.hidden) return;
    startWorker().postMessage({ id, delayMs: Math.ceil(dueAt - performance.now()) });
  }

  // Once the first countdown is drawn, and while its file is still sure to be within reach.
  plainClock.setTimer(startWorker, WORKER_AFTER_MS);
  document.addEventListener('visibilitychange', () => waiting.forEach(runInWorker));

  return {
    ...plainClock,
    setTimer(callback, delayMs) {
      const id = ++lastId;
      const cancelOnPage = plainClock.setTimer(fire, delayMs);
      const timer = { dueAt: performance.now() + delayMs, fire };

      function cancel(): void {
        cancelOnPage();
        waiting.delete(id);
      }
      function fire(): void {
        cancel();
        callback();
      }

      waiting.set(id, timer);
      runInWorker(timer, id);
      return cancel;
    },
  };
}
