import { Fragment } from 'react';
import { Platform } from 'react-native';
import { Text } from '../components/Text';
import { makeStyles } from '../theme';
import { MarkedText } from './MarkedText';
import { useOpenWord } from './WordSheetContext';

// Inside a paragraph, TalkBack can activate only a span with the link role.
const WORD_ROLE = Platform.select({ android: 'link', default: 'button' });

/**
 * Albanian whose words open the Word sheet, unless it is `plain`. `from` and `to` show a part of it,
 * and `marks` pick out ranges.
 */
export function TappableText({
  phrase,
  from = 0,
  to = phrase.albanian.length,
  marks,
  plain,
  ...props
}) {
  const styles = useStyles();
  const openWord = useOpenWord();
  const text = phrase.albanian.slice(0, to);
  const part = (start, end) => <MarkedText text={text} from={start} to={end} marks={marks} />;

  // A word holds the punctuation after it, which could otherwise wrap onto a line by itself.
  const endOf = (span) =>
    span ? span.to + text.slice(span.to).match(/^[.,;:!?…"”»]*/)[0].length : from;
  const spans = plain ? [] : phrase.spans.filter((span) => span.from >= from && span.to <= to);

  return (
    <Text lang="sq" {...props}>
      {spans.map((span, at) => (
        <Fragment key={span.from}>
          {part(endOf(spans[at - 1]), span.from)}
          <Text role={WORD_ROLE} tabIndex={0} onPress={() => openWord(span)}>
            <Text style={styles.word}>{part(span.from, span.to)}</Text>
            {text.slice(span.to, endOf(span))}
          </Text>
        </Fragment>
      ))}
      {part(endOf(spans.at(-1)), to)}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  word: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.progress,
    ...Platform.select({ web: { textUnderlineOffset: 5, textDecorationThickness: 2 } }),
  },
}));
