import type { Clock } from './Clock';
import { plainClock } from './plain';

interface Waiting {
  dueAt: number;
  fire(): void;
}

/**
 * A hidden tab's timers are held back by up to a minute, but a worker's are not. While the page is
 * hidden each timer also runs in the worker, and whichever ends first fires it.
 */
export function createSystemClock(): Clock {
  const worker = new Worker('timer-worker.js');
  const waiting = new Map<number, Waiting>();
  let lastId = 0;

  function runInWorker({ dueAt }: Waiting, id: number): void {
    if (document.hidden) worker.postMessage({ id, delayMs: Math.ceil(dueAt - performance.now()) });
  }

  worker.onmessage = ({ data: id }: MessageEvent<number>) => waiting.get(id)?.fire();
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
