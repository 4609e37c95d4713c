const KEPT_CLIPS = 2;
const addresses = [];

/** Joins byte ranges of audio files into one clip, and returns its address. */
export function joinSlices(slices) {
  const parts = slices.map(({ file, offset, length }) => file.slice(offset, offset + length));
  addresses.push(URL.createObjectURL(new Blob(parts, { type: 'audio/mpeg' })));
  if (addresses.length > KEPT_CLIPS) URL.revokeObjectURL(addresses.shift());
  return addresses.at(-1);
}
