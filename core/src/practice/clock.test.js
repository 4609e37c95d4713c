import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countDistinct, forEachSeed } from '../../testing/practice.js';
import { gradeAnswer } from '../answers/grade.js';
import { foldText } from '../answers/spelling.js';
import { spellTime } from '../spelling/clock.js';
import { createClockRound } from './clock.js';

function forEachItem(types, assertion) {
  forEachSeed((random) => {
    const items = createClockRound({}, random).filter((item) => types.includes(item.type));
    assert.ok(items.length > 0);
    items.forEach(assertion);
  });
}

test('a round asks ten different times', () => {
  forEachSeed((random) => {
    assert.equal(countDistinct(createClockRound({}, random).map((item) => item.promptText)), 10);
  });
});

test('options are distinct and include the answer', () => {
  forEachItem(['readClock', 'findClock'], ({ options, answer }) => {
    assert.equal(countDistinct(options), options.length);
    assert.ok(options.includes(answer[0]));
  });
});

test('the tiles contain every word of the answer', () => {
  const countWord = (words, word) => words.filter((other) => other === word).length;
  forEachItem(['build'], ({ options, answer }) => {
    const words = foldText(answer[0]).split(' ');
    assert.ok(words.every((word) => countWord(options, word) >= countWord(words, word)));
  });
});

test('a built time is accepted without "ora është"', () => {
  forEachItem(['build'], (item) => {
    assert.ok(gradeAnswer(item, spellTime(item.time.hour, item.time.minute), new Set()).right);
  });
});

test('a built time with the wrong hour is rejected', () => {
  forEachItem(['build'], (item) => {
    assert.ok(!gradeAnswer(item, spellTime(item.time.hour + 1, item.time.minute), new Set()).right);
  });
});
