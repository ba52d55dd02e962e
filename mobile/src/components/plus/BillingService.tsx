import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useBoardState } from '../../context/BoardContext';
import { useBilling } from './useBilling';

/** A timer set for an expiry would miss a change of the clock, and cannot be set more than 24 days ahead. */
const CHECK_EVERY_MS = 30_000;

/** Keeps the board's plan in step with the store for as long as the app is open. */
export function BillingService(): null {
  const { billing, plan, testStore } = useBilling();
  // Resetting all data makes a new install id and forgets that there is Plus.
  const installId = useBoardState((state) => state.docs.memberId);

  useEffect(() => {
    // Nobody asked for these, so a failure is not shown: the next check tries again.
    const refresh = (): void => void plan.refresh().catch(console.warn);
    const stopListening = billing.onChange(refresh);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    const timer = setInterval(() => {
      Promise.all([testStore?.tick(), plan.refreshIfDue()]).catch(console.warn);
    }, CHECK_EVERY_MS);
    refresh();
    return () => {
      stopListening();
      foreground.remove();
      clearInterval(timer);
    };
  }, [billing, plan, testStore, installId]);

  return null;
}
