import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import {
  findNewFiles,
  foldText,
  getContentType,
  gradeAnswer,
  listManifestFiles,
  packPaths,
} from '@fole/core';
import { estimateDownloadSize } from '../publish/downloadSize.js';
import { buildCourse } from './buildCourse.js';
import { exportCourse } from './exportCourse.js';
import { openCourse } from './openCourse.js';
import { packCourse } from './packCourse.js';

const opened = openCourse(fileURLToPath(new URL('../../../course', import.meta.url)));
const { course, built, clipStore } = opened;
const { manifest, contents } = packCourse(built, clipStore);
const knownForms = new Set(built.knownForms);
const lessons = built.units.flatMap((unit) => unit.lessons);
const everyItem = [
  ...lessons.flatMap((lesson) => lesson.items),
  ...built.places.flatMap((place) => place.quiz),
  ...Object.values(built.levelTest).flat(),
];
const itemsOf = (...types) => everyItem.filter((item) => types.includes(item.type));
const passes = (item, response) => gradeAnswer(item, response, knownForms).right;

test('the course is whole', () => {
  const { units, words, stories, places, sentences, ...rest } = exportCourse(opened);
  const taught = words.filter((word) => word.lessonId);
  assert.deepEqual(
    [units, rest.lessons, stories, places].map((list) => list.length),
    [72, 408, 72, 20],
  );
  assert.ok(taught.length >= 2400);
  assert.ok(taught.filter((word) => word.imageFile).length >= 400);
  assert.ok(new Set(sentences.map((sentence) => sentence.albanian)).size >= 2448);
  assert.ok(
    units.filter((unit) => unit.guidebookMd.includes("In Kosovo you'll hear")).length >= 24,
  );
});

test('every listed answer passes', () => {
  for (const item of itemsOf('picture', 'listen', 'complete', 'build', 'type')) {
    for (const answer of item.answer) assert.ok(passes(item, answer), `${item.id}: ${answer}`);
  }
});

test('of the options, which all differ, exactly one passes', () => {
  for (const item of itemsOf('picture', 'listen', 'complete')) {
    assert.ok(item.options.length >= 3, item.id);
    assert.equal(new Set(item.options).size, item.options.length, item.id);
    assert.equal(item.options.filter((option) => passes(item, option)).length, 1, item.id);
  }
  for (const { id, options, answer } of itemsOf('pairs')) {
    assert.deepEqual([new Set(options).size, new Set(answer).size], [5, 5], id);
  }
});

test('the tiles make the answer, and all of them together do not', () => {
  for (const item of itemsOf('build', 'type')) {
    const spare = foldText(item.options.join(' ')).split(' ');
    for (const word of foldText(item.answer[0]).split(' ')) {
      assert.ok(spare.includes(word), `${item.id} has no tile for ${word}`);
      spare.splice(spare.indexOf(word), 1);
    }
    const overfull = [item.answer[0], ...spare].join(' ');
    assert.equal(passes({ ...item, type: 'build' }, overfull), spare.length === 0, item.id);
  }
});

test('a lesson shows each word before asking it, recycles, and climbs to writing', () => {
  const shown = new Set();
  for (const [at, { id, items }] of lessons.entries()) {
    const asked = items.flatMap((item) => item.wordIds);
    assert.ok(items.length >= 12 && items.length <= 16, id);
    assert.equal(new Set(items.map((item) => item.id)).size, items.length, id);
    assert.deepEqual(
      [['picture', 'listen'].includes(items[0].type), items.at(-1).type],
      [true, 'type'],
    );
    assert.ok(at === 0 || asked.some((wordId) => shown.has(wordId)), `${id} recycles nothing`);
    for (const [position, item] of items.entries()) {
      for (const word of item.introduces ?? []) {
        assert.ok(asked.includes(word.id), `${word.albanian} is never asked`);
        shown.add(word.id);
      }
      assert.ok(
        item.wordIds.every((wordId) => shown.has(wordId)),
        item.id,
      );
      assert.notEqual(item.phrase?.albanian ?? item.id, items[position - 1]?.phrase?.albanian);
    }
  }
});

test('every word form is shown before a sentence uses it', () => {
  const getFormKey = (wordId, stressed) => `${wordId} ${foldText(stressed)}`;
  const shownKeys = new Set();
  for (const item of lessons.flatMap((lesson) => lesson.items)) {
    for (const word of item.introduces ?? []) shownKeys.add(getFormKey(word.id, word.stressed));
    for (const { wordId, stressed } of item.introducesForms ?? [])
      shownKeys.add(getFormKey(wordId, stressed));
    for (const { wordId, stressed } of item.phrase?.spans ?? []) {
      assert.ok(shownKeys.has(getFormKey(wordId, stressed)), `${item.id} uses ${stressed}`);
    }
  }
});

test('no screen introduces more than 8 forms', () => {
  for (const { id, introducesForms = [] } of everyItem) assert.ok(introducesForms.length <= 8, id);
});

test('no two items share an id', () => {
  assert.equal(new Set(everyItem.map((item) => item.id)).size, everyItem.length);
});

test('a free unit or place needs no paid file', () => {
  const files = manifest.packs.flatMap((pack) => pack.files);
  const free = new Set(files.filter((file) => file.free).map((file) => file.path));
  for (const path of [...free].filter(
    (one) => one.endsWith('.fole') && one !== packPaths.lexicon,
  )) {
    for (const [, shard] of String(contents.get(path)).matchAll(/"audioFile":"([^#]+)#/g)) {
      assert.ok(free.has(packPaths.audio(shard)), `${path} needs ${shard}`);
    }
  }
});

test('a second build gives the same packs', () => {
  assert.deepEqual(packCourse(buildCourse(course, clipStore), clipStore).manifest, manifest);
});

test('adding the words of a late sentence to an early one costs under 2 MB', (t) => {
  const [firstLine] = course.units[0].story.lines;
  const originalSpans = firstLine.spans;
  firstLine.spans = [...originalSpans, ...course.units.at(-1).story.lines[0].spans];
  t.after(() => (firstLine.spans = originalSpans));

  const edited = packCourse(buildCourse(course, clipStore), clipStore);
  const newFiles = findNewFiles(listManifestFiles(edited.manifest), manifest).map(({ path }) => ({
    contentType: getContentType(path),
    bytes: edited.contents.get(path),
  }));
  const downloadSize = estimateDownloadSize(newFiles);
  assert.ok(downloadSize > 0 && downloadSize < 2e6, `${downloadSize} bytes`);
});
