import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { enUS } from 'date-fns/locale/en-US';
import { sq } from 'date-fns/locale/sq';
import { RosterError } from './RosterError.js';

const NO_END = /^([-–—]*|n\/?a|none|never|no end( date)?|ongoing|open|pa afat)$/;
const TIME_OF_DAY = /[t, ]+\d{1,2}:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?|z|utc|[+-]\d\d(:?\d\d)?)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);

const MONTH_NAMES = Array.from({ length: 12 }, (_, month) =>
  [enUS, sq].map(({ localize }) => localize.month(month).toLowerCase().replace('ë', 'e')),
);

const monthNumber = (word) =>
  MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

function dateOf(year, month, day) {
  const fullYear = year.length === 2 ? 2000 + Number(year) : Number(year);
  const parts = [fullYear, month - 1, Number(day)];
  return isExists(...parts) ? new Date(...parts) : null;
}

function slashedReadings([first, separator, second, year], order) {
  const dayFirst = dateOf(year, second, first);
  const monthFirst = dateOf(year, first, second);
  if (order) return [order === 'day-first' ? dayFirst : monthFirst];
  // Wherever dates are written with dots, the day comes first.
  if (separator === '.') return [dayFirst];
  const yearFirst = separator === '-' && year.length === 2 ? dateOf(first, second, year) : null;
  return [dayFirst, monthFirst, yearFirst];
}

/** Each spelling, with every date that it can mean. */
const SPELLINGS = [
  [/^(\d{4})[-/. ]+(\d\d?)[-/. ]+(\d\d?)\.?$/, ([y, m, d]) => [dateOf(y, m, d)]],
  [/^(\d{4})(\d\d)(\d\d)$/, ([y, m, d]) => [dateOf(y, m, d)]],
  [/^(\d\d?)([-/. ]) ?(\d\d?)\2 ?(\d\d|\d{4})\.?$/, slashedReadings],
  [/^(\d\d?)\W*([a-z]{3,})\W*(\d\d|\d{4})$/, ([d, m, y]) => [dateOf(y, monthNumber(m), d)]],
  [/^([a-z]{3,})\W*(\d\d?)\W+(\d\d|\d{4})$/, ([m, d, y]) => [dateOf(y, monthNumber(m), d)]],
  [/^(\d{4})\W*([a-z]{3,})\W*(\d\d?)$/, ([y, m, d]) => [dateOf(y, monthNumber(m), d)]],
  [/^(\d{5})([.,]\d+)?$/, ([days]) => [addDays(SPREADSHEET_EPOCH, Number(days))]],
];

function readingsOf(cell, order) {
  const text = cell
    .toLowerCase()
    .replace('ë', 'e')
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)( of)?\b/, '');
  const [pattern, read] = SPELLINGS.find(([spelling]) => spelling.test(text)) ?? [];
  const dates = pattern ? read(text.match(pattern).slice(1), order) : [];
  const plausible = dates.filter((date) => date?.getFullYear() >= 2000);
  return [...new Set(plausible.map((date) => format(date, 'yyyy-MM-dd')))];
}

/** A bare number could be anything, so it is taken for a date only under an end-date heading. */
export const looksLikeDate = (cell) => !/^\d+([.,]\d+)?$/.test(cell) && readingsOf(cell).length > 0;

/**
 * @param {string} cell
 * @param {'day-first'|'month-first'} [order] how to read a date such as 03/04/2027
 * @returns {string|null} YYYY-MM-DD, or null for "no end"
 */
export function readDate(cell, order) {
  if (NO_END.test(cell.toLowerCase())) return null;
  const readings = readingsOf(cell, order);
  if (readings.length === 1) return readings[0];
  throw new RosterError(
    readings.length === 0
      ? `"${cell}" is not an end date. Write it like 2027-06-30, or leave it empty.`
      : `"${cell}" is ambiguous: it could be ${readings.join(' or ')}. Write it in that form, or pass --dates day-first or --dates month-first.`,
  );
}
