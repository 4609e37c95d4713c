import { Header } from '../components/Header';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { useCompactLayout } from './useCompactLayout';

/** The instruction above a question. A compact layout sets it small, to leave room for answers. */
export function QuestionHeading({ caption, title }) {
  if (!useCompactLayout()) return <Header caption={caption} title={title} />;
  return (
    <Stack gap={0}>
      <Text variant="caption" numberOfLines={1}>
        {caption}
      </Text>
      <Text variant="heading" level={1}>
        {title}
      </Text>
    </Stack>
  );
}
