import { View } from 'react-native';
import { haptics } from '../haptics';
import { makeStyles, radius, space, TARGET } from '../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One choice among a few short `options`. `label` names the group for screen readers. */
export function Segmented({ label, options, value, onChange, style }) {
  const styles = useStyles();

  function choose(option) {
    haptics.tap();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            checked={chosen}
            onPress={() => choose(option)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" align="center" color={chosen ? 'onAction' : 'text'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: colors.action },
}));
