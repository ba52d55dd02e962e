import { useWindowDimensions } from 'react-native';
import { textScale } from '../theme/textScale';

/** True when the text is so large for the window that things which sit side by side should stack. */
export function useCramped(): boolean {
  return useWindowDimensions().width / textScale < 340;
}
