import type { Timers } from '../core/everySecond';
import { t } from '../i18n';
import type { Messages } from '../i18n/en';
import { createStore } from './store';
import type { Readable } from './store';

const SHOWN_MS = { good: 3000, bad: 7000 };

type Fault = keyof Messages['fault'];

export interface ToastMessage {
  tone: keyof typeof SHOWN_MS;
  text: string;
  cause?: string;
}

/** The toast: one passing message at a time. */
export interface Toasts {
  current: Readable<ToastMessage | null>;
  show(text: string): void;
  showError(fault: Fault, cause?: unknown): void;
  /** A rejection handler that shows the fault with its cause. */
  errorHandler(fault: Fault): (cause: unknown) => void;
}

export function describeCause(cause: unknown): string | undefined {
  if (cause === undefined) return undefined;
  return cause instanceof Error ? cause.message : String(cause);
}

export function createToasts(clock: Timers): Toasts {
  const current = createStore<ToastMessage | null>(null);
  let cancelHide: (() => void) | undefined;

  function display(toast: ToastMessage): void {
    cancelHide?.();
    cancelHide = clock.setTimer(() => current.set(null), SHOWN_MS[toast.tone]);
    current.set(toast);
  }

  function showError(name: Fault, cause?: unknown): void {
    display({ tone: 'bad', text: t(`fault.${name}`), cause: describeCause(cause) });
  }

  return {
    current,
    show: (text) => display({ tone: 'good', text }),
    showError,
    errorHandler: (name) => (cause) => showError(name, cause),
  };
}
