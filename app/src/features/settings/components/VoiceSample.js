import { packPaths } from '@fole/core';
import { useSelector } from 'react-redux';
import { PlayButton } from '../../../shared/audio/PlayButton';
import { useCourse } from '../../../shared/course/useCourse';
import { selectReason } from '../../../shared/store';

/** Plays the learner's first phrase, so that a speed can be chosen by ear. */
export function VoiceSample() {
  const reason = useSelector(selectReason);
  const { data } = useCourse(packPaths.firstPhrases);
  return <PlayButton sound={data?.[reason]?.phrases[0].audioFile} label="Hear this speed" />;
}
