import { Dimensions } from 'react-native';
import { create } from 'zustand';
import { textScale } from '../theme/textScale';

const isCramped = (): boolean => Dimensions.get('window').width / textScale < 340;

/** True when the text is so large for the window that things which sit side by side should stack. */
export const useCramped = create<boolean>((set) => {
  Dimensions.addEventListener('change', () => set(isCramped()));
  return isCramped();
});
