import { Redirect, useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { IconDisc } from '../../../shared/components/IconDisc';
import { Screen } from '../../../shared/components/Screen';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useKeys } from '../../../shared/hooks/useKeys';
import { Mascot } from '../../../shared/mascot/Mascot';
import { selectIsOnboarded } from '../../../shared/store';

export function WelcomeScreen() {
  const router = useRouter();
  const onboarded = useSelector(selectIsOnboarded);
  const { width, height, fontScale } = useWindowDimensions();
  const halo = Math.round(Math.min(300, width * 0.74, (height * 0.36) / fontScale));
  const begin = () => router.push('/reason');
  useKeys({ Enter: begin });

  if (onboarded) return <Redirect href="/path" />;

  const footer = (
    <>
      <Button title="Fillo" subtitle="Start" lang="sq" onPress={begin} />
      <Button
        variant="outline"
        title="I already have an account"
        onPress={() => router.push('/sign-in')}
      />
    </>
  );

  return (
    <Screen centered gap="lg" footer={footer}>
      <IconDisc tone="halo" size={halo} style={styles.halo}>
        <Mascot mood="greeting" size={Math.round(halo * 0.9)} />
      </IconDisc>
      <Stack gap="xs">
        <Text variant="display" level={1} align="center" style={styles.name}>
          Fole
        </Text>
        <Text align="center">
          Albanian, a few minutes a day.{'\n'}Works offline. No ads, no tracking.
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center' },
  name: { fontSize: 44, lineHeight: 54 },
});
