import { createWordSet } from './wordSet.js';

const INTERROGATIVES = createWordSet(
  'çfarë çka ku kush kë kujt pse përse qysh sa cili cila cilin cilën cilët cilat cilit cilës',
);
/** After one of these, an interrogative opens a subordinate clause: "E di ku është?". */
const SUBORDINATORS = createWordSet(
  'di dini dije dinit kupton kuptoni kujtohet mend tregon tregoni thuash thoni aq kaq aty atje',
);
/** Words that may precede an interrogative at the start of a phrase: "Po ti kur vjen?". */
const INTRODUCTORY_WORDS = createWordSet(
  'po por dhe e pra atëherë tani pastaj deri që unë ti ai ajo ne ju ata ato ky kjo',
);
const COPULAS = createWordSet('jam je është jemi jeni janë ishte ishin');
const MOTION_VERBS = createWordSet('vjen vini vijnë erdhe erdhi erdhët erdhën shkon shkohet bie');
const KNOW_OR_HAVE = /^[ei] (di|dini|ke|keni|ka|kanë)( |$)/;

/** "Nga" means "from where" before a verb or a pause, and only "from" before a noun. */
function meansFromWhere(following) {
  const [next] = following;
  return (
    !next || COPULAS.has(next) || MOTION_VERBS.has(next) || KNOW_OR_HAVE.test(following.join(' '))
  );
}

/** Whether the word at `index` of a question's phrase asks who, what, where and so on. */
export function isInterrogative(words, index) {
  const word = words[index];
  const preceding = words.slice(0, index);
  const following = words.slice(index + 1);
  if (preceding.some((other) => SUBORDINATORS.has(other))) return false;
  if (word === 'nga') return meansFromWhere(following);
  // Inside a phrase, "kur" is usually the conjunction "when" and "si" means "like".
  if (word === 'kur' || word === 'si') {
    return preceding.every((other) => INTRODUCTORY_WORDS.has(other)) || COPULAS.has(following[0]);
  }
  return INTERROGATIVES.has(word) || word.startsWith("ç'");
}

/** Whether a question expects yes or no. `phrases` holds the lower-case words of each phrase. */
export function isYesNoQuestion(phrases) {
  if (['apo jo', 'jo'].includes(phrases.at(-1).join(' '))) return true;
  if (phrases.flat().includes('apo')) return false;
  if (phrases.some(([firstWord]) => firstWord === 'a')) return true;
  return !phrases.some((words) => words.some((_, index) => isInterrogative(words, index)));
}
