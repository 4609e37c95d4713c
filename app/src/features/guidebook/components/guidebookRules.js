import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { fonts, space } from '../../../shared/theme';
import { SpokenLine } from '../../../shared/words/SpokenLine';
import { TappableText } from '../../../shared/words/TappableText';
import { GuidebookCell, GuidebookRow, GuidebookTable } from './GuidebookTable';

const tableIn = (parents) => parents.find((parent) => parent.type === 'table');

const wrapIn = (Part, props) =>
  function wrap(node, children) {
    return (
      <Part key={node.key} {...props}>
        {children}
      </Part>
    );
  };

const cell = (role) => (node, children, parents) =>
  wrapIn(GuidebookCell, {
    role,
    table: tableIn(parents),
    column: parents[0].children.indexOf(node),
  })(node, children);

/** Draws Markdown with the app's own kit. Links and fenced blocks count into `phrases`. */
export const guidebookRules = (phrases) => ({
  body: wrapIn(Stack, { gap: 12 }),
  paragraph: wrapIn(Stack),
  heading1: wrapIn(Text, { variant: 'title', level: 2 }),
  heading2: wrapIn(Text, { variant: 'heading', level: 2, style: styles.heading }),
  heading3: wrapIn(Text, { variant: 'subheading', level: 3 }),
  strong: wrapIn(Text, { style: styles.bold }),
  em: wrapIn(Text, { style: styles.bold }),
  bullet_list: wrapIn(Stack, { role: 'list' }),
  ordered_list: wrapIn(Stack, { role: 'list' }),
  list_item: (node, children, [list]) => (
    <Row key={node.key} role="listitem" align="flex-start">
      <Text color="action">{list.type === 'ordered_list' ? `${node.index + 1}.` : '•'}</Text>
      <Stack grow>{children}</Stack>
    </Row>
  ),
  textgroup: (node, children, parents) =>
    wrapIn(Text, { style: tableIn(parents) && styles.cell })(node, children),
  text: (node) => node.content,
  softbreak: () => ' ',
  s: (node, children) => (
    <Text key={node.key} color="danger" style={styles.mistake}>
      {children}
    </Text>
  ),
  code_inline: (node) => (
    <Text key={node.key} color="action" style={styles.bold}>
      {node.content.replace(/^-/, '\u2011')}
    </Text>
  ),
  link: (node, children) => {
    const phrase = phrases[node.attributes.href.slice(1)];
    if (!phrase) return wrapIn(Text)(node, children);
    return <TappableText key={node.key} phrase={phrase} color="heading" style={styles.albanian} />;
  },
  fence: (node) => (
    <Card key={node.key} padding={12}>
      <SpokenLine phrase={phrases[node.sourceInfo]} />
    </Card>
  ),
  table: (node, children) => wrapIn(GuidebookTable, { table: node })(node, children),
  tr: (node, children, [part]) =>
    wrapIn(GuidebookRow, { isHead: part.type === 'thead' })(node, children),
  th: cell('columnheader'),
  td: cell('cell'),
});

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  bold: { fontFamily: fonts.bold },
  albanian: { fontFamily: fonts.semibold },
  mistake: { textDecorationLine: 'line-through' },
  cell: { fontSize: 14, lineHeight: 23 },
});
