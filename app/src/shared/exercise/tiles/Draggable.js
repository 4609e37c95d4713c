import { useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { measureBox } from './dropPosition';
import { Tile } from './Tile';

const DRAG_STARTS_AT = 8;
const RETURN = { duration: 120 };

/** The area within which tiles can be dragged. */
export const DragArea = GestureHandlerRootView;

/** A tile that follows the finger, and tells `onDrop` where in the window its centre was let go. */
export function DraggableTile({ onLift, onDrop, onPress, ...props }) {
  const home = useRef(null);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  async function drop(movedX, movedY) {
    const box = await measureBox(home.current);
    await onDrop({ x: box.x + box.width / 2 + movedX, y: box.y + box.height / 2 + movedY });
  }

  const drag = Gesture.Pan()
    .enabled(!props.disabled)
    .minDistance(DRAG_STARTS_AT)
    .onStart(() => scheduleOnRN(onLift))
    .onUpdate(({ translationX, translationY }) => {
      x.set(translationX);
      y.set(translationY);
    })
    .onEnd(({ translationX, translationY }) => scheduleOnRN(drop, translationX, translationY))
    .onFinalize(() => {
      x.set(withTiming(0, RETURN));
      y.set(withTiming(0, RETURN));
    });

  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));

  // A browser ends a drag with a click on the tile, which is not a tap.
  const press = () => x.get() === 0 && y.get() === 0 && onPress();

  return (
    <View ref={home} collapsable={false}>
      <GestureDetector gesture={drag}>
        <Animated.View style={following}>
          <Tile onPress={press} {...props} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
