import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette } from '../../theme/themed';
import { inksOf } from './tones';
import type { Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'text' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={inksOf(usePalette())[tone]} />;
}
