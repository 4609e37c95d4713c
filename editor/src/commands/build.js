import { fileURLToPath } from 'node:url';
import { openCourse } from '../build/openCourse.js';
import { packCourse } from '../build/packCourse.js';
import { writePacks } from '../build/writePacks.js';

const APP_PACKS = fileURLToPath(new URL('../../../app/packs', import.meta.url));

export function registerBuildCommand(program) {
  program
    .command('build')
    .description('check the text, and make the packs that ship in the app')
    .option('--out <dir>', 'where to write them', APP_PACKS)
    .action(({ out }) => {
      const { built, clipStore } = openCourse(program.opts().course);
      writePacks(packCourse(built, clipStore), out);
      const lessons = built.units.flatMap((unit) => unit.lessons);
      console.log(
        `Built ${built.units.length} units, ${lessons.length} lessons and ${built.places.length} places.`,
      );
    });
}
