import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAILY_PLAN, noon, study } from '../../testing/learner.js';
import { MAX_PROGRESS_FILE_SIZE, parseProgressFile, writeProgressFile } from './file.js';
import { allRecords, EMPTY_PROGRESS } from './records.js';

const moment = noon('2026-03-04');
const progress = study(EMPTY_PROGRESS, DAILY_PLAN, moment);
const text = writeProgressFile(progress);

test('a progress file gives back every record, also after an editor has saved it', () => {
  const resaved = `\uFEFF${JSON.stringify(JSON.parse(text), null, 2)}\r\n`;
  for (const copy of [text, resaved]) {
    assert.deepEqual(parseProgressFile(copy, moment.now), {
      ok: true,
      records: allRecords(progress),
    });
  }
});

test('a wrong or damaged file is refused with its cause', () => {
  const cases = [
    [' ', /empty/],
    ['%PDF-1.7', /not a Fole progress file/],
    ['null', /not a Fole progress file/],
    [text.slice(0, -9), /cut short/],
    [text.replace('"version":1', '"version":2'), /newer Fole/],
    [text.replace('"records"', '"other"'), /records are missing/],
    [text.replace('"mastery":80', '"mastery":800'), /place\/1: mastery/],
    [' '.repeat(MAX_PROGRESS_FILE_SIZE + 1), /too large/],
  ];
  for (const [file, cause] of cases) {
    const { ok, message, records } = parseProgressFile(file, moment.now);
    assert.deepEqual([ok, records], [false, undefined]);
    assert.match(message, cause);
  }
});
