import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { writeRecordingScript } from './recordingScript.js';

const CLIP = {
  key: '0123456789ab',
  text: 'Një çaj, ju lutem.',
  speech: 'Një çaj, ju lútem.',
  english: '=1+1',
  voice: 'teacher',
  heard: 2,
  file: 'units/01.yaml',
  line: 7,
};

async function writeScript(fileName, clips = [CLIP]) {
  const filePath = join(createTempDirectory(), fileName);
  await writeRecordingScript(clips, filePath);
  return filePath;
}

test('a workbook row holds the file name and the unaltered text', async () => {
  const [, row] = await readSheet(await writeScript('script.xlsx'));
  assert.deepEqual(row, [
    'nje-caj-ju-lutem-0123456789ab.wav',
    'Një çaj, ju lutem.',
    'Një çaj, ju lútem.',
    '=1+1',
    'teacher',
    2,
    'units/01.yaml:7',
  ]);
});

test('rows are sorted by times heard, descending', async () => {
  const clips = [2, 30, 9].map((heard) => ({ ...CLIP, heard }));
  const [header, ...rows] = await readSheet(await writeScript('script.xlsx', clips));
  const counts = rows.map((row) => row[header.indexOf('Times heard')]);
  assert.deepEqual(counts, [30, 9, 2]);
});

test('a CSV file escapes formulas', async () => {
  const [row] = parse(readFileSync(await writeScript('script.csv')), { bom: true, columns: true });
  assert.equal(row.Meaning, "'=1+1");
});

test('a CSV file starts with a byte order mark', async () => {
  assert.equal(readFileSync(await writeScript('script.CSV'), 'utf8')[0], '\uFEFF');
});

test('rejects an unknown extension', async () => {
  await assert.rejects(writeScript('script.txt'), /must end in \.xlsx or \.csv/);
});

test('does not overwrite an existing file', async () => {
  const filePath = await writeScript('script.xlsx');
  await assert.rejects(writeRecordingScript([], filePath), /exists/);
});
