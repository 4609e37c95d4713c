import { Text } from '../components/Text';
import { fonts, makeStyles } from '../theme';

/** The part of `text` between `from` and `to`, with the ranges in `marks` picked out. */
export function MarkedText({ text, from = 0, to = text.length, marks = [] }) {
  const styles = useStyles();
  const pieces = [];
  let shownTo = from;
  for (const mark of marks.filter((range) => range.to > from && range.from < to)) {
    const start = Math.max(mark.from, from);
    pieces.push(text.slice(shownTo, start));
    shownTo = Math.min(mark.to, to);
    pieces.push(
      <Text key={start} testID="difference" style={styles.mark}>
        {text.slice(start, shownTo)}
      </Text>,
    );
  }
  return [...pieces, text.slice(shownTo, to)];
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { fontFamily: fonts.bold, color: colors.onHighlight, backgroundColor: colors.highlight },
}));
