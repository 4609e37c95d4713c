// expo-file-system runs on the in-memory native module that it ships for jest-expo.
import { MINUTE, PACK_FORMAT } from '@fole/core';
import { File } from 'expo-file-system';
import * as fixtures from '../../../../testing/packFixtures';
import { send } from '../../api/client';
import { createStore, signIn } from '../../store';
import { INSTALLED_MANIFEST_NAME, loadInstalledCourse, setActiveCourse } from '../activeCourse';
import { selectUpdateStatus } from '../courseSlice';
import { createFileDownloader } from '../download';
import { deleteStoredFile, listStoredNames, openStoredFile, storeFile } from '../fileStore';
import { setFileDownloader } from '../packFiles';
import { invalidateCourseFiles, readCourse } from '../reader';
import { startUpdater } from './startUpdater';
import { listStoredChecksums } from './storedFiles';

jest.mock('../../../../packs', () => require('../../../../testing/packFixtures').packsModule);
jest.mock('../../api/client', () => ({ send: jest.fn() }));
jest.mock('../../api/tokens', () => ({ tokens: { read: async () => 'student-token' } }));
jest.mock('expo-asset', () => require('../../../../testing/packFixtures').expoAssetMock);
jest.mock('expo-crypto', () => require('../../../../testing/packFixtures').expoCryptoMock);
jest.useFakeTimers();

const { bundleVersion, createFileServer, createPacksResponse, createVersion } = fixtures;
const PATHS = [fixtures.COMMON_PATH, fixtures.FREE_PATH, fixtures.PAID_PATH];
const API_URL = 'https://fole.test';
const BUNDLED_TEXTS = ['common 1', 'free 1', 'paid 1'];
const UPDATED_TEXTS = ['common 2', 'free 2', 'paid 1'];
const UPDATE = createVersion({ commonText: 'common 2', freeText: 'free 2' });

let store;
let updater;

const readTexts = () => Promise.all(PATHS.map(readCourse));
const getUpdateStatus = () => selectUpdateStatus(store.getState());
const listRequestedChecksums = () => fetch.mock.calls.map(([url]) => url.split('/').at(-1));
const runPendingJobs = () => jest.advanceTimersByTimeAsync(100);

function publishVersion(version, { publishedAt = '2027-02-01', transformBody } = {}) {
  send.mockResolvedValue(createPacksResponse(version, publishedAt));
  globalThis.fetch = jest.fn(createFileServer(version, transformBody));
}

async function launchApp({ isIdle = true } = {}) {
  updater?.stop();
  store = createStore();
  setActiveCourse(await loadInstalledCourse());
  setFileDownloader(createFileDownloader(API_URL, store));
  invalidateCourseFiles(PATHS);
  await readTexts();
  updater = startUpdater({ apiUrl: API_URL, store, prefetchesCourse: true });
  updater.setIdle(isIdle);
  await runPendingJobs();
}

function interruptFreeFile(body) {
  if (body === '"free 2"') throw new Error('Connection reset');
  return body;
}

beforeEach(async () => {
  for (const name of await listStoredNames()) await deleteStoredFile(name);
  bundleVersion(createVersion(), '2027-01-01');
});

afterEach(() => updater.stop());

test('a fresh install reads every level from the bundle, and downloads nothing', async () => {
  publishVersion(createVersion());
  await launchApp();
  expect(await readTexts()).toEqual(BUNDLED_TEXTS);
  expect(fetch).not.toHaveBeenCalled();
});

test('an update downloads only the changed file and the file list of its pack', async () => {
  const version = createVersion({ freeText: 'free 2' });
  const { checksum, files } = version.manifest.packs[1];
  publishVersion(version);
  await launchApp();
  expect(listRequestedChecksums()).toEqual([checksum, files[0].checksum]);
});

test('all packs of an update activate together, once the app is idle', async () => {
  publishVersion(UPDATE);
  await launchApp({ isIdle: false });
  expect(await readTexts()).toEqual(BUNDLED_TEXTS);
  updater.setIdle(true);
  expect(await readTexts()).toEqual(UPDATED_TEXTS);
});

