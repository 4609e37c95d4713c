import wavefile from 'wavefile';

const FORMAT_NAMES = { 1: 'pcm', 3: 'float' };
const EXTENSIBLE_FORMAT = 0xfffe;

/** Each reads one sample in the range -1 to 1. wavefile's own conversion takes a second a file. */
const SAMPLE_READERS = {
  pcm8: (data, offset) => (data.readUInt8(offset) - 2 ** 7) / 2 ** 7,
  pcm16: (data, offset) => data.readInt16LE(offset) / 2 ** 15,
  pcm24: (data, offset) => data.readIntLE(offset, 3) / 2 ** 23,
  pcm32: (data, offset) => data.readInt32LE(offset) / 2 ** 31,
  float32: (data, offset) => data.readFloatLE(offset),
  float64: (data, offset) => data.readDoubleLE(offset),
};

/** Decodes an uncompressed little-endian WAV file to `{channels, sampleRate}`. */
export function decodeWav(bytes) {
  const wav = new wavefile.WaveFile(bytes);
  const { audioFormat, subformat, numChannels, sampleRate, bitsPerSample, blockAlign } = wav.fmt;
  const format = audioFormat === EXTENSIBLE_FORMAT ? subformat[0] : audioFormat;
  const readSample = SAMPLE_READERS[`${FORMAT_NAMES[format]}${bitsPerSample}`];
  if (!readSample || wav.container === 'RIFX') {
    throw new Error(`unsupported ${wav.container} format ${format} with ${bitsPerSample} bits`);
  }

  const data = Buffer.from(wav.data.samples);
  const channels = Array.from({ length: numChannels }, (_, channelIndex) => {
    const channelOffset = (channelIndex * bitsPerSample) / 8;
    const samples = new Float32Array(Math.floor(data.length / blockAlign));
    for (let index = 0; index < samples.length; index++) {
      samples[index] = readSample(data, index * blockAlign + channelOffset);
    }
    return samples;
  });
  return { channels, sampleRate };
}
