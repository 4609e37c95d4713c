import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useKeys } from '../hooks/useKeys';
import { Mascot } from '../mascot/Mascot';
import { AlbanianButton } from './AlbanianButton';

/** The layout that presents new material before a round asks for it. `header` is the round's bar. */
export function IntroductionScreen({ header, caption, title, hint, onContinue, children }) {
  useKeys({ Enter: onContinue });
  return (
    <Screen
      header={header}
      gap={12}
      footer={<AlbanianButton says="Continue" onPress={onContinue} />}
    >
      <Header caption={caption} title={title} right={<Mascot mood="greeting" size={64} />} />
      {children}
      <Text variant="small" align="center">
        {hint}
      </Text>
    </Screen>
  );
}