test('an installed update is active after a restart with no server', async () => {
  publishVersion(UPDATE);
  await launchApp({ isIdle: false });
  send.mockRejectedValue(new Error('Offline'));
  fetch.mockRejectedValue(new Error('Offline'));
  await launchApp();
  expect(await readTexts()).toEqual(UPDATED_TEXTS);
});

test('a checksum mismatch in one pack leaves every pack unchanged', async () => {
  publishVersion(UPDATE, { transformBody: (body) => body.replace('free 2', 'free ?') });
  await launchApp();
  expect(getUpdateStatus()).toBe('checksumError');
  expect(await readTexts()).toEqual(BUNDLED_TEXTS);
});

test('an interrupted download installs nothing, even after a restart', async () => {
  publishVersion(UPDATE, { transformBody: interruptFreeFile });
  await launchApp();
  await launchApp();
  expect(getUpdateStatus()).toBe('networkError');
  expect(await readTexts()).toEqual(BUNDLED_TEXTS);
});

test('a retry completes the update without downloading a stored file again', async () => {
  publishVersion(UPDATE, { transformBody: interruptFreeFile });
  await launchApp();
  const [storedChecksum] = await listStoredChecksums();
  publishVersion(UPDATE);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(await readTexts()).toEqual(UPDATED_TEXTS);
  expect(UPDATE.bodies.get(storedChecksum)).toBe('"common 2"');
  expect(listRequestedChecksums()).not.toContain(storedChecksum);
});

test('a full disk leaves the course unchanged, with no partial file', async () => {
  const writeSpy = jest.spyOn(File.prototype, 'write').mockImplementation(function failWrite() {
    this.create();
    throw new Error('No space left on device');
  });
  publishVersion(UPDATE);
  await launchApp();
  writeSpy.mockRestore();
  expect(getUpdateStatus()).toBe('storageError');
  expect(await readTexts()).toEqual(BUNDLED_TEXTS);
  expect(await listStoredChecksums()).toEqual([]);
});

test('a newer pack format leaves the course unchanged', async () => {
  publishVersion(createVersion({ freeText: 'free 2', format: PACK_FORMAT + 1 }));
  await launchApp();
  expect(getUpdateStatus()).toBe('unsupportedFormat');
  expect(await readTexts()).toEqual(BUNDLED_TEXTS);
});

test('packs published before the app was built do not replace the bundled ones', async () => {
  publishVersion(createVersion({ freeText: 'free 0' }), { publishedAt: '2026-12-01' });
  await launchApp();
  expect(await readTexts()).toEqual(BUNDLED_TEXTS);
});

describe('after an app upgrade with newer bundled packs', () => {
  beforeEach(async () => {
    publishVersion(UPDATE);
    await launchApp();
    bundleVersion(createVersion({ commonText: 'common 2', freeText: 'free 3' }), '2027-03-01');
    await launchApp({ isIdle: false });
  });

  test('the bundled packs replace the downloaded ones', async () => {
    expect(await readTexts()).toEqual(['common 2', 'free 3', 'paid 1']);
  });

  test('the downloaded files are deleted', async () => {
    expect(await listStoredChecksums()).toEqual([]);
  });
});

test('a changed paid file is downloaded only once the learner has access', async () => {
  publishVersion(createVersion({ paidText: 'paid 2' }));
  await launchApp();
  expect(await listStoredChecksums()).toHaveLength(0);

  await store.dispatch(signIn({ user: { id: 'student' }, entitlement: { status: 'student' } }));
  await runPendingJobs();
  expect(await listStoredChecksums()).toHaveLength(1);
  expect(fetch.mock.lastCall[1].headers).toEqual({ Authorization: 'Bearer student-token' });
});

test('a file that was corrupted on disk is downloaded again', async () => {
  publishVersion(UPDATE);
  await launchApp();
  const [checksum] = await listStoredChecksums();
  (await openStoredFile(checksum)).write('"corrupt"');
  await launchApp();
  expect(await readTexts()).toEqual(UPDATED_TEXTS);
});

test('an unreadable installed manifest falls back to the bundled packs', async () => {
  await storeFile(INSTALLED_MANIFEST_NAME, '{"packs":');
  publishVersion(createVersion());
  await launchApp();
  expect(await readTexts()).toEqual(BUNDLED_TEXTS);
});
