import { SHOP_ITEMS } from '@fole/core';
import { router } from 'expo-router';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Header } from '../../../shared/components/Header';
import { Stack } from '../../../shared/components/Stack';
import { ItemTile } from '../../../shared/shop/ItemTile';
import { useFittingRoom } from '../../../shared/shop/useFittingRoom';
import { space } from '../../../shared/theme';

const TILE_WIDTH = 128;

/** The shop's items in one sliding row. */
export function Wardrobe() {
  const { tryOn, sheet } = useFittingRoom();
  const width = TILE_WIDTH * Math.min(2, useWindowDimensions().fontScale);

  return (
    <Stack gap={0}>
      <Header
        level={2}
        title="Shop"
        right={
          <Button
            compact
            variant="quiet"
            title="See all"
            style={styles.all}
            onPress={() => router.push('/shop')}
          />
        }
      />
      <FlatList
        horizontal
        data={SHOP_ITEMS}
        initialNumToRender={5}
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.tiles}
        renderItem={({ item }) => (
          <ItemTile item={item} style={{ width }} onPress={() => tryOn(item)} />
        )}
      />
      {sheet}
    </Stack>
  );
}

const styles = StyleSheet.create({
  all: { marginRight: -space.md },
  rail: { marginHorizontal: -space.md },
  tiles: { gap: 12, paddingHorizontal: space.md, paddingVertical: 2 },
});
