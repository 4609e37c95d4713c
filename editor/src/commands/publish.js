import dotenv from 'dotenv';

export function registerPublishCommand(program) {
  program
    .command('publish')
    .description('check the course, and give learners a new version of each pack that changed')
    .action(async () => {
      dotenv.config({ quiet: true });
      // Imported lazily, so that the other commands start without the database driver.
      const { publishCourse } = await import('../publish/publishCourse.js');
      await publishCourse(program.opts().course, process.env).catch((cause) => {
        throw new Error(`${cause.message}\nNothing was published.`, { cause });
      });
    });
}
