import LottieView from 'lottie-react-native';
import { memo, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { toLottie } from './toLottie';

/** Plays a drawing's motion, and tells `onShowing` whether it has a picture to show. */
export const LottiePlayer = memo(function LottiePlayer({ drawing, motion, box, size, onShowing }) {
  const source = useMemo(() => toLottie(drawing, motion, box), [drawing, motion, box]);
  const frame = { width: size, height: size };

  useEffect(() => {
    // iOS parses the animation while it mounts, before the view can send its loaded event.
    if (Platform.OS === 'ios') onShowing(true);
    return () => onShowing(false);
  }, [onShowing]);

  return (
    <LottieView
      source={source}
      autoPlay
      loop={motion.loop}
      style={frame}
      webStyle={frame}
      onAnimationLoaded={() => onShowing(true)}
      onAnimationFailure={() => onShowing(false)}
    />
  );
});
