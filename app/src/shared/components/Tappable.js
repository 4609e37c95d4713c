import { Pressable, StyleSheet } from 'react-native';
import { useFocusStyle } from '../hooks/useFocusStyle';
import { isSecondTap } from './isSecondTap';

const CHECKABLE = ['radio', 'checkbox', 'switch'];

/**
 * The base of every control: it has a role, shows that it is pressed and answers to Space.
 * With `once`, the second half of a double tap is dropped.
 */
export function Tappable({ role = 'button', checked, once, disabled, onPress, style, ...props }) {
  const focusStyle = useFocusStyle();

  function press(event) {
    if (!(once && isSecondTap(event))) onPress?.(event);
  }

  // Browsers press only real buttons on Space.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    press(event);
  }

  return (
    <Pressable
      role={role}
      aria-checked={CHECKABLE.includes(role) ? Boolean(checked) : undefined}
      disabled={disabled}
      onPress={press}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [focusStyle, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.985 }] },
});
