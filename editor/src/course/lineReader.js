import { acceptedAnswers } from './acceptedAnswers.js';
import { parseGap } from './gap.js';
import { resolveText } from './resolve.js';

/** Turns what an author wrote (`sq`, `en`, `also`, `gap`) into resolved lines and sentences. */
export function createLineReader(dictionary, faults) {
  const text = (albanian, at) => resolveText(albanian, at, dictionary, faults);
  const line = (entry) => ({ ...text(entry.sq, entry.at), english: entry.en });
  const sentence = (entry) => {
    const resolved = line(entry);
    return {
      ...resolved,
      id: entry.id,
      ask: entry.ask,
      wrong: entry.wrong,
      answers: acceptedAnswers(resolved.albanian, entry.also),
      gap: entry.gap && parseGap(entry.gap, resolved.albanian, entry.atKey('gap'), dictionary, faults),
    };
  };
  return { text, line, sentence };
}
