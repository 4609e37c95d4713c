import { stressRuns } from '@fole/core';
import { Text } from '../components/Text';
import { makeStyles } from '../theme';

/** Stress-marked Albanian in its real spelling, with each stressed vowel underlined. */
export function StressedText({ stressed, ...props }) {
  const styles = useStyles();
  return (
    <Text lang="sq" {...props}>
      {stressRuns(stressed).map(({ text, marked }, at) => (
        <Text key={at} style={marked && styles.stress}>
          {text}
        </Text>
      ))}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stress: { textDecorationLine: 'underline', textDecorationColor: colors.gold },
}));
