import { EMPTY_PROGRESS } from '@fole/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEVICE_SLICES } from '../deviceSlices';
import { GUEST_FOLDER } from '../slices/owner';
import { cursorKey, damagedKey, decode, folderPrefix, parseBucketKey, sliceKey } from './layout';

/** The stored values of `keys`, as a Map. A damaged one throws, unless `onDamaged` takes it. */
export async function readValues(keys, onDamaged) {
  const values = new Map();
  for (const [key, text] of keys.length ? await AsyncStorage.multiGet(keys) : []) {
    try {
      if (typeof text === 'string') values.set(key, decode(key, text));
    } catch (error) {
      if (!onDamaged || error.reason !== 'damaged') throw error;
      await onDamaged(key, text);
    }
  }
  return values;
}

async function setAside(key, text) {
  await AsyncStorage.setItem(damagedKey(key), text);
  await AsyncStorage.removeItem(key);
}

const emptyShelves = () =>
  Object.fromEntries(Object.keys(EMPTY_PROGRESS).map((name) => [name, {}]));

async function readProgress(allKeys, folder, salvage) {
  let damaged = false;
  // Without its cursor, an account gets back from the server whatever is set aside.
  const onDamaged = async (key, text) => {
    await AsyncStorage.removeItem(cursorKey(folder));
    await setAside(key, text);
    damaged = true;
  };
  const keys = allKeys.filter((key) => key.startsWith(folderPrefix(folder)));
  const values = await readValues(keys, salvage && onDamaged);

  const cursor = damaged ? null : (values.get(cursorKey(folder))?.cursor ?? null);
  const progress = { records: emptyShelves(), unsynced: emptyShelves(), cursor };
  for (const [key, { records, unsynced }] of values) {
    const { shelf, bucket } = parseBucketKey(key) ?? {};
    if (!(shelf in EMPTY_PROGRESS)) continue;
    progress.records[shelf][bucket] = records;
    progress.unsynced[shelf][bucket] = unsynced;
  }
  return progress;
}

/**
 * What an account left on this device. Signing in fetches everything again, which mends whatever
 * was damaged or lost meanwhile.
 */
export const readWaitingProgress = async (folder) => ({
  ...(await readProgress(await AsyncStorage.getAllKeys(), folder, true)),
  cursor: null,
});

export const sliceState = (slice, fields) => ({ ...slice.getInitialState(), ...fields });

/**
 * Reads every saved slice, or rejects. It writes nothing, unless `salvage` asks that damaged
 * values be set aside so that the rest can open.
 */
export async function readState({ salvage = false } = {}) {
  const [allKeys, values] = await Promise.all([
    AsyncStorage.getAllKeys(),
    readValues(
      DEVICE_SLICES.map(({ name }) => sliceKey(name)),
      salvage && setAside,
    ),
  ]);
  const state = Object.fromEntries(
    DEVICE_SLICES.map((slice) => [slice.name, sliceState(slice, values.get(sliceKey(slice.name)))]),
  );
  if (!values.has(sliceKey('owner'))) {
    // A guest's progress is still found when the value that named its folder was lost.
    const folders = allKeys.map((key) => parseBucketKey(key)?.folder);
    state.owner.folder = folders.find((name) => name?.startsWith(GUEST_FOLDER)) ?? GUEST_FOLDER;
  }
  return { ...state, progress: await readProgress(allKeys, state.owner.folder, salvage) };
}
