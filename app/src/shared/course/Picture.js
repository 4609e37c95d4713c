import { packPaths, parseMediaReference } from '@fole/core';
import { memo } from 'react';
import { View } from 'react-native';
import { SvgImage } from './SvgImage';
import { useCourse } from './useCourse';

/** A picture of the course. It is decoration: the words beside it say what it shows. */
export const Picture = memo(function Picture({ imageFile, size }) {
  const { shard, key } = parseMediaReference(imageFile);
  const svg = useCourse(packPaths.pictures(shard)).data?.[key];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {svg && <SvgImage svg={svg} size={size} />}
    </View>
  );
});
