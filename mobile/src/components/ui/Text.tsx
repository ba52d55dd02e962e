import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styleScale } from '../../theme/textScale';
import { mostScaleFor, typeStyles } from '../../theme/type';
import type { TypeVariant } from '../../theme/type';
import { Words } from './hosts';
import type { WordsProps } from './hosts';
import { useInks } from './useTones';
import type { Tone } from './tones';

interface Props extends WordsProps {
  variant?: TypeVariant;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading. Each screen has one of level 1. */
  level?: 1 | 2 | 3;
}

/** Most text is as it was when the row or the page around it redraws. */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  centred,
  level,
  style,
  ...rest
}: Props): ReactElement {
  const tones = useInks();
  return (
    <Words
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={mostScaleFor(typeStyles[variant].fontSize / styleScale)}
      style={[styles[variant], tones[tone], centred && styles.centred, style]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({ ...typeStyles, centred: { textAlign: 'center' } });
