import { mediaReference } from '@fole/core';
import { clipKey } from '../audio/clipStore.js';

/**
 * Decides which shard holds each clip and picture. The first shard to ask for one keeps it, so
 * whatever is free must be placed before whatever is paid.
 */
export function createMedia(clipStore) {
  const place = (shards, homes) => (key, shard) => {
    if (!homes.has(key)) {
      homes.set(key, shard.name);
      if (!shards.has(shard.name)) shards.set(shard.name, { ...shard, keys: [] });
      shards.get(shard.name).keys.push(key);
    }
    return mediaReference(homes.get(key), key);
  };
  const audioShards = new Map();
  const pictureShards = new Map();
  const placeClip = place(audioShards, new Map());
  const placePicture = place(pictureShards, new Map());
  const clips = new Map();

  return {
    audioShards,
    pictureShards,
    picture: (name, shard) => (name ? placePicture(name, shard) : null),
    /** Null for a line that is not voiced yet. */
    clip(utterance, shard) {
      if (!utterance.speech) return null;
      const said = `${utterance.voice} ${utterance.speech}`;
      if (!clips.has(said)) {
        const key = clipKey(utterance);
        clips.set(said, clipStore.has(key) ? placeClip(key, shard) : null);
      }
      return clips.get(said);
    },
  };
}

export const commonShard = (name) => ({ name, pack: 'common', free: true });

/** Shards are kept small, because one changed clip makes clients download its whole shard again. */
export const shardOf = (kind, { id, level, free }) => ({
  name: `${kind}-${id}`,
  pack: level.toLowerCase(),
  free,
});
