import { useVoice } from '../audio/useVoice';
import { AlbanianButton } from './AlbanianButton';

const SLOW = { rate: 0.7 };

/** Plays a question's sound again, at the usual speed or slowly. */
export function ListenButtons({ sound }) {
  const { say } = useVoice();
  return (
    <>
      <AlbanianButton says="Listen" icon="volume-high" onPress={() => void say(sound)} />
      <AlbanianButton says="Slowly" variant="quiet" compact onPress={() => void say(sound, SLOW)} />
    </>
  );
}
