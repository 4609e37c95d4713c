import { displayNameInput, emailInput, inviteCodeInput } from '@fole/core/src/account/inputs.js';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import { object } from 'zod/mini';
import { Button } from '../components/Button';
import { Stack } from '../components/Stack';
import { TextField } from '../components/TextField';

const RULES = { email: emailInput, displayName: displayNameInput, inviteCode: inviteCodeInput };

/** The body of `FieldForm`, which loads it on demand. */
export function CheckedForm({ rule, initialValue = '', button, onSubmit, ...fieldProps }) {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: initialValue },
    resolver: standardSchemaResolver(object({ text: RULES[rule] })),
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const { isSubmitting } = formState;

  const send = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
    } catch ({ message }) {
      setError('text', { message });
    }
  });

  function submit() {
    if (!isSubmitting) send();
  }

  return (
    <Stack gap={12}>
      <TextField
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={submit}
        {...fieldProps}
      />
      <Button {...button} busy={isSubmitting} onPress={submit} />
    </Stack>
  );
}
