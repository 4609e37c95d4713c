import { Icon } from './Icon';
import { Row } from './Row';

/** `count` gold stars out of three. The others are hollow, so that colour is not the only sign. */
export function Stars({ count = 0, size = 16, style }) {
  return (
    <Row accessible role="img" aria-label={`${count} of 3 stars`} gap={size / 16} style={style}>
      {[1, 2, 3].map((place) => (
        <Icon
          key={place}
          name={place <= count ? 'star' : 'star-outline'}
          color={place <= count ? 'gold' : 'outline'}
          size={size}
        />
      ))}
    </Row>
  );
}
