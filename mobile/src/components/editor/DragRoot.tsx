// It goes around the whole screen, because on Android a scroll view outside it would take a drag for a scroll.
export { GestureHandlerRootView as DragRoot } from 'react-native-gesture-handler';
