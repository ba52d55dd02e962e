import type { ReactElement } from 'react';
import { elementFor } from './elementFor';
import type * as Phone from './hosts';

export const Box: typeof Phone.Box = ({ accessible, ...props }): ReactElement =>
  elementFor('div', 'box', props);

export const Words: typeof Phone.Words = ({
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...props
}): ReactElement =>
  elementFor(props.role === 'heading' ? `h${props['aria-level']}` : 'span', 'words', {
    dir: 'auto',
    ...props,
  });
