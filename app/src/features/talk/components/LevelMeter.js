import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, TARGET } from '../../../shared/theme';

const BAR_COUNT = 32;
const SAMPLE_INTERVAL_MS = 80;
const MIN_DECIBELS = -55;
const BAR_WIDTH = 4;

const normalizeLevel = (decibels = MIN_DECIBELS) =>
  Math.min(1, Math.max(0, 1 - decibels / MIN_DECIBELS));

/** Bars for the recent input levels of `recorder`, the newest on the right. */
export function LevelMeter({ recorder }) {
  const styles = useStyles();
  const [levels, setLevels] = useState(() => Array(BAR_COUNT).fill(0));

  useEffect(() => {
    const intervalId = setInterval(() => {
      const level = normalizeLevel(recorder.getStatus().metering);
      setLevels((previous) => [...previous.slice(1), level]);
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [recorder]);

  return (
    <View
      accessible
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * Math.max(...levels))}
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: BAR_WIDTH + level * (TARGET - BAR_WIDTH) }]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  meter: {
    height: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: BAR_WIDTH,
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.pill, backgroundColor: colors.action },
}));
