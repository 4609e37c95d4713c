import { useDispatch } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { Intro } from '../../../shared/components/Intro';
import { FieldForm } from '../../../shared/forms/FieldForm';
import { queueFriendAction } from '../../../shared/sync/friendsSlice';

/** Chooses the display name, or changes the present `name`. */
export function NameStep({ name, onDone }) {
  const dispatch = useDispatch();

  function save(displayName) {
    dispatch(queueFriendAction({ kind: 'rename', displayName }));
    onDone();
  }

  return (
    <>
      <Intro mascot={{ mood: 'greeting' }} title="What’s your name?">
        Friends see your name, streak and weekly XP, and never your e-mail address.
      </Intro>
      <FieldForm
        rule="displayName"
        label="Display name"
        initialValue={name ?? ''}
        autoCapitalize="words"
        autoComplete="given-name"
        button={{ title: 'Save name' }}
        onSubmit={save}
      />
      {name ? <Button compact variant="quiet" title="Cancel" onPress={onDone} /> : null}
    </>
  );
}
