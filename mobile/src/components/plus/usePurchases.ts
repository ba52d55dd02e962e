import type { ProductId } from '@hcs/core/plan/entitlement';
import { useState } from 'react';
import type { PurchaseFailure } from '../../billing/billing';
import { useT } from '../../context/preferences';
import { showToast } from '../../context/toasts';
import { useAction } from '../../hooks/useAction';
import { useBilling } from './useBilling';

export interface Purchases {
  buy: (productId: ProductId) => Promise<unknown>;
  restore: () => Promise<unknown>;
  busy: boolean;
  /** Why the last purchase did not happen. One that did, or that is pending, shows in the plan itself. */
  setback: PurchaseFailure | 'cancelled' | null;
}

export function usePurchases(): Purchases {
  const t = useT();
  const { plan } = useBilling();
  const { run, busy } = useAction();
  const [setback, setSetback] = useState<Purchases['setback']>(null);

  return {
    busy,
    setback,
    buy: (productId) =>
      run(async () => {
        setSetback(null);
        const outcome = await plan.buy(productId);
        if (outcome !== 'bought' && outcome !== 'covered' && outcome !== 'pending') setSetback(outcome);
      }),
    restore: () => run(async () => showToast({ message: t(`restore.${await plan.restore()}`) })),
  };
}
