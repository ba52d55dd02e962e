import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone's own navigation moves the focus between screens. */
export const useKeyboardPlace: (focused: boolean, pushed: boolean) => Ref<View> = () => null;
