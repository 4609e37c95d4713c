import { parse } from 'csv-parse/sync';
import { readAddress } from './readAddress.js';
import { RosterError } from './RosterError.js';

const DELIMITERS = [',', ';', '\t', '|'];

const clean = (cell) =>
  cell
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"(.*)"$|^'(.*)$/, '$1$2');

function split(text, delimiter, quote = '"') {
  const rows = [];
  let line = 1;
  const keep = (record, { lines }) => {
    const cells = record.map(clean);
    if (cells.some(Boolean)) rows.push({ line, cells });
    line = lines + 1;
  };
  try {
    parse(text, {
      delimiter,
      quote,
      relaxColumnCount: true,
      relaxQuotes: true,
      ltrim: true,
      onRecord: keep,
    });
    return { rows };
  } catch (error) {
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    return {
      ...split(text, delimiter, null),
      fault: `Line ${line}: a quotation mark is not closed.`,
    };
  }
}

const addressCount = ({ rows }) => rows.filter(({ cells }) => cells.some(readAddress)).length;

const cellCount = ({ rows }) => rows.reduce((sum, { cells }) => sum + cells.length, 0);

/**
 * The file's rows that hold anything, split at whichever delimiter leaves the most whole addresses.
 * @returns {{line: number, cells: string[]}[]}
 */
export function readRows(text) {
  const lines = text.replace(/\r+\n|\r/g, '\n');
  const [best] = DELIMITERS.map((delimiter) => split(lines, delimiter))
    .map((table) => ({ ...table, addresses: addressCount(table) }))
    .sort((a, b) => b.addresses - a.addresses || cellCount(b) - cellCount(a));
  if (best.fault) throw new RosterError(best.fault);
  return best.rows;
}
