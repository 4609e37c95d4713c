/** The label, rule and example numbers for each of core's `NUMBER_RANGES`. */
export const RANGE_NOTES = {
  twenty: {
    label: '0–20',
    rule: 'Learn zero to ten. The teens are “one on ten”, “two on ten” and so on: *një* + *mbë* + *dhjetë*.',
    examples: Array.from({ length: 21 }, (_, number) => number),
  },
  hundred: {
    label: 'To 100',
    rule: 'The tens end in *-dhjetë*, except *njëzet* (20) and *dyzet* (40). The little word *e*, “and”, joins the rest.',
    examples: [10, 20, 21, 30, 40, 47, 50, 60, 70, 80, 90, 100],
  },
  thousand: {
    label: 'To 1,000',
    rule: 'A hundred is one word that ends in *-qind*, and *e* stands between all the parts.',
    examples: [100, 200, 300, 500, 150, 704, 999, 1000],
  },
  prices: {
    label: 'Prices',
    rule: 'One *lek*, many *lekë*. Ask *Sa kushton?*, “How much is it?” Many people still answer in old lekë, with one zero more than you pay.',
    examples: [1, 50, 120, 500, 1200, 2550, 15_000],
  },
  millions: {
    label: 'Millions',
    rule: 'A thousand is *mijë*, however many there are. One *milion* becomes two *milionë*.',
    examples: [1000, 2024, 10_000, 250_000, 1_000_000, 2_500_000, 9_999_999],
  },
};
