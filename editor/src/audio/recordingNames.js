const MAX_SLUG_LENGTH = 30;
const CLIP_KEY = /(?<![\da-z])[\da-f]{12}(?![\da-z])/g;

/** An ASCII slug of `text` for people to read, then the `key`, which alone identifies the clip. */
export function formatRecordingName({ text, key }) {
  const letters = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z ]/g, '');
  const slug = letters.slice(0, MAX_SLUG_LENGTH).trim().replace(/ +/g, '-');
  return `${slug}-${key}.wav`;
}

/** The possible clip keys in `fileName`, whatever a recorder or file manager added around them. */
export const findClipKeys = (fileName) => fileName.toLowerCase().match(CLIP_KEY) ?? [];
