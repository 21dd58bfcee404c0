import { Asset } from 'expo-asset';

import { SOUNDS } from '../../core/timeframes';
import type { SoundName } from '../../core/timeframes';
import type { Clock } from '../clock/Clock';
import { SOUND_FILES } from './files';
import type { SoundOutcome, Speaker, SpeakerHooks } from './Speaker';
import { announceAudible, claimRing } from './tabClaim';

/** A hidden tab can leave `play()` pending until it is shown, and would sound the alert then. */
const HIDDEN_START_MS = 400;

const GESTURE_KEYS = new Set(['Enter', ' ']);

/** Plain audio elements, because expo-audio hides the refusal that says a tap is needed. */
export function createSystemSpeaker(clock: Clock): Speaker {
  const players: Partial<Record<SoundName, HTMLAudioElement>> = {};
  const playerOf = (sound: SoundName): HTMLAudioElement =>
    (players[sound] ??= new Audio(Asset.fromModule(SOUND_FILES[sound]).uri));
  let hooks: SpeakerHooks | undefined;
  let blocked = true;

  function setBlocked(next: boolean): void {
    if (blocked && !next) announceAudible().catch(hooks?.onError);
    blocked = next;
    hooks?.onBlockedChange(next);
  }

  function onGesture(): void {
    if (!blocked) return;
    // Safari lifts its block for each element that is loaded during a gesture.
    SOUNDS.map(playerOf).forEach((player) => player.paused && player.load());
    setBlocked(false);
  }

  async function play(sound: SoundName): Promise<SoundOutcome> {
    const player = playerOf(sound);
    // Pausing rejects a pending `play()` with an AbortError.
    const stopWaiting = clock.setTimer(() => document.hidden && player.pause(), HIDDEN_START_MS);
    try {
      player.currentTime = 0;
      await player.play();
      setBlocked(false);
      return 'played';
    } catch (cause) {
      const name = cause instanceof DOMException ? cause.name : null;
      if (name === 'NotAllowedError') setBlocked(true);
      else if (name !== 'AbortError') hooks?.onError(cause);
      return 'silent';
    } finally {
      stopWaiting();
    }
  }

  async function ring(key: string, sound: SoundName): Promise<SoundOutcome> {
    // If the other tabs cannot be asked, two rings are better than none.
    const claimed = await claimRing(clock, key, !blocked).catch(hooks?.onError);
    return claimed === false ? 'elsewhere' : play(sound);
  }

  return {
    preview: play,
    ring,
    attach(next) {
      hooks = next;
      next.onBlockedChange(blocked);
      // The end of a press, so that the note's going cannot move what is being pressed.
      document.addEventListener('click', onGesture, true);
      document.addEventListener('keyup', ({ key }) => GESTURE_KEYS.has(key) && onGesture(), true);
    },
  };
}
