import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useOnCue } from '../../hooks/useOnCue';
import type * as Phone from './Pop';

/** In a browser `Animated` redraws through React on every frame. The browser's own animation needs no script. */
export const Pop: typeof Phone.Pop = function Pop({ on, children }): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  useOnCue(on, () => box.current?.animate({ scale: [1, 1.25, 1] }, 240));
  return (
    <div ref={box} style={{ display: 'flex' }}>
      {children}
    </div>
  );
};
