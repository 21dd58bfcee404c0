import { Asset } from 'expo-asset';

import { SOUNDS } from '../../core/timeframes';
import type { SoundName } from '../../core/timeframes';
import { SOUND_FILES } from './files';
import type { SoundOutcome, Speaker, SpeakerHooks } from './Speaker';
import { announceAudible, claimRing } from './tabClaim';

const GESTURE_KEYS = new Set(['Enter', ' ']);

/** Plain audio elements, because expo-audio hides the refusal that says a tap is needed. */
export function createSystemSpeaker(): Speaker {
  const players = new Map(
    SOUNDS.map((name) => [name, new Audio(Asset.fromModule(SOUND_FILES[name]).uri)]),
  );
  let hooks: SpeakerHooks | undefined;
  let blocked = true;

  function setBlocked(next: boolean): void {
    if (blocked && !next) announceAudible();
    blocked = next;
    hooks?.onBlockedChange(next);
  }

  function onGesture(): void {
    if (!blocked) return;
    // Safari lifts its block for each element that is loaded during a gesture.
    players.forEach((player) => player.paused && player.load());
    setBlocked(false);
  }

  async function play(sound: SoundName): Promise<SoundOutcome> {
    const player = players.get(sound);
    try {
      if (player) player.currentTime = 0;
      await player?.play();
      setBlocked(false);
      return 'played';
    } catch (cause) {
      if (cause instanceof DOMException && cause.name === 'NotAllowedError') setBlocked(true);
      else hooks?.onError(cause);
      return 'silent';
    }
  }

  return {
    preview: play,
    ring: async (key, sound) => ((await claimRing(key, !blocked)) ? play(sound) : 'elsewhere'),
    attach(next) {
      hooks = next;
      next.onBlockedChange(blocked);
      // The end of a press, so that the note's going cannot move what is being pressed.
      document.addEventListener('click', onGesture, true);
      document.addEventListener('keyup', ({ key }) => GESTURE_KEYS.has(key) && onGesture(), true);
    },
  };
}
