import type { Palette } from '../../theme/palette';

export type Tone = 'text' | 'second' | 'green' | 'safety' | 'danger' | 'onButton';
/** The tones that also have a pale ground to sit on. */
export type TintedTone = 'second' | 'green' | 'safety' | 'danger';

export function inksOf(palette: Palette): Record<Tone, string> {
  return {
    text: palette.text,
    second: palette.secondText,
    green: palette.greenText,
    safety: palette.safetyText,
    danger: palette.dangerText,
    onButton: palette.buttonLabel,
  };
}

export function tintsOf(palette: Palette): Record<TintedTone, string> {
  return {
    second: palette.divider,
    green: palette.greenPalest,
    safety: palette.safetyTint,
    danger: palette.dangerTint,
  };
}
