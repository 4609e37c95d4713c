import { useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { Notice } from '../components/Notice';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { Stack } from '../components/Stack';
import { Stars } from '../components/Stars';
import { Text } from '../components/Text';
import { AlbanianButton } from '../exercise/AlbanianButton';
import { useKeys } from '../hooks/useKeys';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { Mascot } from '../mascot/Mascot';
import { QuestList } from '../quests/QuestList';
import { space, useTheme } from '../theme';
import { useFittedVariant } from '../words/useFittedVariant';
import { FigureTile } from './FigureTile';

function Confetti() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <ConfettiCannon
        count={36}
        origin={{ x: width / 2, y: -20 }}
        colors={[colors.gold, colors.progress, colors.danger]}
        fadeOut
      />
    </View>
  );
}

/**
 * The end of any activity. `result` comes from one of the store's finishing thunks, `praise` is in
 * Albanian, and `figures` are further tiles. A streak that has grown is shown next.
 */
export function ResultScreen({
  result,
  praise = 'Të lumtë!',
  message,
  figures = [],
  actions,
  onDone,
  children,
}) {
  const router = useRouter();
  const mascotSize = Math.min(180, Math.round(useWindowDimensions().height / 5));
  const praiseVariant = useFittedVariant(praise, 2 * space.md);
  const { stars, xp, leke, planLeke, questLeke, streak } = result;
  const goOn = () => (streak.grew ? router.replace('/streak?grew=1') : onDone());
  useKeys({ Enter: goOn });

  const footer = (
    <>
      {actions}
      <AlbanianButton says="Continue" onPress={goOn} />
    </>
  );

  return (
    <Screen centered footer={footer} overlay={<Confetti />}>
      <Stack align="center" gap="xs">
        {stars > 0 && <Stars count={stars} size={48} />}
        <Mascot mood="right" size={mascotSize} />
        <Text variant={praiseVariant} level={1} lang="sq" align="center">
          {praise}
        </Text>
        <Text align="center">{message}</Text>
      </Stack>
      <Row wrap gap={12} align="stretch">
        <FigureTile icon="flash" value={xp} label="XP" />
        {leke > 0 && <FigureTile icon="ellipse" value={leke} label={leke === 1 ? 'lek' : 'lekë'} />}
        {figures.map((figure) => (
          <FigureTile key={figure.label} {...figure} />
        ))}
      </Row>
      {planLeke > 0 && <Notice tone="success">{`Today's plan is done: +${planLeke} lekë`}</Notice>}
      {questLeke > 0 && <Notice tone="success">{`Quest reward: +${questLeke} lekë`}</Notice>}
      {children}
      <QuestList />
    </Screen>
  );
}
