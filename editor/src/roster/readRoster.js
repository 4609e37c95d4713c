import { findColumns } from './findColumns.js';
import { readAddress } from './readAddress.js';
import { readDate } from './readDate.js';
import { readRows } from './readRows.js';
import { RosterError } from './RosterError.js';

function readStudent(addressCell, endCell = '', dateOrder) {
  if (!addressCell) throw new RosterError('there is no e-mail address.');
  const email = readAddress(addressCell);
  if (!email) throw new RosterError(`${JSON.stringify(addressCell)} is not an e-mail address.`);
  return { email, endsOn: readDate(endCell, dateOrder) };
}

/**
 * Reads a school's student list, or throws a RosterError that names every bad line.
 * @param {string} text CSV, as a spreadsheet saves it
 * @param {{dateOrder?: 'day-first'|'month-first'}} [options]
 * @returns {{email: string, endsOn: string|null}[]}
 */
export function readRoster(text, { dateOrder } = {}) {
  if (text.includes('\0'))
    throw new RosterError('This is not a CSV file. Save the sheet as "CSV UTF-8".');
  const { body, emailColumn, endColumn } = findColumns(readRows(text));
  const students = new Map();
  const faults = [];
  for (const { line, cells } of body) {
    try {
      const { email, endsOn } = readStudent(cells[emailColumn], cells[endColumn], dateOrder);
      const earlier = students.get(email) ?? { line, endsOn };
      if (earlier.endsOn !== endsOn) {
        throw new RosterError(`${email} has another end date on line ${earlier.line}. Keep one.`);
      }
      students.set(email, earlier);
    } catch (error) {
      if (!(error instanceof RosterError)) throw error;
      faults.push(`Line ${line}: ${error.message}`);
    }
  }
  if (faults.length > 0) throw new RosterError(faults);
  return [...students].map(([email, { endsOn }]) => ({ email, endsOn }));
}
