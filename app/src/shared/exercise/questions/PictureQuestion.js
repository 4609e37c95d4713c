import { useSaidOnArrival } from '../../audio/useVoice';
import { Choices } from '../Choices';
import { HeardPhrase } from './HeardPhrase';

export function PictureQuestion(props) {
  useSaidOnArrival(props.item.audioFile);
  return (
    <>
      <HeardPhrase {...props} />
      <Choices {...props} />
    </>
  );
}
