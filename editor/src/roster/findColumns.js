import { readAddress } from './readAddress.js';
import { looksLikeDate } from './readDate.js';
import { RosterError } from './RosterError.js';

const EMAIL_HEADING = /^((student|learner)( ?s)? ?)?(e ?)?mail[si]?( ?address(es)?)?$/;
const MENTIONS_EMAIL = /\b(e ?)?mail(s|it?)?\b|\bposta\b/;
const END_HEADING =
  /\b(end(s|ing|date|son)?|until|till|through|expir\w*|valid to|last day|finish\w*|leav\w+|deri|mbar\w+|p.?rfund\w+|skad\w+|afati?)\b|^to$/;
const OTHER_DATE_HEADING =
  /\b(start|begin|from|since|join|enrol|regj?ist|sign|added|created|updated|paid|pay|birth|born|dob|fill|nga)|lind/;

/** "End_Date", "endDate" and "End date:" all become "end date". */
const wordsOf = (heading = '') =>
  heading
    .replace(/(?<=\p{Ll})(?=\p{Lu})|[^\p{L}\d@\ufffd]+/gu, ' ')
    .trim()
    .toLowerCase();

const hasAt = ({ cells }) => cells.some((cell) => cell.includes('@'));

const headed = (pattern) => (row) =>
  !hasAt(row) && row.cells.some((cell) => pattern.test(wordsOf(cell)));

/** A mistyped address in the first row must be named, not passed over as a title. */
const looksLikeStudent = (row) =>
  row.cells.some((cell) => readAddress(cell) || /^\S+(\.[a-z]{2,}| ?@ ?\S+)$/i.test(cell));

const isRuleOrTotal = (row) =>
  !hasAt(row) && /^$|^(grand )?(totali?|gjithsej)\b/.test(wordsOf(row.cells.join()));

/** The header, if there is one, and the rows beneath it. Whatever stands above it is a title. */
function splitAtHeader(rows) {
  const named = rows.findIndex(headed(EMAIL_HEADING));
  const above = rows.slice(0, Math.max(0, rows.findIndex(looksLikeStudent)));
  const mentioned = above.findLastIndex(headed(MENTIONS_EMAIL));
  const at = [named, mentioned].find((index) => index >= 0) ?? above.length - 1;
  const header = rows[at]?.cells ?? [];
  const isRepeat = ({ cells }) => cells.join() === header.join();
  return {
    header,
    body: rows.slice(at + 1).filter((row) => !isRepeat(row) && !isRuleOrTotal(row)),
  };
}

function describeColumns(header, body) {
  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), header.length);
  return Array.from({ length: width }, (_, index) => ({
    index,
    name: header[index] ? `"${header[index]}"` : `number ${index + 1}`,
    words: wordsOf(header[index]),
    hasAddresses: body.some(({ cells }) => readAddress(cells[index])),
    hasDates: body.some(({ cells }) => cells[index] && looksLikeDate(cells[index])),
  }));
}

const namesOf = (columns) => columns.map(({ name }) => `column ${name}`).join(' and ');

function emailColumnOf(columns) {
  const named = columns.filter(({ words }) => EMAIL_HEADING.test(words));
  const found = named.length > 0 ? named : columns.filter(({ hasAddresses }) => hasAddresses);
  if (found.length === 1) return found[0].index;
  throw new RosterError(
    found.length === 0
      ? 'No e-mail addresses were found. Save the sheet as CSV, with a column headed "Email".'
      : `There are addresses in ${namesOf(found)}. Head only the students' column "Email".`,
  );
}

function endColumnOf(columns) {
  const named = columns.filter(({ words }) => END_HEADING.test(words));
  const dated = columns.filter(
    ({ words, hasDates }) => hasDates && !OTHER_DATE_HEADING.test(words),
  );
  const found = named.length > 0 ? named : dated;
  if (found.length === 0) return undefined;
  if (found.length === 1 && (named.length === 1 || !found[0].words)) return found[0].index;
  throw new RosterError(
    `There are dates in ${namesOf(found)}. Head the one when access ends "End date", and remove any other.`,
  );
}

/** Finds the students' rows, and the columns of their addresses and (if any) end dates. */
export function findColumns(rows) {
  const { header, body } = splitAtHeader(rows);
  const columns = describeColumns(header, body);
  return { body, emailColumn: emailColumnOf(columns), endColumn: endColumnOf(columns) };
}
