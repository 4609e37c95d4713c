import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useTheme } from '../theme';

/** An Ionicon, which holds its place while its font loads. Without `label` it is decoration. */
export function Icon({ name, size = 22, color = 'action', label, style }) {
  const { colors } = useTheme();
  const meaning = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  const box = { width: size, height: size, alignItems: 'center', justifyContent: 'center' };

  return (
    <View style={[box, style]} {...meaning}>
      <Ionicons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
}
