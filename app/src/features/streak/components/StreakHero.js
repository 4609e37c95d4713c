import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { MovingDrawing } from '../../../shared/drawing/MovingDrawing';
import { Mascot } from '../../../shared/mascot/Mascot';
import { burning, FLAME_BOX } from '../drawings/flame';
import { milestoneOf, outlook } from '../milestones';

/** The flame that a streak has reached, with Pupla beside it and the count beneath. */
export function StreakHero({ streak, mood }) {
  const { flame, picture, albanian, english } = milestoneOf(streak);
  const flameSize = Math.round(Math.min(170, useWindowDimensions().height * 0.24));

  return (
    <Stack align="center" gap="xs">
      <Row gap={0} align="flex-end">
        <View style={styles.level}>
          <Mascot size={Math.round(flameSize * 0.68)} mood={mood} />
        </View>
        <MovingDrawing
          drawing={flame}
          motion={burning}
          take={picture}
          box={FLAME_BOX}
          size={flameSize}
          label={picture}
        />
      </Row>
      {/* Not nested: Android applies one line height to a paragraph, which would clip the count. */}
      <Stack accessible role="heading" aria-level={2} align="center" gap={0}>
        <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.count}>
          {streak}
        </Text>
        <Text variant="heading">day streak</Text>
      </Stack>
      {albanian && (
        <Text variant="strong">
          <Text lang="sq">{albanian}</Text> · {english}
        </Text>
      )}
      <Text align="center">{outlook(streak)}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  level: { marginBottom: 9 },
  count: { fontSize: 64, lineHeight: 70 },
});
