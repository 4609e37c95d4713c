import { canOpen } from '@fole/core';
import { useRouter } from 'expo-router';
import { useSelector } from 'react-redux';
import { CharacterFace } from '../../../shared/characters/CharacterFace';
import { Grid } from '../../../shared/components/Grid';
import { GridCard } from '../../../shared/components/GridCard';
import { Header } from '../../../shared/components/Header';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Catalogue } from '../../../shared/course/CourseFile';
import { LEVELS } from '../../../shared/course/levels';
import { selectFullAccess, selectMastery, useTodayPlan } from '../../../shared/store';
import { PlacePicture } from '../components/PlacePicture';

function PlaceCard({ place, isToday }) {
  const fullAccess = useSelector(selectFullAccess);
  const mastery = useSelector((state) => selectMastery(state, place.id));
  return (
    <GridCard
      href={`/place/${place.id}`}
      locked={!canOpen(place, fullAccess)}
      art={<PlacePicture place={place} />}
      badge={isToday && 'Today'}
      title={place.title}
      subtitle={place.titleSq}
      lang="sq"
    >
      <Row accessible role="img" aria-label={`${mastery}% mastered`}>
        <Stack grow>
          <ProgressBar
            value={mastery / 100}
            label="Mastery"
            color={mastery === 100 ? 'gold' : 'progress'}
          />
        </Stack>
        <Text variant="small">{`${mastery}%`}</Text>
      </Row>
    </GridCard>
  );
}

function LevelSection({ level, places, todayPlaceId }) {
  const masteredCount = useSelector(
    (state) => places.filter((place) => selectMastery(state, place.id) === 100).length,
  );
  return (
    <Stack>
      <Row justify="space-between" wrap>
        <Text variant="caption" level={2}>{`${level} · ${LEVELS[level].title}`}</Text>
        {masteredCount > 0 && (
          <Text variant="small">{`${masteredCount} of ${places.length} mastered`}</Text>
        )}
      </Row>
      <Grid>
        {places.map((place) => (
          <PlaceCard key={place.id} place={place} isToday={place.id === todayPlaceId} />
        ))}
      </Grid>
    </Stack>
  );
}

/** A shortcut to Today's `place`, for when its card is far down the grid. */
function TodayShortcut({ place }) {
  const router = useRouter();
  return (
    <ListGroup title="Today's talk">
      <ListRow
        left={<PlacePicture place={place} />}
        title={place.title}
        subtitle={place.titleSq}
        onPress={() => router.push(`/place/${place.id}`)}
      />
    </ListGroup>
  );
}

function Places({ catalogue }) {
  const { talk } = useTodayPlan(catalogue);
  const levels = [...new Set(catalogue.places.map((place) => place.level))];

  return (
    <Screen>
      <Header
        caption="Speak out loud"
        title="Talk"
        right={<CharacterFace id="teacher" size={56} />}
      />
      {!talk.done && talk.place.level !== levels[0] && <TodayShortcut place={talk.place} />}
      {levels.map((level) => (
        <LevelSection
          key={level}
          level={level}
          places={catalogue.places.filter((place) => place.level === level)}
          todayPlaceId={talk.done ? null : talk.place.id}
        />
      ))}
    </Screen>
  );
}

export const TalkScreen = () => (
  <Catalogue>{(catalogue) => <Places catalogue={catalogue} />}</Catalogue>
);
