import { packPaths, spellNumber, spellTime } from '@fole/core';
import { expect } from '@playwright/test';
import { readPack, unitAt } from './course.js';
import { answer, checkButton, continueButton, playItems, shownItemId } from './learner.js';

export const lexicon = readPack(packPaths.lexicon);
export const firstPlace = readPack(packPaths.place(1));

const sentences = [
  ...unitAt(1).lessons.flatMap((lesson) => lesson.sentences),
  ...Object.values(readPack(packPaths.firstPhrases)).flatMap((set) => set.phrases),
];

export const getButton = (page, name) => page.getByRole('button', { name });
export const getFigure = (page, name) => page.getByRole('img', { name, exact: true });

/** Resolves a phrase `id` to a time, a number, a word, a first phrase or a sentence of unit 1. */
function findPhrase(id) {
  if (/^\d+:\d+$/.test(id)) {
    return { albanian: spellTime(...id.split(':').map(Number)), english: id };
  }
  if (/^\d/.test(id)) {
    const [digits, ...currency] = id.split('_');
    const albanian = [spellNumber(Number(digits.replaceAll(',', ''))), ...currency].join(' ');
    return { albanian, english: digits };
  }
  return [...lexicon, ...sentences].find((entry) => entry.id === id);
}

/** Reconstructs the randomly generated item on screen, in the shape that `answer` takes. */
async function readPracticeItem(page) {
  const [phraseId, type] = (await shownItemId(page)).split('-');
  const createChoice = (option) => ({ type, answer: [option], options: [option] });
  if (type === 'contrast') return createChoice(phraseId);

  const { albanian, english, gap } = findPhrase(phraseId);
  switch (type) {
    case 'type':
      return { type, answer: [albanian] };
    case 'typeNumber':
      return { type: 'type', answer: [english] };
    case 'build': {
      const tiles = page.getByRole('group', { name: 'Words', exact: true }).getByRole('button');
      await expect(tiles.first()).toBeVisible();
      return { type, answer: [albanian], options: await tiles.allTextContents() };
    }
    case 'complete':
      return createChoice(albanian.slice(gap.from, gap.to));
    case 'readClock':
    case 'pickNumber':
      return createChoice(albanian);
    default:
      return createChoice(english);
  }
}

/** Answers every item of a practice round correctly, until its result is shown. */
export async function playRound(page) {
  const result = getFigure(page, '5 XP');
  const introduction = page.getByRole('heading', { name: /^New (words|phrases)$/ });
  do {
    await answer(page, await readPracticeItem(page));
    await page.keyboard.press('Enter');
    await expect(result.or(checkButton(page)).or(introduction)).toBeVisible();
  } while (await result.isHidden());
}

/** Answers every turn of `place` by tapping. */
export async function tapThroughTalk(page, place) {
  for (const turn of place.turns) {
    await getButton(page, `${turn.answer.albanian}, Tap to answer`).click();
    await continueButton(page).click();
  }
}

export async function takeQuiz(page, { quiz }, { missCount = 0 } = {}) {
  await playItems(page, quiz, missCount, { right: false });
  await playItems(page, quiz, quiz.length - missCount);
}
