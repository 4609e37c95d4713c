import { Animated, View } from 'react-native';
import { haptics } from '../haptics';
import { useSpring } from '../hooks/useSpring';
import { makeStyles, radius } from '../theme';
import { ListRow } from './ListRow';

const TRAVEL = 20;

/** A row that is one switch, so that its words are as good a target as its knob. */
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  const translateX = useSpring(value ? TRAVEL : 0);

  function toggle() {
    haptics.tap();
    onChange(!value);
  }

  const track = (
    <View style={[styles.track, value && styles.on]}>
      <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
    </View>
  );
  return <ListRow role="switch" checked={value} onPress={toggle} right={track} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 30 + TRAVEL,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.action },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
}));
