import { useIsFocused } from 'expo-router';
import { Suspense, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { Drawing } from './Drawing';
import { Player } from './Player';
import { firstFrame } from './shapes';

function PlayerWhileWatched(props) {
  const painted = useDeferredValue(true, false);
  const focused = useIsFocused();
  const reducedMotion = useReducedMotion();
  return <Suspense>{painted && focused && !reducedMotion && <Player {...props} />}</Suspense>;
}

/**
 * Shows the first frame of a motion at once, and lets its animation take over when that is ready.
 * A new `take` starts the animation again.
 */
export function MovingDrawing({ drawing, motion, take, box, size, label, still = false }) {
  const [playing, setPlaying] = useState(false);
  const pose = useMemo(() => firstFrame(drawing, motion), [drawing, motion]);

  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <View style={playing && styles.hidden}>
        <Drawing drawing={pose} box={box} size={size} />
      </View>
      {!still && (
        // Flattening this view as it turns opaque would detach the native player in mid-animation.
        <View collapsable={false} style={[StyleSheet.absoluteFill, !playing && styles.hidden]}>
          <PlayerWhileWatched
            key={take}
            drawing={drawing}
            motion={motion}
            box={box}
            size={size}
            onShowing={setPlaying}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
