import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRoster } from './readRoster.js';

const STUDENTS = [
  { email: 'ana@example.com', endsOn: '2027-06-30' },
  { email: 'blerim@example.com', endsOn: null },
];

const SAVED_AS = {
  commas: 'Email,End date\nana@example.com,2027-06-30\nblerim@example.com,\n',
  'no header': 'ana@example.com,2027-06-30\nblerim@example.com',
  'semicolons, with commas in cells':
    'sep=;\r\nName;E-mail;Ends\r\nHoxha, Ana;ana@example.com;June 30, 2027\r\nBlerim;blerim@example.com;\r\n',
  'tabs and Albanian headings':
    'Emri\tEmaili\tData e fillimit\tPërfundon\nAna\tana@example.com\t1.9.2026\t30.6.2027\n\tblerim@example.com\t2.9.2026\t',
  'a title, empty rows and a total':
    'E-mail list,,\nAsk office@example.com,,\n,,\n,email_address,valid until\n\n,ana@example.com,30/06/2027\n,,\n,blerim@example.com,-\nTotal,2,',
  'spaces, capitals and duplicates':
    'EMAIL , END\n" Ana@Example.COM\u00a0", 2027-06-30\nana@example.com,30 Jun 2027\nBlerim <blerim@example.com>\nEMAIL,END',
  "parents' addresses and birthdays":
    'Parent email,Student email,Born,endDate\nmum@example.com,mailto:ana@example.com,2001-02-03,2027-06-30\n,blerim@example.com,,',
};

for (const [name, text] of Object.entries(SAVED_AS)) {
  test(`reads a roster with ${name}`, () => assert.deepEqual(readRoster(text), STUDENTS));
}

const endOf = (date, options) =>
  readRoster(`email;ends\nana@example.com;${date}`, options)[0].endsOn;

test('reads the usual spellings of a date', () => {
  const spellings = `2027/6/30|20270630|2027-06-30T00:00:00Z|30.06.2027.|30. 6. 27|30-06-2027|6/30/27|
    6/30/2027 12:00 AM|30-Jun-27|30th of June 2027|Wednesday, June 30th, 2027|30 qershor 2027|46568`;
  for (const date of spellings.split('|')) assert.equal(endOf(date.trim()), '2027-06-30', date);
  assert.equal(endOf('5 NËNTOR 2027'), '2027-11-05');
  assert.equal(endOf('05/05/2027'), '2027-05-05');
});

test('names an ambiguous date, and reads it once told the order', () => {
  assert.throws(
    () => endOf('03/04/2027'),
    /Line 2: "03\/04\/2027" is ambiguous.*2027-04-03 or 2027-03-04/,
  );
  assert.equal(endOf('03/04/2027', { dateOrder: 'day-first' }), '2027-04-03');
  assert.equal(endOf('03/04/2027', { dateOrder: 'month-first' }), '2027-03-04');
});

test('names every bad row by its line', () => {
  const text = [
    'Name,Email,Ends',
    '"Ana\nHoxha",ana at example.com,',
    '',
    'Besa,,',
    'Dren,dren@example.com,31 February 2027',
    'Era,era@example.com,2027-06-30',
    'Era,ERA@example.com,',
  ].join('\r\n');
  assert.throws(
    () => readRoster(text),
    /Line 2: "ana at.*\nLine 5: there is no e-mail.*\nLine 6: "31 February.*\nLine 8: .* on line 7/,
  );
});

test('refuses what it would have to guess or drop', () => {
  const refusals = [
    ['', /No e-mail addresses/],
    ['PK\x03\x04\0', /not a CSV/],
    ['ana.example.com\nblerim@example.com', /Line 1: "ana.example.com"/],
    ['ana@example.com,mum@example.com', /column number 1 and column number 2/],
    ['Email,Date\nana@example.com,2027-06-30', /dates in column "Date"/],
    ['Email,Note\nana@example.com,"late\nblerim@example.com,', /Line 2: a quotation mark/],
  ];
  for (const [text, message] of refusals) assert.throws(() => readRoster(text), message);
});
