// Synthesises the four alert sounds as 16-bit mono PCM, which iOS, Android and browsers all play.
import { writeFileSync } from 'node:fs';

const RATE = 22050;
const PEAK = 0.89;

const sine = (hertz, t) => Math.sin(2 * Math.PI * hertz * t);

/** A struck object: partials of [hertz, level, seconds to decay], silent before the strike. */
const strike = (partials, t) =>
  t < 0
    ? 0
    : Math.min(1, t / 0.001) *
      partials.reduce(
        (sum, [hertz, level, decay]) => sum + level * sine(hertz, t) * Math.exp(-t / decay),
        0,
      );

const beep = (t, length) =>
  t < 0 || t > length
    ? 0
    : Math.sin((Math.PI * t) / length) ** 0.4 * (sine(988, t) + 0.25 * sine(1976, t));

const CLICK = [
  [2600, 1, 0.022],
  [4100, 0.5, 0.01],
];
const BELL = [
  [1320, 1, 0.4],
  [2640, 0.5, 0.25],
  [3640, 0.35, 0.15],
  [660, 0.3, 0.5],
];
const BLOCK = [
  [540, 1, 0.05],
  [1410, 0.45, 0.02],
  [2300, 0.2, 0.008],
];

const SOUNDS = {
  tick: { seconds: 0.4, wave: (t) => strike(CLICK, t) + strike(CLICK, t - 0.16) },
  bell: { seconds: 1.6, wave: (t) => strike(BELL, t) },
  pulse: { seconds: 0.6, wave: (t) => beep(t, 0.11) + beep(t - 0.19, 0.11) + beep(t - 0.38, 0.18) },
  wood: { seconds: 0.6, wave: (t) => strike(BLOCK, t) + 0.8 * strike(BLOCK, (t - 0.2) * 0.8) },
};

function toWav(samples) {
  const bytes = samples.length * 2;
  const file = Buffer.alloc(44 + bytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(36 + bytes, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // mono
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(bytes, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 32767), 44 + index * 2));
  return file;
}

for (const [name, { seconds, wave }] of Object.entries(SOUNDS)) {
  const fadeOut = (t) => Math.min(1, (seconds - t) / 0.03);
  const raw = Array.from({ length: seconds * RATE }, (_, i) => wave(i / RATE) * fadeOut(i / RATE));
  const gain = PEAK / raw.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  writeFileSync(
    new URL(`../assets/sounds/${name}.wav`, import.meta.url),
    toWav(raw.map((sample) => sample * gain)),
  );
}
