import { View } from 'react-native';
import { IconDisc } from '../../../shared/components/IconDisc';
import { Text } from '../../../shared/components/Text';

const LOOKS = [
  { tone: 'halo', ink: 'heading' },
  { tone: 'goldTint', ink: 'goldText' },
  { tone: 'frostTint', ink: 'frost' },
  { tone: 'dangerTint', ink: 'danger' },
];

/** A person's initial, on a colour that stays theirs. */
export function Avatar({ person: { userId, displayName }, size = 40 }) {
  const { tone, ink } = LOOKS[userId.charCodeAt(0) % LOOKS.length];
  const letter = { fontSize: size * 0.44, lineHeight: size * 0.6 };
  return (
    <View aria-hidden>
      <IconDisc tone={tone} size={size}>
        <Text variant="heading" color={ink} allowFontScaling={false} style={letter}>
          {[...displayName][0].toUpperCase()}
        </Text>
      </IconDisc>
    </View>
  );
}
