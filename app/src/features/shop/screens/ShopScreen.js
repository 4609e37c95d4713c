import { SHOP_ITEMS, SLOTS } from '@fole/core';
import { Card } from '../../../shared/components/Card';
import { Grid } from '../../../shared/components/Grid';
import { Header } from '../../../shared/components/Header';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { Mascot } from '../../../shared/mascot/Mascot';
import { BalanceChip } from '../../../shared/shop/BalanceChip';
import { FreezeCard } from '../../../shared/shop/FreezeCard';
import { ItemTile } from '../../../shared/shop/ItemTile';
import { useFittingRoom } from '../../../shared/shop/useFittingRoom';

const SHELVES = { head: 'For her head', neck: 'For her neck', icon: 'Badges' };

export function ShopScreen() {
  const { tryOn, sheet } = useFittingRoom();
  const BannerLayout = useLargeText() ? Stack : Row;

  return (
    <Screen
      gap="lg"
      overlay={sheet}
      header={
        <Header
          caption="Dress Pupla"
          title="Shop"
          leave="back"
          fallback="/profile"
          right={<BalanceChip />}
        />
      }
    >
      <Card tone="tint" padding={12}>
        <BannerLayout align="center">
          <Mascot size={112} mood="greeting" />
          <Stack gap="xs" style={{ flexShrink: 1 }}>
            <Text variant="subheading">Tap anything to try it on</Text>
            <Text variant="small">Stars, quests and the daily plan all earn lekë.</Text>
          </Stack>
        </BannerLayout>
      </Card>
      {SLOTS.map((slot) => (
        <Stack key={slot}>
          <Header level={2} title={SHELVES[slot]} />
          <Grid>
            {SHOP_ITEMS.filter((item) => item.slot === slot).map((item) => (
              <ItemTile key={item.id} item={item} onPress={() => tryOn(item)} />
            ))}
          </Grid>
        </Stack>
      ))}
      <FreezeCard />
    </Screen>
  );
}
