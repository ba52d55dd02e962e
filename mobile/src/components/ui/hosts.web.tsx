import type { ReactElement } from 'react';
import { elementFor } from './elementFor';
import type * as Phone from './hosts';

export const Box: typeof Phone.Box = ({ accessible, ...props }): ReactElement => elementFor('box', props);

export const Words: typeof Phone.Words = ({
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...props
}): ReactElement => elementFor('words', props);
