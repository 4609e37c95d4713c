import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconDisc } from '../../../shared/components/IconDisc';
import { Stack } from '../../../shared/components/Stack';
import { Stars } from '../../../shared/components/Stars';
import { Tappable } from '../../../shared/components/Tappable';
import { Text } from '../../../shared/components/Text';
import { Picture } from '../../../shared/course/Picture';
import { radius } from '../../../shared/theme';

/** A unit on the path. `nextLessonId` marks it as the one to go on with. */
export const UnitCard = memo(function UnitCard({
  unit,
  locked,
  skipped,
  forYou,
  done,
  stars,
  nextLessonId,
  isLargeText,
  buttonRef,
  onLayout,
}) {
  const total = unit.lessons.length;
  const notes = [
    `Unit ${unit.index}`,
    done > 0 && (done === total ? 'Done' : `${done} of ${total}`),
    skipped && 'Skipped',
    forYou && !skipped && done === 0 && 'For you',
  ];
  const statusIndicator = locked ? (
    <Icon name="lock-closed" size={18} color="quiet" label="Locked" />
  ) : (
    <Stars count={stars} />
  );

  return (
    <Card
      selected={Boolean(nextLessonId)}
      padding={0}
      gap={0}
      style={!isLargeText && styles.card}
      onLayout={onLayout}
    >
      <Tappable
        once
        style={styles.opener}
        onPress={() => router.push(locked ? '/paywall' : `/unit/${unit.id}`)}
      >
        {!isLargeText && (
          <IconDisc size={50} tone={nextLessonId ? 'card' : 'tint'}>
            <Picture imageFile={unit.imageFile} size={30} />
          </IconDisc>
        )}
        <Stack grow gap={0} align="flex-start">
          <Text variant="caption">{notes.filter(Boolean).join(' · ')}</Text>
          <Text variant="subheading">{unit.title}</Text>
          <Text variant="small" lang="sq">
            {unit.titleSq}
          </Text>
          {(nextLessonId ? done > 0 : isLargeText) && statusIndicator}
        </Stack>
        {!nextLessonId && !isLargeText && statusIndicator}
      </Tappable>
      {nextLessonId && (
        <Button
          ref={buttonRef}
          compact
          lang="sq"
          title={done ? 'Vazhdo' : 'Fillo'}
          aria-label={`${done ? 'Vazhdo' : 'Fillo'}: next lesson`}
          style={isLargeText ? styles.stackedButton : styles.button}
          onPress={() => router.push(`/lesson/${nextLessonId}`)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radius.lg,
  },
  stackedButton: { margin: 12, marginTop: 0 },
  button: { marginRight: 12, paddingHorizontal: 12 },
});
