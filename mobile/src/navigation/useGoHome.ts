import { StackActions, useNavigation } from '@react-navigation/native';

/** Closes everything over the tabs and shows Home, where a paused session is offered. */
export function useGoHome(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
}
