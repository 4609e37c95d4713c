import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Drawing } from '../drawing/Drawing';
import { firstFrame } from '../drawing/shapes';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { makeStyles, radius } from '../theme';
import { drawings } from './drawings';
import { FACE_BOX } from './face';

const SYLLABLE_MS = 170;
const RING = 2;
const QUIET = { tracks: {} };
const TALKING = { tracks: { smile: { opacity: 0 }, speech: { opacity: 1 } } };

/** A story character's round portrait. While `speaking`, it is ringed and its mouth moves. */
export function CharacterFace({ id, size = 48, speaking = false }) {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [betweenSyllables, setBetweenSyllables] = useState(false);
  const pose = speaking && !betweenSyllables ? TALKING : QUIET;
  // A newer course pack may name a character that this release cannot draw.
  const drawing = useMemo(() => firstFrame(drawings[id] ?? drawings.teacher, pose), [id, pose]);

  useEffect(() => {
    if (!speaking || reducedMotion) return undefined;
    const timer = setInterval(() => setBetweenSyllables((between) => !between), SYLLABLE_MS);
    return () => clearInterval(timer);
  }, [speaking, reducedMotion]);

  return (
    <View
      aria-hidden
      style={[styles.ring, { width: size, height: size }, speaking && styles.speaking]}
    >
      <View style={styles.disc}>
        <Drawing drawing={drawing} box={FACE_BOX} size={size - 2 * RING} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: { padding: RING, borderRadius: radius.pill },
  speaking: { backgroundColor: colors.action },
  disc: { borderRadius: radius.pill, overflow: 'hidden' },
}));
