// react-native-web writes sizes in pixels, which the browser's text size setting would not touch.
export const textScale: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
export const styleScale: number = textScale;
