import type { ReactElement } from 'react';
import type * as Phone from './Gradient';

/** expo-linear-gradient measures itself and draws again, on every screen and button, only to find the angle. */
export const Gradient: typeof Phone.Gradient = ({ colors, borderRadius }): ReactElement => (
  <div
    style={{
      position: 'absolute',
      inset: 0,
      zIndex: -1,
      borderRadius,
      background: `linear-gradient(155deg, ${colors.join()})`,
    }}
  />
);
