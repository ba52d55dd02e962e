import { useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { NATIVE_DRIVER } from '../../theme/metrics';

interface Props {
  /** It plays each time this changes to something truthy. */
  on: unknown;
  children: ReactNode;
}

const SPRING_BACK = Easing.out(Easing.back(3));

/** A small swell that says "noticed". It only scales, so nothing around it moves. */
export function Pop({ on, children }: Props): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const played = useRef(on);

  useEffect(() => {
    const changed = on !== played.current;
    played.current = on;
    if (!changed || !on || useReducedMotion.getState()) return;
    scale.setValue(0.6);
    Animated.timing(scale, {
      toValue: 1,
      duration: 240,
      easing: SPRING_BACK,
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [on, scale]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
