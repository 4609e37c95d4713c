import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, LOS_ANGELES, metOn, progressWith } from '../../testing/learner.js';
import { reminderTimes } from './reminders.js';

function assertStarts(moment, clockTime, expected, metDates = []) {
  const times = reminderTimes(progressWith(metOn(metDates)), clockTime, moment);
  assert.deepEqual(times.slice(0, expected.length), expected.map(Date.parse));
  assert.ok(times.length >= 29 && times.length <= 30);
}

test('reminders start today, or tomorrow once the time has passed or the goal is met', () => {
  const [today, tomorrow] = ['2026-03-04T19:00+01:00', '2026-03-05T19:00+01:00'];
  assertStarts(at('2026-03-04T18:58+01:00'), '19:00', [today, tomorrow]);
  assertStarts(at('2026-03-04T00:00+01:00'), '19:00', [today], ['2026-03-03']);
  assertStarts(at('2026-03-04T19:01+01:00'), '19:00', [tomorrow]);
  assertStarts(at('2026-03-04T08:00+01:00'), '19:00', [tomorrow], ['2026-03-04']);
});

test('they keep their wall-clock time across both clock changes', () => {
  assertStarts(at('2026-03-28T08:00+01:00'), '19:00', [
    '2026-03-28T19:00+01:00',
    '2026-03-29T19:00+02:00',
  ]);
  assertStarts(at('2026-10-24T08:00+02:00'), '19:00', [
    '2026-10-24T19:00+02:00',
    '2026-10-25T19:00+01:00',
  ]);
});

test('a time that the clock skips or repeats reminds once', () => {
  assertStarts(at('2026-03-28T08:00+01:00'), '02:30', [
    '2026-03-29T03:30+02:00',
    '2026-03-30T02:30+02:00',
  ]);
  assertStarts(at('2026-10-24T08:00+02:00'), '02:30', [
    '2026-10-25T02:30+02:00',
    '2026-10-26T02:30+01:00',
  ]);
});

test('after a flight west or a clock set back, they follow the local time and skip met dates', () => {
  const landed = at('2026-03-04T17:00-08:00', LOS_ANGELES);
  assertStarts(
    landed,
    '19:00',
    ['2026-03-04T19:00-08:00', '2026-03-06T19:00-08:00'],
    ['2026-03-05'],
  );
});
