import { existsSync, writeFileSync } from 'node:fs';
import { extname } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';
import { formatRecordingName } from './recordingNames.js';

const COLUMNS = [
  { title: 'File name', width: 48, getValue: formatRecordingName },
  { title: 'Say', width: 50, getValue: (clip) => clip.text },
  { title: 'With stress marks', width: 50, getValue: (clip) => clip.speech },
  { title: 'Meaning', width: 50, getValue: (clip) => clip.english },
  { title: 'Voice', width: 10, getValue: (clip) => clip.voice },
  { title: 'Times heard', width: 12, getValue: (clip) => clip.heard },
  { title: 'First used in', width: 24, getValue: (clip) => `${clip.file}:${clip.line}` },
];

const SERIALISERS = {
  // A string cell is typed as text, so it is never evaluated as a formula.
  '.xlsx': (rows) =>
    writeExcelFile(rows, {
      columns: COLUMNS.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
    }).toBuffer(),
  // Without a byte order mark, Excel decodes ë and ç with the system's code page.
  '.csv': (rows) => stringify(rows, { bom: true, escape_formulas: true }),
};

/** Writes `clips` to a new spreadsheet at `filePath`, most heard first. */
export async function writeRecordingScript(clips, filePath) {
  const serialiseRows = SERIALISERS[extname(filePath).toLowerCase()];
  if (!serialiseRows) throw new Error(`${filePath} must end in .xlsx or .csv.`);
  // An earlier script may contain the teacher's notes.
  if (existsSync(filePath)) throw new Error(`${filePath} exists. Delete it, or name another file.`);
  const header = COLUMNS.map(({ title }) => title);
  const rows = clips
    .toSorted((left, right) => right.heard - left.heard)
    .map((clip) => COLUMNS.map(({ getValue }) => getValue(clip)));
  writeFileSync(filePath, await serialiseRows([header, ...rows]));
}
