import { useMemo } from 'react';
import { View } from 'react-native';
import { Drawing } from '../../../shared/drawing/Drawing';
import { ICON_BOX, portraitOf } from '../../../shared/mascot/appIcons';

/** An app icon as a home screen shows it. */
export function AppIconPicture({ icon, size }) {
  const portrait = useMemo(() => portraitOf(icon), [icon]);
  return (
    <View style={{ borderRadius: size * 0.23, overflow: 'hidden', backgroundColor: icon.ground }}>
      <Drawing drawing={portrait} box={ICON_BOX} size={size} />
    </View>
  );
}
