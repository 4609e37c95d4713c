import fs from 'node:fs';
import { computeRms } from './levels.js';
import { decodeMp3 } from './mp3.js';
import { decodeWav } from './wav.js';

const MAX_FILE_MEGABYTES = 50;
const SAMPLE_RATE_LIMITS = { min: 8000, max: 192_000 };
/** An ID3 tag, or the sync word of an MPEG frame. */
const MP3_SIGNATURE = /^(ID3|\xff[\xe0-\xff])/;
const UNREADABLE = 'it cannot be read: save it again as an uncompressed WAV or an MP3 file';

/** The content decides the format, since recorders and people mislabel files. */
async function decodeRecording(bytes) {
  const isMp3 = MP3_SIGNATURE.test(bytes.toString('latin1', 0, 3));
  try {
    return isMp3 ? await decodeMp3(bytes) : decodeWav(bytes);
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
