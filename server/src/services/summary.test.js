import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, EMPTY_PROGRESS, learnerStreak, mergeRecord, withRecords } from '@fole/core';
import fc from 'fast-check';
import { currentStreak, streakTogether, summaryAfter } from './summary.js';

const TODAY = '2027-03-10';
const now = Date.parse(`${TODAY}T12:00:00Z`);

const arrivals = fc.array(
  fc.tuple(
    fc.nat(7).map((days) => addDays(TODAY, -days)),
    fc.constantFrom('met', 'met', 'frozen', 'plan'),
  ),
  { maxLength: 25, size: 'max' },
);

async function summarise(marks, utcOffset) {
  const stored = {};
  let summary = {};
  let historyReads = 0;
  async function readDays() {
    historyReads++;
    return stored;
  }
  for (const [date, mark] of marks) {
    const key = `day/${date}`;
    const changed = { [key]: mergeRecord(key, stored[key], [mark]) };
    summary = await summaryAfter(summary, { changed, stored, utcOffset, now, readDays });
    Object.assign(stored, changed);
  }
  return { summary, historyReads, records: stored };
}

const getAppStreak = (records) =>
  learnerStreak(withRecords(EMPTY_PROGRESS, records), TODAY).current;

test('in whatever order dates arrive, friends see the streaks that the app works out', async () => {
  const property = fc.asyncProperty(arrivals, arrivals, async (mine, theirs) => {
    const [me, friend] = [await summarise(mine), await summarise(theirs)];
    assert.equal(currentStreak(me.summary, now), getAppStreak(me.records));
    const metByBoth = Object.entries(me.records).filter(
      ([key, marks]) => marks.includes('met') && friend.records[key]?.includes('met'),
    );
    assert.equal(
      streakTogether(me.summary, friend.summary, now),
      getAppStreak(Object.fromEntries(metByBoth)),
    );
  });
  await fc.assert(property, { numRuns: 500, seed: 7 });
});

test('dates that arrive in order never read the history', async () => {
  const dates = Array.from({ length: 400 }, (_, n) => addDays(TODAY, n - 399));
  const { summary, historyReads } = await summarise(
    dates.flatMap((date) => [
      [date, 'met'],
      [date, 'plan'],
    ]),
  );
  assert.deepEqual([currentStreak(summary, now), historyReads], [400, 0]);
});

test("a streak lapses at the learner's own midnight", async () => {
  const { summary } = await summarise([['2027-03-08', 'met']], -8 * 60);
  assert.equal(currentStreak(summary, Date.parse('2027-03-10T07:59:00Z')), 1);
  assert.equal(currentStreak(summary, Date.parse('2027-03-10T08:00:00Z')), 0);
});
