import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles, radius } from '../../../shared/theme';

const POINTS_PER_LETTER = 8.8;
const CELL_PADDING = 8;

const textOf = (node) => node.content || node.children.map(textOf).join('');
const longestWord = (cell) =>
  Math.max(
    4,
    ...textOf(cell)
      .split(' ')
      .map((word) => word.length),
  );

/** How wide a column must be for none of its words to break. */
function getColumnWidth(table, column, fontScale) {
  const cells = table.children.flatMap((part) => part.children).map((row) => row.children[column]);
  return (
    Math.ceil(Math.max(...cells.map(longestWord)) * POINTS_PER_LETTER * fontScale) +
    2 * CELL_PADDING
  );
}

/** A Markdown table that scrolls sideways when its words do not fit the phone. */
export function GuidebookTable({ table, children }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const headings = table.children[0].children[0].children;
  const minWidth = headings.reduce(
    (sum, _, column) => sum + getColumnWidth(table, column, fontScale),
    0,
  );
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={{ width: '100%', minWidth }}
    >
      <View role="table" style={styles.table}>
        {children}
      </View>
    </ScrollView>
  );
}

export function GuidebookRow({ isHead, children }) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, isHead && styles.head]}>
      {children}
    </View>
  );
}

export function GuidebookCell({ table, column, role, children }) {
  const width = getColumnWidth(table, column, useWindowDimensions().fontScale);
  return (
    <View role={role} style={{ flexGrow: width, flexBasis: width, padding: CELL_PADDING }}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  table: { flex: 1 },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line },
  head: { borderTopWidth: 0, backgroundColor: colors.tint },
}));
