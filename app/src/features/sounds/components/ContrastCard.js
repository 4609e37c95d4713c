import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Header } from '../../../shared/components/Header';
import { Text } from '../../../shared/components/Text';
import { WordPair } from './WordPair';

export function ContrastCard({ contrast: { title, tip, pairs }, onDrill }) {
  const drillButton = (
    <Button
      compact
      variant="outline"
      icon="ear"
      title="Drill"
      aria-label={`Drill ${title}`}
      onPress={onDrill}
    />
  );
  return (
    <Card>
      <Header level={2} title={title} right={drillButton} />
      <Text variant="small" color="text">
        {tip}
      </Text>
      {pairs.map((pair) => (
        <WordPair key={pair[0].albanian} pair={pair} />
      ))}
    </Card>
  );
}
