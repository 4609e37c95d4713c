import { SIGN_IN_CODE_LENGTH } from '@fole/core';
import { useRef, useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { Intro } from '../../../shared/components/Intro';
import { Notice } from '../../../shared/components/Notice';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { haptics } from '../../../shared/haptics';
import { useAndroidBack } from '../../../shared/hooks/useAndroidBack';
import { useSecondsUntil } from '../hooks/useSecondsUntil';
import { CodeBoxes } from './CodeBoxes';

const DEAD_CODE = ['code_used_up', 'code_expired'];

/** Takes the mailed code, and checks it as soon as it is whole. */
export function CodeStep({ email, resendAt, onVerify, onResend, onChangeEmail }) {
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState(null);
  const [checking, setChecking] = useState(false);
  const isInFlight = useRef(false);
  const wait = useSecondsUntil(resendAt);
  const needsNewCode = DEAD_CODE.includes(problem?.code);
  useAndroidBack(onChangeEmail, true);

  async function check(digits) {
    if (isInFlight.current) return;
    setCode(digits);
    if (digits.length < SIGN_IN_CODE_LENGTH) return;
    isInFlight.current = true;
    setChecking(true);
    setProblem(null);
    try {
      await onVerify(digits);
    } catch (error) {
      haptics.wrong();
      setProblem(error);
      // A code that never reached the server may still be right.
      if (!error.isPassing || DEAD_CODE.includes(error.code)) setCode('');
      isInFlight.current = false;
      setChecking(false);
    }
  }

  return (
    <>
      <Intro title="Check your e-mail">
        We sent a 6-digit code to{'\n'}
        <Text variant="strong">{email}</Text>
        {'\n'}It works for 10 minutes.
      </Intro>
      <CodeBoxes
        value={code}
        invalid={Boolean(problem) && !code}
        onChange={check}
        onSubmitEditing={() => check(code)}
      />
      {problem && <Notice tone="danger">{problem.message}</Notice>}
      <Stack gap="xs">
        {!needsNewCode && (
          <Button
            title="Sign in"
            busy={checking}
            disabled={code.length < SIGN_IN_CODE_LENGTH}
            onPress={() => check(code)}
          />
        )}
        <Button
          compact={!needsNewCode}
          variant={needsNewCode ? 'main' : 'quiet'}
          title={wait > 0 ? `Request new code in ${wait} s` : 'Request new code'}
          disabled={wait > 0}
          onPress={() => onResend().catch(setProblem)}
        />
        <Button compact variant="quiet" title="Use another address" onPress={onChangeEmail} />
      </Stack>
    </>
  );
}
