import { Text } from '../../components/Text';
import { makeStyles } from '../../theme';
import { TappableText } from '../../words/TappableText';
import { Choices } from '../Choices';
import { PromptBubble } from '../PromptBubble';
import { useCompactLayout } from '../useCompactLayout';

const MAX_COMPACT_LENGTH = 44;

export function CompleteQuestion(props) {
  const styles = useStyles();
  const { item, response, mood, hints } = props;
  const { phrase, gap } = item;
  const isDense = useCompactLayout() && phrase.albanian.length > MAX_COMPACT_LENGTH;
  return (
    <>
      <PromptBubble mood={mood} text={item.promptText} />
      <Text
        variant={isDense ? 'subheading' : 'phrase'}
        lang="sq"
        align="center"
        style={isDense ? styles.denseSentence : styles.sentence}
      >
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
  denseSentence: { lineHeight: 27 },
  gap: { backgroundColor: colors.tint, borderRadius: 6 },
}));
