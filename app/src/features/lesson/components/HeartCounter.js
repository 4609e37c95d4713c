import { useSelector } from 'react-redux';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { selectHearts } from '../../../shared/store';

export function HeartCounter() {
  const { count, hidden } = useSelector(selectHearts);
  if (hidden) return null;
  return (
    <Row accessible role="img" aria-label={`Hearts: ${count}`} gap="xs">
      <Icon name="heart" color="danger" />
      <Text variant="subheading" color="danger">
        {count}
      </Text>
    </Row>
  );
}
