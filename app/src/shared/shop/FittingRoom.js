import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { Header } from '../components/Header';
import { IconDisc } from '../components/IconDisc';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { Mascot } from '../mascot/Mascot';
import { buyItem, equipItem, selectOutfit, takeOff } from '../store';
import { BalanceChip } from './BalanceChip';
import { itemNotes } from './itemNotes';
import { Shortfall } from './Shortfall';
import { useItemState } from './useItemState';
import { usePurchase } from './usePurchase';

/** Pupla tries an item on over the rest of her outfit, to be bought, worn or taken off. */
export function FittingRoom({ item, onClose }) {
  const dispatch = useDispatch();
  const outfit = useSelector(selectOutfit);
  const state = useItemState(item);
  const { pay, missing } = usePurchase(item.priceLeke);
  const { albanian, about } = itemNotes[item.id];
  const wear = () => dispatch(equipItem(item.id));
  const mood = state === 'worn' ? 'right' : 'rest';
  const haloSize = Math.round(Math.min(184, useWindowDimensions().height * 0.22));

  const notNow = { title: 'Not now', onPress: onClose };
  const [main, other] = {
    forSale: [
      { title: `Buy for ${item.priceLeke} lekë`, onPress: () => pay(buyItem(item.id)) && wear() },
      notNow,
    ],
    owned: [{ title: 'Wear it', onPress: wear }, notNow],
    worn: [
      { title: 'Done', onPress: onClose },
      {
        title: 'Take it off',
        onPress() {
          dispatch(takeOff(item.slot));
          onClose();
        },
      },
    ],
  }[state];

  return (
    <Stack gap="md">
      <Header
        level={2}
        caption={state === 'worn' ? 'Pupla is wearing' : 'Trying on'}
        title={item.name}
        right={<BalanceChip />}
      />
      <Stack align="center" gap="xs">
        <IconDisc size={haloSize} tone="halo">
          <Mascot
            size={haloSize - 16}
            mood={missing ? 'wrong' : mood}
            wearing={Object.values({ ...outfit, [item.slot]: item.id })}
          />
        </IconDisc>
        <Text variant="phrase" lang="sq" align="center">
          {albanian}
        </Text>
        <Text variant="small" align="center">
          {about}
        </Text>
      </Stack>
      {missing > 0 && <Shortfall missing={missing} />}
      <Stack gap="xs">
        <Button {...main} />
        <Button compact variant="quiet" {...other} />
      </Stack>
    </Stack>
  );
}
