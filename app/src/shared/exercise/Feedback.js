import { foldText } from '@fole/core';
import { useDeferredValue } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSaidOnArrival } from '../audio/useVoice';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { MarkedText } from '../words/MarkedText';
import { SpokenLine } from '../words/SpokenLine';

const RIGHT = { word: 'Saktë!', english: 'Right', icon: 'checkmark-circle', color: 'action' };
const WRONG = { word: 'Jo tamam', english: 'Not quite', icon: 'close-circle', color: 'danger' };
const REMARKS = { spelling: 'Mind the ë and ç:', slip: 'One small slip:' };
const ASKED_IN_ALBANIAN = ['picture', 'listen'];
const WRITTEN = ['type', 'build'];
const MAX_HEIGHT_RATIO = 0.5;

/** Keeps long feedback from pushing the Continue button off the screen. */
function HeightLimit({ children }) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <ScrollView testID="feedback scroll" style={{ maxHeight }}>
      {children}
    </ScrollView>
  );
}

/**
 * The verdict on an answer, with the right Albanian to read, tap and hear. An item's `answerLabel`
 * is an answer that is not text, such as a number, and replaces the translation.
 */
export function Feedback({ item, verdict: { right, remark, expected, marks }, isCompact }) {
  const { type, phrase, answerLabel } = item;
  const look = right ? RIGHT : WRONG;
  const isVariant = WRITTEN.includes(type) && foldText(expected) !== foldText(phrase.albanian);
  const lead = right
    ? REMARKS[remark]
    : phrase
      ? 'The right answer:'
      : 'Some pairs took a second try.';
  const sound = right && ASKED_IN_ALBANIAN.includes(type) ? null : phrase?.audioFile;
  // Playback starts after the first paint, which it would otherwise delay.
  useSaidOnArrival(useDeferredValue(sound, null));
  useAnnouncement(right || !phrase ? look.english : `${look.english}. ${lead} ${expected}`);

  const content = (
    <Stack role="alert" gap="xs">
      <Row wrap>
        <Icon name={look.icon} color={look.color} size={28} />
        <Text variant="heading" color={look.color} lang="sq">
          {look.word}
        </Text>
        <Text variant="label" color={look.color}>
          {look.english}
        </Text>
      </Row>
      {lead && <Text variant="label">{lead}</Text>}
      {isVariant && remark && (
        <Text variant="subheading" lang="sq">
          <MarkedText text={expected} marks={marks} />
        </Text>
      )}
      {isVariant && <Text variant="label">Another way to say it:</Text>}
      {answerLabel && <Text variant="title">{answerLabel}</Text>}
      {phrase && (
        <SpokenLine phrase={phrase} showEnglish={!answerLabel} marks={isVariant ? [] : marks} />
      )}
    </Stack>
  );
  return isCompact ? <HeightLimit>{content}</HeightLimit> : content;
}
