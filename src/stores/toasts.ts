import type { Timers } from '../core/everySecond';
import { t } from '../i18n';
import type { Messages } from '../i18n/en';
import { createStore } from './store';
import type { Readable } from './store';

const SHOWN_MS = { good: 3000, bad: 7000 };

type Fault = keyof Messages['fault'];

export interface Notice {
  tone: keyof typeof SHOWN_MS;
  text: string;
  cause?: string;
}

/** The toast: one passing message at a time. */
export interface Notices {
  current: Readable<Notice | null>;
  say(text: string): void;
  fault(fault: Fault, cause?: unknown): void;
  /** A rejection handler that shows the fault with its cause. */
  faultOf(fault: Fault): (cause: unknown) => void;
}

export function describeCause(cause: unknown): string | undefined {
  if (cause === undefined) return undefined;
  return cause instanceof Error ? cause.message : String(cause);
}

export function createNotices(clock: Timers): Notices {
  const current = createStore<Notice | null>(null);
  let cancelHide: (() => void) | undefined;

  function show(notice: Notice): void {
    cancelHide?.();
    cancelHide = clock.setTimer(() => current.set(null), SHOWN_MS[notice.tone]);
    current.set(notice);
  }

  function fault(name: Fault, cause?: unknown): void {
    show({ tone: 'bad', text: t(`fault.${name}`), cause: describeCause(cause) });
  }

  return {
    current,
    say: (text) => show({ tone: 'good', text }),
    fault,
    faultOf: (name) => (cause) => fault(name, cause),
  };
}
