import { mayBuy } from '@hcs/core/plan/status';
import type { PlanStatus } from '@hcs/core/plan/status';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Product } from '../../billing/billing';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { LifetimeSheet } from './LifetimeSheet';
import { Notice } from '../ui/Notice';
import { useBilling } from './useBilling';
import type { Purchases } from './usePurchases';

interface Props {
  status: PlanStatus;
  products: readonly Product[];
  purchases: Purchases;
}

/** Only for someone with a subscription of their own: a relative has no price to see and nothing to manage. */
export function SubscriptionSection({ status, products, purchases }: Props): ReactElement | null {
  const t = useT();
  const { billing } = useBilling();
  const { run } = useAction();
  const [switching, setSwitching] = useState(false);
  const id = status.renewing ?? status.ownProduct;
  if (id === null || id === 'lifetime') return null;

  const price = products.find((product) => product.id === id)?.price;
  const lifetime = mayBuy(status, 'lifetime')
    ? products.find((product) => product.id === 'lifetime')
    : undefined;
  return (
    <Section title={t('yourPlan.subscription')}>
      <Card>
        <Row
          icon="pricetag-outline"
          title={t(`product.${id}.name`)}
          subtitle={price && t(`product.${id}.price`, { price })}
        />
        <Row
          icon="card-outline"
          title={t('yourPlan.manage')}
          subtitle={t('yourPlan.manageHint')}
          onPress={() => run(() => billing.manageSubscription())}
        />
        {lifetime && (
          <Row
            icon="infinite-outline"
            title={t('yourPlan.toLifetime')}
            subtitle={t('product.lifetime.billing')}
            disabled={purchases.busy}
            onPress={() => setSwitching(true)}
          />
        )}
      </Card>
      {purchases.setback && (
        <Notice icon="alert-circle-outline" message={t(`setback.${purchases.setback}`)} />
      )}
      {switching && lifetime && (
        <LifetimeSheet
          lifetime={lifetime}
          renewing={status.renewing !== null}
          onBuy={() => purchases.buy('lifetime')}
          onClose={() => setSwitching(false)}
        />
      )}
    </Section>
  );
}
