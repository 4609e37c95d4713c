import { Children } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../theme';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

/** Rows in one card with a line between them, under an optional caption. */
export function ListGroup({ title, style, children }) {
  const styles = useStyles();
  return (
    <Stack style={style}>
      {title ? (
        <Text variant="caption" level={2}>
          {title}
        </Text>
      ) : null}
      <Card gap={0} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={[styles.row, index > 0 && styles.divided]}>
            {row}
          </View>
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingTop: space.xs, paddingBottom: space.xs },
  row: { paddingVertical: 2 },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));
