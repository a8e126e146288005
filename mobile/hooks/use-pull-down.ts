import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

const FAR_ENOUGH = 80;

/** `drop` follows a finger that pulls the view with `handlers` down. A short pull springs back. */
export function usePullDown(onPulled: () => void) {
  const [drop] = useState(() => new Animated.Value(0));
  const startY = useRef(0);
  const pulled = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - startY.current);
  const settle = () =>
    Animated.spring(drop, { toValue: 0, bounciness: 0, useNativeDriver: false }).start();

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      startY.current = nativeEvent.pageY;
    },
    onResponderMove: (event) => drop.setValue(pulled(event)),
    onResponderRelease(event) {
      if (pulled(event) > FAR_ENOUGH) onPulled();
      settle();
    },
    onResponderTerminate: settle,
  };
  return { drop, handlers };
}
