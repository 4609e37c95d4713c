import { readText, straightenApostrophes } from './sourceFile.js';

const EXAMPLE = /^>\s*(.+?)\s+=\s+(.+)$/;
const CODE_OR_ALBANIAN = /`[^`]*`|~~.*?~~|(?<!\*)\*([^*\s][^*]*)\*(?!\*)/g;

/**
 * Reads a guidebook. In the Markdown that it returns, Albanian is a link to `#N`, and an example is
 * a fenced block that holds N, where N counts into `phrases`.
 */
export function readGuidebook(courseDir, file, resolve, faults) {
  const source = straightenApostrophes(readText(courseDir, file, faults) ?? '');
  const phrases = [];
  const lines = source.split('\n').map((text, index) => {
    const at = { file, line: index + 1 };
    const example = text.match(EXAMPLE);
    if (example) {
      const [albanian, english] = example.slice(1).map((side) => side.replaceAll('*', '').trim());
      const phrase = { ...resolve(albanian, at), english };
      return `\`\`\`${phrases.push(phrase) - 1}\n${phrase.albanian} = ${english}\n\`\`\``;
    }
    if (text.trim() === '>') return '';
    if (text.startsWith('>')) faults.push({ ...at, cause: 'write an example as > Albanian = English' });
    const linked = text.replace(CODE_OR_ALBANIAN, (whole, albanian) => {
      if (!albanian) return whole;
      const phrase = resolve(albanian, at);
      return `[${phrase.albanian}](#${phrases.push(phrase) - 1})`;
    });
    if (/\p{L}\{/u.test(linked)) faults.push({ ...at, cause: 'a {label} belongs between single asterisks' });
    return linked;
  });
  const examples = phrases.filter((phrase) => phrase.english);
  return { source, markdown: lines.join('\n'), phrases, examples, at: { file, line: 1 } };
}
