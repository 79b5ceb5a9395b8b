import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import inPlace from '../../../sounds/in-place.wav';
import saved from '../../../sounds/saved.wav';
import unknown from '../../../sounds/unknown.wav';
import wrongPlace from '../../../sounds/wrong-place.wav';
import type { Feedback } from '../device/device.ts';

// Without this, each sound would pause the driver's music or spoken directions.
setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true }).catch(
  console.error,
);

// Loaded at launch, so that the first scan's sound is not late.
const PLAYERS: Record<Feedback, AudioPlayer> = {
  inPlace: createAudioPlayer(inPlace),
  wrongPlace: createAudioPlayer(wrongPlace),
  unknown: createAudioPlayer(unknown),
  saved: createAudioPlayer(saved),
};

export function playSound(feedback: Feedback): void {
  const player = PLAYERS[feedback];
  // A player that has finished stays at the end of its sound.
  player
    .seekTo(0)
    .then(() => player.play())
    .catch(console.error);
}
