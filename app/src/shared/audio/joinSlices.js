import { File, FileMode, Paths } from 'expo-file-system';

// A few names take turns, so that the clip still in the player is never overwritten.
const CACHED_CLIPS = 8;
let written = 0;

function readSlice({ file, offset, length }) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Joins byte ranges of audio files into one clip, and returns its address. */
export function joinSlices(slices) {
  written += 1;
  const clip = new File(Paths.cache, `clip-${written % CACHED_CLIPS}.mp3`);
  slices.forEach((slice, at) => clip.write(readSlice(slice), { append: at > 0 }));
  return clip.uri;
}
