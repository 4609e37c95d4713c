import { Text } from '../../components/Text';
import { makeStyles } from '../../theme';
import { TappableText } from '../../words/TappableText';
import { Choices } from '../Choices';
import { PromptBubble } from '../PromptBubble';

export function CompleteQuestion(props) {
  const styles = useStyles();
  const { item, response, mood, hints } = props;
  const { phrase, gap } = item;
  return (
    <>
      <PromptBubble mood={mood}>
        <Text variant="strong">{item.promptText}</Text>
      </PromptBubble>
      <Text variant="phrase" lang="sq" align="center" style={styles.sentence}>
        <TappableText phrase={phrase} to={gap.from} plain={!hints} />
        <Text color="action" style={styles.gap}>
          {`\u00a0${response ?? '_____'}\u00a0`}
        </Text>
        <TappableText phrase={phrase} from={gap.to} plain={!hints} />
      </Text>
      <Choices {...props} lang="sq" />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sentence: { lineHeight: 34 },
  gap: { backgroundColor: colors.tint, borderRadius: 6 },
}));
