import { StyleSheet } from 'react-native';
import { Text } from '../components/Text';
import { OPTION_KEYS } from './useNumberKeys';

const desktopQuery = window.matchMedia('(min-width: 700px) and (pointer: fine)');

/** On a desktop, labels its parent with the key that picks option `index`. `style` positions it. */
export function KeyHint({ index, style }) {
  if (!desktopQuery.matches) return null;
  return (
    <Text aria-hidden variant="caption" selectable={false} style={[styles.hint, style]}>
      {OPTION_KEYS[index]}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', pointerEvents: 'none' },
});
