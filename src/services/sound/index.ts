import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { SOUNDS } from '../../core/timeframes';
import type { SoundName } from '../../core/timeframes';
import { SOUND_FILES } from './files';
import type { SoundOutcome, Speaker, SpeakerHooks } from './Speaker';

export function createSystemSpeaker(): Speaker {
  // Loaded ahead, so that a ring waits for no file.
  const players = new Map(
    SOUNDS.map((name) => [
      name,
      createAudioPlayer(SOUND_FILES[name], { keepAudioSessionActive: true }),
    ]),
  );
  let hooks: SpeakerHooks | undefined;

  async function play(sound: SoundName): Promise<SoundOutcome> {
    // The silent switch cannot be read from JavaScript, so every sound comes with a haptic.
    notificationAsync(NotificationFeedbackType.Warning).catch(hooks?.onError);
    try {
      const player = players.get(sound);
      // On Android a finished player restarts on a seek alone, and only `play` checks the ringer.
      player?.pause();
      await player?.seekTo(0);
      player?.play();
      return 'played';
    } catch (cause) {
      hooks?.onError(cause);
      return 'silent';
    }
  }

  return {
    preview: play,
    ring: (_key, sound) => play(sound),
    attach(next) {
      hooks = next;
      setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }).catch(
        next.onError,
      );
    },
  };
}
