import type { ReactElement } from 'react';
import { Box } from '../components/ui/hosts';
import { useReducedMotion } from '../hooks/useReducedMotion';
import type * as Phone from './Slide';

const SPRING = {
  transitionProperty: 'transform',
  transitionDuration: '280ms',
  transitionTimingFunction: 'cubic-bezier(0.3, 1.25, 0.5, 1)',
};

/** In a browser `Animated` runs on the main thread, just when that is busy opening the tab. CSS does not. */
export const Slide: typeof Phone.Slide = function Slide({ x, style }): ReactElement {
  const motion = useReducedMotion() ? {} : SPRING;
  return <Box style={[style, { ...motion, transform: [{ translateX: x }] }]} />;
};
