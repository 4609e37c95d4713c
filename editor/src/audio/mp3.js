import { MPEGDecoder } from 'mpg123-decoder';
import { createMp3Encoder } from 'wasm-media-encoders';

const CLIP_FORMAT = { channels: 1, bitrate: 32, outputSampleRate: 24000 };
const SAMPLES_PER_BYTE = CLIP_FORMAT.outputSampleRate / ((CLIP_FORMAT.bitrate * 1000) / 8);

let encoderPromise;
/** Shared, since creating a decoder takes longer than decoding a clip. */
const clipDecoder = new MPEGDecoder();

/** Encodes mono audio of any `sampleRate` in `CLIP_FORMAT`, without tags. */
export async function encodeMp3({ samples, sampleRate }) {
  encoderPromise ??= createMp3Encoder();
  const encoder = await encoderPromise;
  encoder.configure({ ...CLIP_FORMAT, sampleRate });
  // The encoder reuses its output buffer, so the frames are copied before `finalize`.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}

/** Decodes any MP3 file to `{channels, sampleRate}`. Invalid data gives channels without samples. */
export async function decodeMp3(bytes) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  try {
    const { channelData, sampleRate } = decoder.decode(bytes);
    return { channels: channelData, sampleRate };
  } finally {
    decoder.free();
  }
}

/** Decodes a clip to mono audio, or to null unless `bytes` is whole frames of `CLIP_FORMAT`. */
export async function decodeClip(bytes) {
  await clipDecoder.ready;
  const { channelData, samplesDecoded, sampleRate } = clipDecoder.decode(bytes);
  if (samplesDecoded > 0 && samplesDecoded === bytes.length * SAMPLES_PER_BYTE) {
    return { samples: channelData[0], sampleRate };
  }
  // Leftover bytes in the decoder's buffer would corrupt the next clip.
  await clipDecoder.reset();
  return null;
}
