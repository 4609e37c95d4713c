import { Option } from 'commander';
import { fileFilter } from '../course/fileFilter.js';
import { allLines } from '../course/lines.js';
import { loadCourse } from '../course/loadCourse.js';

const withMeanings = ({ spans }) =>
  spans.map(({ stressed, meaning }) => `${stressed} [${meaning}]`).join(' ');

function describe(line, { albanian, english, meanings }) {
  if (meanings) return withMeanings(line);
  if (!line.english) return '';
  const sides = [english ? null : line.albanian, albanian ? null : line.english].filter(Boolean);
  return (line.who ? `${line.who}: ` : '') + sides.join(' = ');
}

export function registerShowCommand(program) {
  program
    .command('show')
    .description('print lines for proofreading')
    .argument('[files...]', 'print these files only')
    .addOption(new Option('--albanian', 'only the Albanian').conflicts(['english', 'meanings']))
    .addOption(new Option('--english', 'only the English').conflicts('meanings'))
    .option('--meanings', 'each word with its stress and the meaning that a tap shows')
    .action((files, options) => {
      const courseDir = program.opts().course;
      const wanted = fileFilter(courseDir, files);
      let file;
      for (const line of allLines(loadCourse(courseDir)).filter(({ at }) => wanted(at))) {
        const text = describe(line, options);
        if (!text) continue;
        if (line.at.file !== file) console.log(`# ${line.at.file}`);
        file = line.at.file;
        console.log(`${line.at.line}\t${text}`);
      }
    });
}
