import { slicesLoaded } from '../actions';
import { DEVICE_SLICES } from '../deviceSlices';
import { recordsMerged } from '../slices/progress';
import { runtimeSlice, saveEnded, selectSaveFailed } from '../slices/runtime';
import { tick } from '../thunks/clock';
import { changesBetween } from './changes';
import { bucketOf, parseBucketKey, sliceKey } from './layout';
import { onOtherTabWrite } from './otherTabs';
import { readState, readValues, sliceState } from './read';
import { createWriteQueue } from './writeQueue';

/**
 * Saves each change of a store that was made from `readState`, and takes in what other tabs save.
 * A failed save is tried again at the next change, which the clock brings within a minute.
 * @returns {() => void} stops saving
 */
export function startSaving(store) {
  const queue = createWriteQueue();
  let seen = store.getState();
  let saving = false;

  function report(failed) {
    if (failed !== selectSaveFailed(store.getState())) store.dispatch(saveEnded({ failed }));
  }

  async function save() {
    if (saving || queue.isEmpty()) return;
    saving = true;
    try {
      // Lets the other actions of the same tap join this write.
      await Promise.resolve();
      while (!queue.isEmpty()) await queue.flush();
      report(false);
    } catch {
      report(true);
    }
    saving = false;
  }

  function onChange() {
    const state = store.getState();
    if (state.owner !== seen.owner) queue.setOwner(state.owner);
    for (const [key, change] of changesBetween(seen, state)) queue.add(key, change);
    seen = state;
    save();
  }

  /** These slices came from storage, so they are not written back. */
  function adopt(slices) {
    seen = { ...seen, ...slices };
    store.dispatch(slicesLoaded(slices));
  }

  async function takeIn(key) {
    if (key === sliceKey('owner')) {
      // As in the tab that made the change, another owner's XP is counted under a new device id.
      return adopt({ ...(await readState()), runtime: runtimeSlice.getInitialState() });
    }

    const slice = DEVICE_SLICES.find(({ name }) => sliceKey(name) === key);
    const address = parseBucketKey(key);
    const value = slice || address ? (await readValues([key])).get(key) : undefined;
    if (!value) return;
    // The clock of a background tab runs late, and it must agree with the other about the date.
    store.dispatch(tick());
    if (slice) {
      adopt({ [slice.name]: sliceState(slice, { ...value, ...queue.waitingFor(key) }) });
    } else if (address.folder === seen.owner.folder) {
      store.dispatch(recordsMerged(value));
      // If both tabs wrote this bucket at the same instant, this puts back what ours had.
      queue.add(key, bucketOf(seen.progress, address));
      save();
    }
  }

  const stops = [
    store.subscribe(onChange),
    onOtherTabWrite((key) => takeIn(key).catch(() => report(true))),
  ];
  queue.setOwner(seen.owner);
  return () => stops.forEach((stop) => stop());
}
