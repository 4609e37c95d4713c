const TEAL = { color: 'action', tone: 'tint' };
const BLUE = { color: 'frost', tone: 'frostTint' };
const GOLD = { color: 'goldText', tone: 'goldTint' };
const RED = { color: 'danger', tone: 'dangerTint' };

/** The cards of the Practice grid, keyed by the `mode` of the route and of `canPractise`. */
export const MODES = {
  weakest: {
    title: 'Weakest words',
    description: 'The ones that you miss most',
    disc: { icon: 'barbell', ...RED },
  },
  listening: {
    title: 'Listening',
    description: 'Catch the meaning by ear',
    disc: { icon: 'headset', ...BLUE },
  },
  phrases: {
    title: 'First phrases',
    description: 'What you will need on day one',
    disc: { icon: 'chatbubble-ellipses', ...TEAL },
  },
  matching: {
    title: 'Matching game',
    description: 'Pair words for 60 seconds',
    disc: { icon: 'stopwatch', ...GOLD },
  },
  build: {
    title: 'Build sentences',
    description: 'Put the words in order',
    disc: { icon: 'extension-puzzle', ...BLUE },
  },
  complete: {
    title: 'Complete the sentence',
    description: 'Pick the missing word',
    disc: { icon: 'create', ...RED },
  },
  numbers: {
    title: 'Numbers',
    description: 'From zero to prices in lekë',
    disc: { icon: 'calculator', ...GOLD },
  },
  clock: { title: 'Clock', description: 'Read and tell the time', disc: { icon: 'time', ...TEAL } },
};
