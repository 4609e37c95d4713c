import { StyleSheet, useWindowDimensions } from 'react-native';
import { Mascot } from '../mascot/Mascot';
import { IconDisc } from './IconDisc';
import { Stack } from './Stack';
import { Text } from './Text';

/** Opens a screen that asks for one thing: Pupla, if `mascot` has her props, a title and a line. */
export function Intro({ mascot, title, children }) {
  const halo = Math.round(Math.min(168, useWindowDimensions().height * 0.19));
  return (
    <Stack>
      {mascot && (
        <IconDisc tone="halo" size={halo} style={styles.halo}>
          <Mascot size={Math.round(halo * 0.9)} {...mascot} />
        </IconDisc>
      )}
      <Text variant="title" level={2} align="center">
        {title}
      </Text>
      <Text align="center">{children}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', marginBottom: 8 },
});
