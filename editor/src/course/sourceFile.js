import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isMap, isSeq, LineCounter, parseDocument, visit } from 'yaml';

const REPLACEMENT_CHARACTER = '\ufffd';

/** The normalised text of `file`. Null, with a fault appended, if it is missing or not UTF-8. */
export function readText(courseDir, file, faults) {
  const path = join(courseDir, file);
  if (!existsSync(path)) {
    faults.push({ file, line: 1, cause: 'this file is missing' });
    return null;
  }
  const text = new TextDecoder().decode(readFileSync(path));
  const invalidLine = text.split('\n').findIndex((line) => line.includes(REPLACEMENT_CHARACTER)) + 1;
  if (invalidLine > 0) {
    const cause = 'a character cannot be read: save the file as UTF-8';
    faults.push({ file, line: invalidLine, cause, unreadable: true });
    return null;
  }
  return text
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .replaceAll('´', '\u0301')
    .normalize('NFC');
}

export const straightenApostrophes = (text) => text.replaceAll('’', "'");

/** Gives each object of `value` a hidden `at`, and `atKey` for the line of one of its keys. */
function locate(value, node, at) {
  if (isSeq(node)) node.items.forEach((item, index) => locate(value[index], item, at));
  if (!isMap(node)) return;
  const pairs = new Map(node.items.map((pair) => [String(pair.key.value), pair]));
  Object.defineProperties(value, {
    at: { value: at(pairs.get('sq')?.key ?? node) },
    atKey: { value: (key) => at(pairs.get(key)?.key ?? node) },
  });
  for (const [key, pair] of pairs) locate(value[key], pair.value, at);
}

/** YAML parses an unquoted `*word*` as an alias, which the course format does not support. */
function listAliases(document) {
  const aliases = [];
  visit(document, {
    Alias(_, node) {
      aliases.push(node);
    },
  });
  return aliases;
}

function describe(issue) {
  const field = issue.path.findLast((step) => typeof step === 'string');
  if (issue.code !== 'unrecognized_keys') return `${field ?? 'the file'}: ${issue.message}`;
  return `unknown field "${issue.keys[0]}" (between { }, a value with a comma needs quotes)`;
}

/** Reads and validates one YAML file. Null, with its faults noted, if it cannot be used. */
export function readSource(courseDir, file, schema, faults) {
  const text = readText(courseDir, file, faults);
  if (text === null) return null;
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const atOffset = (offset) => ({ file, line: lineCounter.linePos(offset).line });
  const at = (node) => atOffset(node?.range[0] ?? 0);
  const refuse = (found) => {
    faults.push(...found.map((fault) => ({ ...fault, unreadable: true })));
    return null;
  };

  const [error] = document.errors;
  if (error) return refuse([{ ...atOffset(error.pos[0]), cause: error.message }]);
  const aliases = listAliases(document);
  if (aliases.length > 0) {
    const cause = 'a value that starts with * needs quotes';
    return refuse(aliases.map((alias) => ({ ...at(alias), cause })));
  }

  const reviver = (_, value) => (typeof value === 'string' ? straightenApostrophes(value) : value);
  const parsed = schema.safeParse(document.toJS({ reviver }));
  if (!parsed.success) {
    const nearest = (path) =>
      path.length ? (document.getIn(path, true) ?? nearest(path.slice(0, -1))) : document.contents;
    return refuse(
      parsed.error.issues.map((issue) => ({ ...at(nearest(issue.path)), cause: describe(issue) })),
    );
  }
  locate(parsed.data, document.contents, at);
  return parsed.data;
}
