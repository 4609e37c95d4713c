export const LEVELS = {
  A1: { number: 1, title: 'Beginner' },
  A2: { number: 2, title: 'Elementary' },
  B1: { number: 3, title: 'Intermediate' },
};
