import { wholeSecond } from '../core/candles';
import { everySecond } from '../core/everySecond';
import type { Timers } from '../core/everySecond';
import { createStore } from './store';
import type { Readable } from './store';

/** The second on show, in epoch ms. Everything that displays time reads this one value. */
export interface Ticker extends Readable<number> {
  run(): void;
  pause(): void;
}

export function createTicker(clock: Timers): Ticker {
  const second = createStore(wholeSecond(clock.now()));
  const publish = (nowMs: number): void => second.set(wholeSecond(nowMs));
  let stop: (() => void) | undefined;

  return {
    get: second.get,
    subscribe: second.subscribe,
    run() {
      stop?.();
      stop = everySecond(clock, publish);
      publish(clock.now());
    },
    pause: () => stop?.(),
  };
}
