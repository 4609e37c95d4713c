import { createHash } from 'node:crypto';
import { PACK_FORMAT, PACK_NAMES, packPaths } from '@fole/core';
import { pictureSvg } from '../course/pictures.js';
import { catalogueOf } from './catalogue.js';
import { commonShard, shardOf } from './media.js';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const json = (value) => Buffer.from(JSON.stringify(value));

/** A shard's clips end to end, and where each starts and how long it is. */
function joinClips(keys, clipStore) {
  const clips = keys.map((key) => clipStore.read(key));
  const index = {};
  let offset = 0;
  keys.forEach((key, at) => {
    index[key] = [offset, clips[at].length];
    offset += clips[at].length;
  });
  return { audio: Buffer.concat(clips), index };
}

function* filesOf(built, clipStore) {
  const file = (path, bytes, { pack, free } = commonShard()) => ({ path, bytes, pack, free });
  yield file(packPaths.catalogue, json(catalogueOf(built)));
  yield file(packPaths.lexicon, json(built.words));
  for (const part of ['knownForms', 'levelTest', 'firstPhrases', 'sounds', 'spokenParts']) {
    yield file(packPaths[part], json(built[part]));
  }
  for (const unit of built.units)
    yield file(packPaths.unit(unit.id), json(unit), shardOf('unit', unit));
  for (const place of built.places) {
    yield file(packPaths.place(place.id), json(place), shardOf('place', place));
  }
  for (const { name, keys } of built.media.pictureShards.values()) {
    yield file(
      packPaths.pictures(name),
      json(Object.fromEntries(keys.map((key) => [key, pictureSvg(key)]))),
    );
  }
  for (const shard of built.media.audioShards.values()) {
    const { audio, index } = joinClips(shard.keys, clipStore);
    yield file(packPaths.audio(shard.name), audio, shard);
    yield file(packPaths.audioIndex(shard.name), json(index), shard);
  }
}

/** The bytes of a pack's file list. Their SHA-256 is the pack's checksum. */
export const serializeFileList = (files) => json(files);

/**
 * Groups `allFiles`, each `{path, bytes, pack, free}`, into the four packs.
 * @returns {{manifest: {checksum: string, packs: object[]}, contents: Map<string, Buffer>}}
 */
export function packFiles(allFiles) {
  const packs = PACK_NAMES.map((name) => {
    const files = allFiles
      .filter((file) => file.pack === name)
      .map(({ path, bytes, free }) => ({
        path,
        checksum: sha256(bytes),
        size: bytes.length,
        free,
      }));
    return { name, format: PACK_FORMAT, checksum: sha256(serializeFileList(files)), files };
  });
  return {
    manifest: { checksum: sha256(json(packs)), packs },
    contents: new Map(allFiles.map(({ path, bytes }) => [path, bytes])),
  };
}

/** Serializes a built course: its manifest, and the contents of each file by path. */
export const packCourse = (built, clipStore) => packFiles([...filesOf(built, clipStore)]);
