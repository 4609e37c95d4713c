import { Header } from '../../../shared/components/Header';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/theme';
import { PlacePicture } from './PlacePicture';

/** The title and scene description above a conversation. */
export function Scene({ place }) {
  return (
    <Stack gap="xs" style={{ marginBottom: space.sm }}>
      <Header caption={place.titleSq} title={place.title} right={<PlacePicture place={place} />} />
      <Text>{place.scene}</Text>
      <Text variant="small">Recordings stay on this device, and are deleted as you go.</Text>
    </Stack>
  );
}
