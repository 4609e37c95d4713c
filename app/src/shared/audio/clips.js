import { packPaths, parseMediaReference } from '@fole/core';
import { openCourseFile, readCourse } from '../course/reader';

/** Where an `audioFile` stands inside its shard: `{file, offset, length}`. */
export async function findClip(audioFile) {
  const { shard, key } = parseMediaReference(audioFile);
  const [file, index] = await Promise.all([
    openCourseFile(packPaths.audio(shard)),
    readCourse(packPaths.audioIndex(shard)),
  ]);
  const [offset, length] = index[key];
  return { file, offset, length };
}

/** Opens the shards of these clips ahead of the first tap. A failure shows when one is played. */
export function preloadClips(audioFiles) {
  Promise.allSettled(audioFiles.filter(Boolean).map(findClip));
}
