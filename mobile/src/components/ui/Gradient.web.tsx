import type { ReactElement } from 'react';
import type * as Phone from './Gradient';

/** expo-linear-gradient measures itself and draws again to find an angle that CSS can find alone. */
export const Gradient: typeof Phone.Gradient = ({ colors, borderRadius }): ReactElement => (
  <div
    style={{
      position: 'absolute',
      inset: 0,
      zIndex: -1,
      borderRadius,
      background: `linear-gradient(to bottom right, ${colors.join()})`,
    }}
  />
);
