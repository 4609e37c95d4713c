import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { IconDisc } from '../components/IconDisc';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { Drawing } from '../drawing/Drawing';
import { firstFrame } from '../drawing/shapes';
import { moods } from '../mascot/moods';
import { badges } from '../mascot/outfits/badges';
import { pupla } from '../mascot/pupla';
import { useItemState } from './useItemState';

const CLOSE_UPS = { head: [30, -4, 180, 180], neck: [44, 64, 154, 154], icon: [70, 169, 44, 44] };

// A badge is too small to make out on Pupla, so it is shown alone.
const pictureOf = ({ id, slot }) =>
  slot === 'icon' ? badges[id].shapes : firstFrame(pupla([id]), moods.rest);

/** A shop item, with its price or that it is owned or worn. */
export function ItemTile({ item, onPress, style }) {
  const state = useItemState(item);
  const drawing = useMemo(() => pictureOf(item), [item]);
  const tag = {
    forSale: { icon: 'ellipse', tint: 'gold', ink: 'goldText', text: `${item.priceLeke} lekë` },
    owned: { icon: 'shirt-outline', tint: 'quiet', ink: 'quiet', text: 'Owned' },
    worn: { icon: 'checkmark-circle', tint: 'action', ink: 'action', text: 'Wearing' },
  }[state];

  return (
    <Card
      grow
      once
      padding={10}
      gap={6}
      selected={state === 'worn'}
      aria-label={`${item.name}, ${tag.text}`}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <IconDisc size={84} tone="halo" style={styles.picture}>
        <Drawing drawing={drawing} box={CLOSE_UPS[item.slot]} size={84} />
      </IconDisc>
      <Text variant="label" color="heading" align="center" style={styles.name}>
        {item.name}
      </Text>
      <Row gap="xs">
        <Icon name={tag.icon} size={14} color={tag.tint} />
        <Text variant="small" color={tag.ink}>
          {tag.text}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center' },
  picture: { overflow: 'hidden' },
  name: { flexGrow: 1, maxWidth: '100%' },
});
