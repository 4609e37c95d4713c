import { useMemo } from 'react';
import Markdown from 'react-native-markdown-display';
import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import { guidebookRules } from './guidebookRules';

export function Guidebook({ unit: { id, index, title, guidebook } }) {
  const rules = useMemo(() => guidebookRules(guidebook.phrases), [guidebook]);
  const caption = `Guidebook · Unit ${index}`;
  return (
    <Screen gap="sm" header={<Header leave="back" fallback={`/unit/${id}`} caption={caption} />}>
      <Header title={title} />
      <Markdown rules={rules}>{guidebook.markdown}</Markdown>
    </Screen>
  );
}
