import { useRef, useState } from 'react';
import { IconButton } from '../../../shared/components/IconButton';
import { Intro } from '../../../shared/components/Intro';
import { Screen } from '../../../shared/components/Screen';
import { StatusView } from '../../../shared/components/StatusView';
import { useAndroidBack } from '../../../shared/hooks/useAndroidBack';
import { useKeys } from '../../../shared/hooks/useKeys';
import { useCircle } from '../hooks/useCircle';
import { AddFriendCard } from './AddFriendCard';
import { BravoCard } from './BravoCard';
import { FriendList } from './FriendList';
import { FriendsHeader } from './FriendsHeader';
import { InviteCard } from './InviteCard';
import { NameStep } from './NameStep';
import { OwnRows } from './OwnRows';
import { QuestCard } from './QuestCard';
import { RaceCard } from './RaceCard';
import { StaleNotice } from './StaleNotice';

/** The Friends tab of a signed-in learner. */
export function Circle({ userId }) {
  const { circle, problem, isRefreshing, refresh } = useCircle();
  const [isRenaming, setRenaming] = useState(false);
  const scroll = useRef(null);
  const copyButtonRef = useRef(null);
  const stopRenaming = () => setRenaming(false);
  useAndroidBack(stopRenaming, isRenaming);
  useKeys({ Escape: stopRenaming }, isRenaming);

  function showInviteCard() {
    copyButtonRef.current.focus({ preventScroll: true });
    scroll.current.scrollToEnd();
  }

  if (!circle) {
    const failure = problem?.kind === 'offline' ? 'offline' : 'error';
    return (
      <Screen key="status" header={<FriendsHeader />}>
        <StatusView
          kind={problem ? failure : 'loading'}
          message={problem?.message ?? 'Finding your friends…'}
          onRetry={refresh}
        />
      </Screen>
    );
  }

  const { displayName, inviteCode, friends, bravos, race, quest, updatedAt } = circle;
  if (isRenaming || !displayName) {
    return (
      <Screen key="name" header={<FriendsHeader />}>
        <NameStep name={displayName} onDone={stopRenaming} />
      </Screen>
    );
  }

  const tools = (
    <>
      <IconButton
        icon="refresh"
        label="Refresh"
        size={22}
        color={isRefreshing ? 'outline' : 'action'}
        aria-busy={isRefreshing}
        onPress={refresh}
      />
      <IconButton
        variant="tint"
        icon="person-add"
        label="Invite or add a friend"
        size={18}
        onPress={showInviteCard}
      />
    </>
  );
  return (
    <Screen header={<FriendsHeader right={tools} />} scrollRef={scroll}>
      {problem && <StaleNotice problem={problem} updatedAt={updatedAt} />}
      {bravos.length > 0 && <BravoCard bravos={bravos} />}
      {friends.length > 0 ? (
        <>
          <RaceCard race={race} userId={userId} />
          <QuestCard quest={quest} userId={userId} />
          <FriendList friends={friends} />
        </>
      ) : (
        <Intro mascot={{ mood: 'rest' }} title="Invite your first friend">
          Send them your code, or enter theirs, and the weekly race is on.
        </Intro>
      )}
      <InviteCard inviteCode={inviteCode} copyButtonRef={copyButtonRef} />
      <AddFriendCard />
      <OwnRows displayName={displayName} onRename={() => setRenaming(true)} />
    </Screen>
  );
}
