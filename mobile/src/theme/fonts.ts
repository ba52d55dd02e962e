import regular from '@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf';
import semibold from '@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf';
import bold from '@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf';
import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

export const fontFiles = {
  'Lexend-Regular': regular,
  'Lexend-SemiBold': semibold,
  'Lexend-Bold': bold,
  Ionicons: icons,
};
