import wavefile from 'wavefile';

const TONE_HZ = 220;

/** A sine tone with `paddingSeconds` of silence at each end. */
export function createTone({ seconds, amplitude = 0.3, sampleRate = 22050, paddingSeconds = 0 }) {
  const paddingLength = Math.round(paddingSeconds * sampleRate);
  const toneLength = Math.round(seconds * sampleRate);
  const samples = new Float32Array(toneLength + 2 * paddingLength);
  for (let index = 0; index < toneLength; index++) {
    const sample = amplitude * Math.sin((2 * Math.PI * TONE_HZ * index) / sampleRate);
    samples[paddingLength + index] = Math.max(-1, Math.min(1, sample));
  }
  return { samples, sampleRate };
}

export const concatenateAudio = (...parts) => ({
  samples: Float32Array.from(parts.flatMap(({ samples }) => [...samples])),
  sampleRate: parts[0].sampleRate,
});

export const getDuration = ({ samples, sampleRate }) => samples.length / sampleRate;

/** A WAV file with one channel for each mono audio in `channels`. */
export function encodeWav(channels, bitDepth = '16') {
  const wav = new wavefile.WaveFile();
  const channelSamples = channels.map(({ samples }) => [...samples]);
  wav.fromScratch(channels.length, channels[0].sampleRate, '32f', channelSamples);
  wav.toBitDepth(bitDepth);
  return wav.toBuffer();
}
