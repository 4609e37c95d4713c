import { View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './Icon';

/** An icon, or a picture passed as a child, on a tinted disc. */
export function IconDisc({ icon, size = 40, color, tone = 'tint', style, children }) {
  const { colors } = useTheme();
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors[tone],
  };

  return (
    <View style={[disc, style]}>
      {children ?? <Icon name={icon} size={Math.round(size / 2)} color={color} />}
    </View>
  );
}
