import { useNavigation } from '@react-navigation/native';

/** A second tap that lands while the screen is leaving must not close the one under it too. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
