import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Header } from '../../../shared/components/Header';
import { Intro } from '../../../shared/components/Intro';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { StatusView } from '../../../shared/components/StatusView';
import { useToast } from '../../../shared/components/Toast';
import { FieldForm } from '../../../shared/forms/FieldForm';
import { useLeave } from '../../../shared/hooks/useLeave';
import { useServices } from '../../../shared/services';
import { selectIsOnboarded, selectUser } from '../../../shared/store';
import { selectSync } from '../../../shared/sync/syncSlice';
import { CodeStep } from '../components/CodeStep';
import { useSession } from '../hooks/useSession';

// The screens that send a guest here, as `?next=`, and why they need an account.
const REASONS = new Map([
  ['paywall', 'The full course needs an account, so that it opens on all your devices.'],
  ['student', 'Use the address that your school has for you.'],
]);
const USUAL_REASON = 'Keep your progress on every device, and learn with friends.';

export function SignInScreen() {
  const { next } = useLocalSearchParams();
  const { apiUrl } = useServices();
  const { requestCode, verifyCode } = useSession();
  const router = useRouter();
  const leave = useLeave();
  const toast = useToast();
  const isSignedIn = Boolean(useSelector(selectUser));
  const [wasSignedIn] = useState(isSignedIn);
  const [{ email, resendAt }, setSent] = useState({ email: '' });
  // On a new device, only the first sync can tell a returning learner from a new one.
  const isFetching = useSelector(
    (state) => !next && !selectIsOnboarded(state) && selectSync(state).phase === 'syncing',
  );
  const [isDone, setDone] = useState(false);
  if (!isDone && isSignedIn && !wasSignedIn && !isFetching) setDone(true);

  useEffect(() => {
    if (!isDone) return;
    if (REASONS.has(next)) {
      router.replace(`/${next}`);
      return;
    }
    toast('You are signed in.');
    leave();
  }, [isDone, next, router, leave, toast]);

  async function send(address) {
    const { resendInSeconds } = await requestCode(address).catch((error) => {
      // The code that went out a moment ago is the one to enter.
      if (error.code !== 'code_just_sent') throw error;
      return { resendInSeconds: error.details.retryAfterSeconds };
    });
    setSent({ email: address, resendAt: Date.now() + resendInSeconds * 1000 });
  }

  if (wasSignedIn) return <Redirect href={REASONS.has(next) ? `/${next}` : '/account'} />;

  function step() {
    if (isSignedIn) return <StatusView kind="loading" message="Getting your progress…" />;
    if (resendAt) {
      return (
        <CodeStep
          key={resendAt}
          email={email}
          resendAt={resendAt}
          onVerify={(code) => verifyCode(email, code)}
          onResend={() => send(email).then(() => toast('A new code is on its way.'))}
          onChangeEmail={() => setSent({ email })}
        />
      );
    }
    return (
      <>
        <Intro mascot={{ mood: 'greeting' }} title="What’s your e-mail?">
          {REASONS.get(next) ?? USUAL_REASON}
        </Intro>
        {apiUrl ? (
          <FieldForm
            rule="email"
            label="E-mail address"
            hint="No password: we send you a code. Your progress comes with you."
            placeholder="you@example.com"
            initialValue={email}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            button={{ title: 'Send code' }}
            onSubmit={send}
          />
        ) : (
          <Notice>
            This build of Fole has no server, so signing in is not available. Level 1 works without
            it.
          </Notice>
        )}
      </>
    );
  }

  return (
    <Screen gap="lg" header={<Header title="Sign in" leave="close" />}>
      {step()}
    </Screen>
  );
}
