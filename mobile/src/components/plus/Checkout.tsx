import type { PlanStatus } from '@hcs/core/plan/status';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Product } from '../../billing/billing';
import { useT } from '../../context/preferences';
import { Button } from '../ui/Button';
import { Box } from '../ui/hosts';
import { Text } from '../ui/Text';
import { describeBuying, describeTerms } from './describePlan';
import { LifetimeSheet } from './LifetimeSheet';
import { Notice } from '../ui/Notice';
import { TestStoreLine } from './TestStoreLine';
import type { Purchases } from './usePurchases';

interface Props {
  product: Product;
  status: PlanStatus;
  purchases: Purchases;
}

/** The button that buys, with what it commits the user to, and what became of the last try. */
export function Checkout({ product, status, purchases: { buy, busy, setback } }: Props): ReactElement {
  const t = useT();
  const [warning, setWarning] = useState(false);
  const pay = (): void => void buy(product.id);
  // Without Plus, a subscription that still renews is one whose payment the store keeps retrying.
  const retried = status.renewing !== null;

  return (
    <>
      {setback ? (
        <Notice icon="alert-circle-outline" message={t(`setback.${setback}`)} />
      ) : status.pending ? (
        <Notice
          icon="hourglass-outline"
          title={t('standing.pending.title')}
          message={t('standing.pending.message')}
        />
      ) : (
        retried && <Notice icon="card-outline" message={t('endReason.paymentFailed')} />
      )}
      <Button
        label={status.pending ? t('paywall.askAgain') : describeBuying(product, t)}
        disabled={busy}
        aria-busy={busy}
        onPress={retried && product.id === 'lifetime' ? () => setWarning(true) : pay}
      />
      <Box>
        <Text variant="caption" tone="second" centred>
          {describeTerms(product, t)}
        </Text>
        <TestStoreLine />
      </Box>
      {warning && <LifetimeSheet renewing lifetime={product} onBuy={pay} onClose={() => setWarning(false)} />}
    </>
  );
}
