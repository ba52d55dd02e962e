import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';

interface Props {
  x: number;
  style: StyleProp<ViewStyle>;
}

/** A shape that springs sideways to `x`. */
export function Slide({ x, style }: Props): ReactElement {
  const still = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(x));

  useEffect(() => {
    if (still) translateX.setValue(x);
    else Animated.spring(translateX, { toValue: x, speed: 18, bounciness: 5, useNativeDriver: true }).start();
  }, [translateX, x, still]);

  return <Animated.View style={[style, { transform: [{ translateX }] }]} />;
}
