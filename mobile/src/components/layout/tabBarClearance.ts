import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme/metrics';

export function tabBarLift(insets: EdgeInsets): number {
  return Math.max(insets.bottom, space.sm);
}

/** How much of the bottom of a screen the floating tab bar takes. */
export function tabBarClearance(insets: EdgeInsets): number {
  return tabBarLift(insets) + size.tabBar;
}

/** How much of the end of a screen's list lies under the bars, and so has to be left empty. */
export const UnderBarsContext = createContext(0);
