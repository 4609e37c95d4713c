import { monthAfter, monthBefore, monthName, weeksOfMonth } from './calendar';

test('a month is laid out from Monday, in as many weeks as it needs', () => {
  expect(weeksOfMonth('2027-02')).toHaveLength(4);
  expect(weeksOfMonth('2027-08')).toHaveLength(6);
  expect(weeksOfMonth('2027-08')[0]).toEqual([...Array(6).fill(null), '2027-08-01']);
  expect(weeksOfMonth('2028-02').flat().filter(Boolean)).toHaveLength(29);
});

test('months follow one another over February and the new year', () => {
  expect(['2026-12', '2027-01', '2027-02'].map(monthAfter)).toEqual([
    '2027-01',
    '2027-02',
    '2027-03',
  ]);
  expect(monthName(monthBefore('2027-01'))).toBe('December 2026');
});
