import { packPaths } from '@fole/core';
import { CourseFile } from '../../../shared/course/CourseFile';
import { WordList } from '../components/WordList';

export const WordsScreen = () => (
  <CourseFile path={packPaths.lexicon}>{(lexicon) => <WordList lexicon={lexicon} />}</CourseFile>
);
