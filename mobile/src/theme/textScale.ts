import { PixelRatio } from 'react-native';

/** The reader's text size, where 1 is normal. For layout decisions, such as stacking what sat side by side. */
export const textScale: number = PixelRatio.getFontScale();

/** The part of `textScale` that styles must apply themselves. A phone scales text by itself. */
export const styleScale: number = 1;
