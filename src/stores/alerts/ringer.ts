import { ringKey } from '../../core/alertRequest';
import type { Alert } from '../../core/alertRequest';
import type { Services } from '../../services/Services';
import type { SoundOutcome } from '../../services/sound/Speaker';
import type { Toasts } from '../toasts';
import type { RingGate } from './ringGate';

/**
 * Who found the alert due: the scheduler that held it, or the app's own timer. `discarded` is one
 * that has passed the gate, but that the phone then threw away.
 */
export type RingSource = 'scheduler' | 'app' | 'discarded';

/** `dropped`: the gate stopped it. `system`: the phone's notification makes the sound. */
export type RingOutcome = SoundOutcome | 'dropped' | 'system';

/** The one exit for every ring while the app runs. */
export interface Ringer {
  ring(alert: Alert, source: RingSource): Promise<RingOutcome>;
}

export function createRinger(
  { scheduler, speaker }: Services,
  gate: RingGate,
  toasts: Toasts,
): Ringer {
  return {
    async ring(alert, source) {
      if (source !== 'discarded' && !gate(alert)) return 'dropped';
      if (source === 'scheduler' && !scheduler.notify) return 'system';

      const outcome = await speaker.ring(ringKey(alert), alert.sound);
      // One sound: a browser's notification brings its own only when the page's did not play.
      if (outcome === 'silent' || (outcome === 'played' && source === 'scheduler')) {
        await scheduler.notify?.(alert, outcome === 'played').catch(toasts.errorHandler('notify'));
      }
      return outcome;
    },
  };
}
