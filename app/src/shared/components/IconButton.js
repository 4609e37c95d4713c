import { TARGET, useTheme } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  plain: { ink: 'action' },
  tint: { ink: 'action', ground: 'tint' },
  solid: { ink: 'onAction', ground: 'action' },
};

/** A button that shows only an icon of `size`, so `label` names it for screen readers. */
export function IconButton({ icon, label, variant = 'plain', color, size = 24, style, ...props }) {
  const { colors } = useTheme();
  const { ink, ground } = VARIANTS[variant];
  const side = Math.max(TARGET, size + (ground ? 26 : 20));
  const look = {
    width: side,
    height: side,
    borderRadius: side / 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors[ground],
    opacity: props.disabled ? 0.4 : 1,
  };

  return (
    <Tappable aria-label={label} style={[look, style]} {...props}>
      <Icon name={icon} size={size} color={color ?? ink} />
    </Tappable>
  );
}
