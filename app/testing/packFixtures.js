// A small course, the app's bundle of it, and a server that publishes new versions of it.
import { createHash } from 'node:crypto';
import { listManifestFiles, MANIFEST_PATH, PACK_FORMAT, packPaths } from '@fole/core';
import { File, Paths } from 'expo-file-system';

export const FREE_PATH = packPaths.unit('cafe');
export const PAID_PATH = packPaths.unit('bank');
export const COMMON_PATH = packPaths.lexicon;

const CATALOGUE = { units: [{ id: 'cafe', index: 1, free: true, lessons: [{ id: 'cafe1' }] }] };

const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');

/** One version of the course. Each text is the JSON contents of a file in a different pack. */
export function createVersion({
  commonText = 'common 1',
  freeText = 'free 1',
  paidText = 'paid 1',
  format = PACK_FORMAT,
} = {}) {
  const bodies = new Map();
  function addBody(value) {
    const body = JSON.stringify(value);
    bodies.set(computeSha256(body), body);
    return { checksum: computeSha256(body), size: body.length };
  }
  function createPack(name, valuesByPath) {
    const files = Object.entries(valuesByPath).map(([path, value]) => ({
      ...addBody(value),
      path,
      free: path !== PAID_PATH,
    }));
    return { ...addBody(files), name, format, files };
  }

  const packs = [
    createPack('common', { [packPaths.catalogue]: CATALOGUE, [COMMON_PATH]: commonText }),
    createPack('a1', { [FREE_PATH]: freeText }),
    createPack('b1', { [PAID_PATH]: paidText }),
  ];
  return { manifest: { checksum: computeSha256(JSON.stringify(packs)), packs }, bodies };
}

const getAssetFile = (path) => new File(Paths.bundle, path.replace('/', '_'));

/** A replacement for the generated module app/packs/index.js. */
export const packsModule = {
  bundledManifest: () => MANIFEST_PATH,
  bundledFiles: Object.fromEntries(
    listManifestFiles(createVersion().manifest).map(({ path }) => [path, () => path]),
  ),
};

/** As in an Android release build, an asset has a file only after `downloadAsync`. */
export const expoAssetMock = {
  Asset: {
    fromModule: (path) => ({
      localUri: null,
      downloadAsync: async () => ({ localUri: getAssetFile(path).uri }),
    }),
  },
};

export const expoCryptoMock = {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: async (algorithm, bytes) =>
    Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
};

/** Writes `version` into the app's bundle, as an install from the app store does. */
export function bundleVersion({ manifest, bodies }, builtAt) {
  getAssetFile(MANIFEST_PATH).write(JSON.stringify({ ...manifest, builtAt }));
  for (const { path, checksum } of listManifestFiles(manifest)) {
    getAssetFile(path).write(bodies.get(checksum));
  }
}

/** The response of `GET /packs` for `version`. */
export const createPacksResponse = ({ manifest }, publishedAt) => ({
  checksum: manifest.checksum,
  packs: manifest.packs.map(({ files, ...pack }) => pack),
  replaces: [],
  publishedAt,
});

/** A `fetch` that serves the files of `version`, each passed through `transformBody`. */
export function createFileServer({ bodies }, transformBody = (body) => body) {
  return async (url) => ({
    ok: true,
    arrayBuffer: async () => {
      const body = transformBody(bodies.get(url.split('/').at(-1)));
      return Uint8Array.from(Buffer.from(body)).buffer;
    },
  });
}
