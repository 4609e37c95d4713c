import { randomInt } from 'node:crypto';
import { LEVEL_TEST_BANDS } from '@fole/core';
import { isMap, isPair, parseDocument, visit } from 'yaml';

const PREFIX_IN_LIST = {
  lessons: 'l',
  words: 'w',
  glosses: 'w',
  sentences: 's',
  phrases: 's',
  quiz: 'q',
  ...Object.fromEntries(LEVEL_TEST_BANDS.map((band) => [band, 'q'])),
};

const newId = (prefix) => prefix + randomInt(36 ** 6, 36 ** 7).toString(36);

/** Adds the ids that a course file lacks, and leaves every other character as it was. */
export function stampIds(text) {
  const document = parseDocument(text);
  if (document.errors.length) throw new Error(document.errors[0].message);
  const newline = text.includes('\r\n') ? '\r\n' : '\n';
  const insertions = [];

  visit(document, (_, node, path) => {
    if (!isMap(node) || node.has('id') || !node.items.length) return;
    const list = path.at(-2);
    const prefix = node.has('lessons') ? 'u' : isPair(list) && PREFIX_IN_LIST[list.key.value];
    if (!prefix) return;
    const [offset] = node.items[0].key.range;
    const lineStart = text.slice(0, offset).search(/[^\n\ufeff]*$/);
    const separator = node.flow ? ', ' : newline + ' '.repeat(offset - lineStart);
    insertions.push({ offset, added: `id: ${newId(prefix)}${separator}` });
  });

  const stamped = insertions.reduceRight(
    (result, { offset, added }) => result.slice(0, offset) + added + result.slice(offset),
    text,
  );
  return { stamped, count: insertions.length };
}
