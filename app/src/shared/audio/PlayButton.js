import { IconButton } from '../components/IconButton';
import { useIsPlaying, useVoice } from './useVoice';

/** Plays a sound. A line that is not voiced yet has no button. */
export function PlayButton({ sound, label = 'Listen', ...props }) {
  const { say } = useVoice();
  const icon = useIsPlaying(sound) ? 'volume-high' : 'volume-medium-outline';
  if (!sound) return null;
  return <IconButton icon={icon} label={label} onPress={() => say(sound)} {...props} />;
}
