/** The pack format that this release writes and reads. */
export const PACK_FORMAT = 1;

export const PACK_NAMES = ['common', 'a1', 'a2', 'b1'];

/** The manifest's path in a directory of built packs. */
export const MANIFEST_PATH = 'manifest.fole';

/** Where things stand inside the packs. A `.fole` file is JSON. */
export const packPaths = {
  catalogue: 'catalogue.fole',
  lexicon: 'lexicon.fole',
  knownForms: 'known-forms.fole',
  levelTest: 'level-test.fole',
  firstPhrases: 'first-phrases.fole',
  sounds: 'sounds.fole',
  spokenParts: 'spoken-parts.fole',
  unit: (id) => `units/${id}.fole`,
  place: (id) => `places/${id}.fole`,
  pictures: (shard) => `pictures/${shard}.fole`,
  audio: (shard) => `audio/${shard}.mp3`,
  audioIndex: (shard) => `audio-index/${shard}.fole`,
};

/** An `audioFile` or `imageFile` names one entry of a shard. */
export const mediaReference = (shard, key) => `${shard}#${key}`;

export function parseMediaReference(reference) {
  const [shard, key] = reference.split('#');
  return { shard, key };
}

export const getContentType = (path) => (path.endsWith('.mp3') ? 'audio/mpeg' : 'application/json');
