import fs from 'node:fs';
import wavefile from 'wavefile';
import { computeRms } from './levels.js';
import { decodeMp3 } from './mp3.js';

const MAX_FILE_MEGABYTES = 50;
const SAMPLE_RATE_LIMITS = { min: 8000, max: 192_000 };
const WAV_FORMAT = { pcm: 1, float: 3, extensible: 0xfffe };
const UNREADABLE = 'it cannot be read: save it again as an uncompressed WAV or an MP3 file';

function decodeWav(bytes) {
  const wav = new wavefile.WaveFile(bytes);
  const { audioFormat, subformat, numChannels, sampleRate, bitsPerSample } = wav.fmt;
  const format = audioFormat === WAV_FORMAT.extensible ? subformat[0] : audioFormat;
  if (format !== WAV_FORMAT.pcm && format !== WAV_FORMAT.float) {
    throw new Error(`unsupported WAV format ${format}`);
  }
  // wavefile mistakes extensible 32-bit floats for integers, so they must not be converted.
  if (format === WAV_FORMAT.pcm || bitsPerSample !== 32) wav.toBitDepth('32f');
  const { buffer, length } = new Uint8Array(wav.data.samples);
  const interleaved = new Float32Array(buffer, 0, Math.floor(length / 4));
  const channels = Array.from({ length: numChannels }, (_, channelIndex) =>
    interleaved.filter((_sample, index) => index % numChannels === channelIndex),
  );
  return { channels, sampleRate };
}

/** The content decides the format, since recorders and people mislabel files. */
async function decodeRecording(bytes) {
  const isWav = bytes.toString('latin1', 8, 12) === 'WAVE';
  try {
    return isWav ? decodeWav(bytes) : await decodeMp3(bytes);
  } catch (cause) {
    throw new Error(UNREADABLE, { cause });
  }
}

/** An offset would be measured as signal, and the silence would not be trimmed. */
function removeDcOffset(samples) {
  const mean = samples.reduce((sum, sample) => sum + sample, 0) / samples.length;
  return samples.map((sample) => sample - mean);
}

/** One microphone often fills only one channel, and a downmix would hide clipping. */
const selectLoudestChannel = (channels) =>
  channels.toSorted((left, right) => computeRms(right) - computeRms(left))[0];

/** Reads the WAV or MP3 file at `filePath` as mono audio, or throws the reason why it cannot. */
export async function readRecording(filePath) {
  if (!/\.(wav|mp3)$/i.test(filePath)) throw new Error('it is not a WAV or MP3 file');
  if (fs.statSync(filePath).size > MAX_FILE_MEGABYTES * 1e6) {
    throw new Error(`it is over ${MAX_FILE_MEGABYTES} MB: save one line in each file`);
  }
  const { channels, sampleRate } = await decodeRecording(fs.readFileSync(filePath));
  if (!channels[0]?.length) throw new Error(UNREADABLE);
  const { min, max } = SAMPLE_RATE_LIMITS;
  if (sampleRate < min || sampleRate > max) {
    throw new Error(`its sample rate of ${sampleRate} Hz is not between ${min} and ${max} Hz`);
  }
  return { samples: selectLoudestChannel(channels.map(removeDcOffset)), sampleRate };
}
