import { MPEGDecoder } from 'mpg123-decoder';
import { createMp3Encoder } from 'wasm-media-encoders';

const CLIP_FORMAT = { channels: 1, bitrate: 32, outputSampleRate: 24000 };

let encoderPromise;

/** Encodes mono audio of any `sampleRate` in `CLIP_FORMAT`, without tags. */
export async function encodeMp3({ samples, sampleRate }) {
  encoderPromise ??= createMp3Encoder();
  const encoder = await encoderPromise;
  encoder.configure({ ...CLIP_FORMAT, sampleRate });
  // The encoder reuses its output buffer, so the frames are copied before `finalize`.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}

/** Decodes `bytes` to `{channels, sampleRate}`. Invalid data gives channels without samples. */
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
