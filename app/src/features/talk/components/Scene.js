import { Header } from '../../../shared/components/Header';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useCompactLayout } from '../../../shared/exercise/useCompactLayout';
import { space } from '../../../shared/theme';
import { PlacePicture } from './PlacePicture';

/** The title and scene description above a conversation. */
export function Scene({ place }) {
  const isCompact = useCompactLayout();
  return (
    <Stack gap="xs" style={!isCompact && { marginBottom: space.sm }}>
      <Header caption={place.titleSq} title={place.title} right={<PlacePicture place={place} />} />
      <Text variant={isCompact ? 'small' : 'body'} color="text">
        {place.scene}
      </Text>
      <Row gap="xs">
        <Icon name="shield-checkmark-outline" size={16} color="quiet" />
        <Text variant="small" style={{ flexShrink: 1 }}>
          Your voice never leaves this device.
        </Text>
      </Row>
    </Stack>
  );
}
