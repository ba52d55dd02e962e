import { Platform } from 'react-native';

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;
export const radius = { tile: 10, row: 14, card: 18, tabBar: 24, round: 999 } as const;

export const size = {
  gutter: space.xl,
  /** The smallest thing that a thumb is asked to hit. */
  target: 44,
  button: 52,
  row: 56,
  tile: 36,
  tabBar: 64,
  /** On a wide window the app is a centred column of this width. */
  column: 520,
} as const;

/** For `Animated`. The web has no native driver, and warns when asked for one. */
export const NATIVE_DRIVER = Platform.OS !== 'web';

/** For what takes the focus without being a control. A browser's own style of ring ignores the width. */
export const NO_RING = { outlineStyle: 'solid', outlineWidth: 0 } as const;
