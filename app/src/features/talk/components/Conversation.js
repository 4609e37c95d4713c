import { Fragment, useEffect, useState } from 'react';
import { preloadClips } from '../../../shared/audio/clips';
import { useSaidOnArrival } from '../../../shared/audio/useVoice';
import { useDialogueScroll } from '../../../shared/characters/useDialogueScroll';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { RoundBar } from '../../../shared/exercise/RoundBar';
import { useMicrophone } from '../hooks/useMicrophone';
import { PERMISSION_ACTION } from '../services/input';
import { AnswerBubble, CueBubble, TeacherBubble } from './Bubbles';
import { Scene } from './Scene';
import { SpokenReply } from './SpokenReply';
import { TappedReply } from './TappedReply';

/** The turns of `place` as a chat. The learner answers each by recording or by tapping. */
export function Conversation({ place, onDone, onLeave }) {
  const microphone = useMicrophone();
  const [{ turnIndex, isRevealed, isTapped }, setTurnState] = useState({ turnIndex: 0 });
  const [prefersTapping, setPrefersTapping] = useState(false);
  const { turns } = place;
  const { status } = microphone;
  const turn = turns[turnIndex];
  const isTapMode = prefersTapping || status === 'unavailable';

  const revealAnswer = () => setTurnState({ turnIndex, isRevealed: true });
  // Stored in state, so that the answer stays visible during a retry.
  if (status === 'recorded' && !isRevealed) revealAnswer();

  useSaidOnArrival(turn.teacher.audioFile);
  useEffect(() => preloadClips(turns.map(({ answer }) => answer.audioFile)), [turns]);
  const isAnswering = isRevealed || status !== 'idle';
  const { scrollRef, anchorRef } = useDialogueScroll(
    `${turnIndex} ${isRevealed} ${status} ${isTapMode}`,
  );
  const teacherRef = isAnswering ? null : anchorRef;

  function finishTurn() {
    setPrefersTapping(isTapMode);
    microphone.discardRecording();
    if (turnIndex + 1 < turns.length) setTurnState({ turnIndex: turnIndex + 1 });
    else onDone();
  }

  function switchToTapping() {
    setPrefersTapping(true);
    microphone.discardRecording();
  }

  function switchToRecording() {
    setPrefersTapping(false);
    microphone.startRecording();
  }

  const footer = isTapMode ? (
    <TappedReply
      answer={turn.answer}
      isTapped={isTapped}
      onTap={() => setTurnState({ turnIndex, isRevealed: true, isTapped: true })}
      onDone={finishTurn}
      onUseMicrophone={switchToRecording}
    />
  ) : (
    <SpokenReply
      microphone={microphone}
      answer={turn.answer}
      onDone={finishTurn}
      onUseTapping={switchToTapping}
    />
  );

  return (
    <Screen
      gap={12}
      scrollRef={scrollRef}
      header={<RoundBar progress={turnIndex / turns.length} onClose={onLeave} />}
      footer={footer}
    >
      <Scene place={place} />
      {turns.slice(0, turnIndex + 1).map(({ teacher, answer }, index) => (
        <Fragment key={index}>
          <TeacherBubble
            ref={index === turnIndex ? teacherRef : null}
            phrase={teacher}
            isCurrent={index === turnIndex}
          />
          {index < turnIndex && <AnswerBubble phrase={answer} />}
        </Fragment>
      ))}
      <CueBubble
        ref={isAnswering ? anchorRef : null}
        turn={turn}
        isRevealed={isRevealed}
        onReveal={revealAnswer}
      />
      {status === 'unavailable' && (
        <Notice tone="warning" icon="mic-off" action={PERMISSION_ACTION}>
          The microphone is blocked or missing. Say the answer aloud, then tap it.
        </Notice>
      )}
    </Screen>
  );
}
