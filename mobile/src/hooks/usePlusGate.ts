import type { Access } from '@hcs/core/plan/access';
import { useNavigation } from '@react-navigation/native';
import { useBoard } from '../context/BoardContext';
import type { PaywallReason } from '../screens/Plus/routes';

/**
 * Resolves to true at once if the plan allows something. Otherwise it opens the Paywall, and resolves when the user is
 * back on this screen with whether it is allowed now, so the caller carries on with what they began.
 */
export function usePlusGate(): (
  reason: PaywallReason,
  allowed: (access: Access) => boolean,
) => Promise<boolean> {
  const board = useBoard();
  const navigation = useNavigation();

  return (reason, allowed) =>
    new Promise((resolve) => {
      const isAllowed = (): boolean => allowed(board.state.overview.access);
      if (isAllowed()) return resolve(true);
      const stopListening = navigation.addListener('focus', () => {
        stopListening();
        resolve(isAllowed());
      });
      navigation.navigate('Paywall', { reason });
    });
}
