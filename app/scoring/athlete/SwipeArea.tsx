import type { ReactElement } from 'react';
import { Animated, useAnimatedValue, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FOLLOW, SWIPE_STARTS, wayOf, type SwipeAreaProps } from './swipe';

const FILL = { flex: 1 };

/** Once the pan begins, the gesture handler cancels the press of the chip under the finger. */
export function SwipeArea({ isEnabled, onSwipe, children }: SwipeAreaProps): ReactElement {
  const shift = useAnimatedValue(0);
  const pan = Gesture.Pan()
    .withTestId('swipe')
    .enabled(isEnabled)
    .runOnJS(true)
    .activeOffsetX([-SWIPE_STARTS, SWIPE_STARTS])
    .failOffsetY([-SWIPE_STARTS, SWIPE_STARTS])
    .onUpdate(({ translationX }) => shift.setValue(translationX * FOLLOW))
    .onEnd(({ translationX, translationY }, isFinished) => {
      shift.setValue(0);
      const way = isFinished && wayOf(translationX, translationY);
      if (way) onSwipe(way);
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={FILL}>
        <Animated.View style={[FILL, { transform: [{ translateX: shift }] }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
