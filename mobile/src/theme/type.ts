import type { fontFiles } from './fonts';
import { styleScale, textScale } from './textScale';

/** At this size decoration gives up its room, so that words are not broken. */
export const LARGE_TEXT = textScale >= 1.5;

export interface TypeStyle {
  fontFamily: keyof typeof fontFiles;
  fontSize: number;
  lineHeight: number;
}

const LARGEST_TITLE = 36;

/** Large text grows less than body text, as it does on the phones themselves, so that a title's word still fits a line. */
export function mostScaleFor(fontSize: number): number | undefined {
  return fontSize > 16 ? LARGEST_TITLE / fontSize : undefined;
}

function face(fontFamily: TypeStyle['fontFamily'], fontSize: number, lineHeight: number): TypeStyle {
  const scale = Math.min(styleScale, mostScaleFor(fontSize) ?? Infinity);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export const typeStyles = {
  display: face('Lexend-Bold', 34, 42),
  title: face('Lexend-Bold', 28, 35),
  heading: face('Lexend-Bold', 22, 28),
  subheading: face('Lexend-Bold', 18, 24),
  body: face('Lexend-Regular', 16, 22),
  bodyStrong: face('Lexend-SemiBold', 16, 22),
  small: face('Lexend-Regular', 14, 20),
  smallStrong: face('Lexend-SemiBold', 14, 20),
  caption: face('Lexend-Regular', 12, 17),
  captionStrong: face('Lexend-SemiBold', 12, 17),
};

export type TypeVariant = keyof typeof typeStyles;
