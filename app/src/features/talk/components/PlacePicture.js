import { IconDisc } from '../../../shared/components/IconDisc';
import { Picture } from '../../../shared/course/Picture';

export function PlacePicture({ place }) {
  return (
    <IconDisc size={56}>
      <Picture imageFile={place.imageFile} size={34} />
    </IconDisc>
  );
}
