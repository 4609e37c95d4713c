import { sameRecord } from '@fole/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { joinProgress, NO_PROGRESS } from '../slices/progress';
import { bucketOf, encode, folderPrefix, parseBucketKey } from './layout';
import { readValues } from './read';

// Some Android phones cannot read back a value over 1 MB, and a character can take three bytes.
const LONGEST_TEXT = 333_333;

/** Lays a change over what a key holds, so that nothing written by another tab is overwritten. */
function combine(key, held, change) {
  const address = parseBucketKey(key);
  if (!held || !address) return { ...held, ...change };
  return bucketOf([held, change].reduce(joinProgress, NO_PROGRESS), address);
}

/** Holds changes until storage has taken them. Whatever a failed `flush` did not write stays. */
export function createWriteQueue() {
  const waiting = new Map();
  const discarded = new Set();

  async function write(changes) {
    const stored = await readValues(changes.map(([key]) => key));
    const texts = changes
      .map(([key, change]) => [key, combine(key, stored.get(key), change)])
      .filter(([key, value]) => !sameRecord(value, stored.get(key)))
      .map(([key, value]) => [key, encode(value)]);
    const tooLong = texts.filter(([, text]) => text.length > LONGEST_TEXT).map(([key]) => key);
    const fitting = texts.filter(([key]) => !tooLong.includes(key));
    if (fitting.length) await AsyncStorage.multiSet(fitting);

    for (const [key, change] of changes) {
      if (waiting.get(key) === change && !tooLong.includes(key)) waiting.delete(key);
    }
    if (tooLong.length) throw new RangeError(`Too large to save: ${tooLong.join(', ')}`);
  }

  const inFolder = (folder) => (key) => key.startsWith(folderPrefix(folder));

  async function remove(folder) {
    const keys = (await AsyncStorage.getAllKeys()).filter(inFolder(folder));
    if (keys.length && discarded.has(folder)) await AsyncStorage.multiRemove(keys);
    discarded.delete(folder);
  }

  return {
    isEmpty: () => waiting.size === 0 && discarded.size === 0,

    waitingFor: (key) => waiting.get(key),

    add: (key, change) => waiting.set(key, combine(key, waiting.get(key), change)),

    /** Follows the owner slice: its folder stays, and the one that it discarded goes. */
    setOwner(owner) {
      discarded.delete(owner.folder);
      if (!owner.discarded) return;
      discarded.add(owner.discarded);
      for (const key of [...waiting.keys()].filter(inFolder(owner.discarded))) waiting.delete(key);
    },

    /**
     * Records go first, then the cursor and owner that count on them, and only then is an old
     * folder removed. So the app can be closed between any two steps without loss.
     */
    async flush() {
      const changes = [...waiting];
      const folders = [...discarded];
      await write(changes.filter(([key]) => parseBucketKey(key)));
      await write(changes.filter(([key]) => !parseBucketKey(key)));
      for (const folder of folders) await remove(folder);
    },
  };
}
