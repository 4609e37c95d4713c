import { IconDisc } from '../../../shared/components/IconDisc';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';

export function CardTitle({ title, note, ...disc }) {
  return (
    <Row gap={12}>
      <IconDisc {...disc} />
      <Stack grow gap={0}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text variant="small">{note}</Text>
      </Stack>
    </Row>
  );
}
