import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated } from 'react-native';
import { useOnCue } from '../../hooks/useOnCue';

interface Props {
  /** It plays each time this changes to something truthy. */
  on: unknown;
  children: ReactNode;
}

/** A small swell that says "noticed". It only scales, so nothing around it moves. */
export function Pop({ on, children }: Props): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));

  useOnCue(on, () => {
    const to = (toValue: number, duration: number): Animated.CompositeAnimation =>
      Animated.timing(scale, { toValue, duration, useNativeDriver: true });
    Animated.sequence([to(1.25, 90), to(1, 150)]).start();
  });

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
