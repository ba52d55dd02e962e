import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { actionsFor } from '../../../billing/local/commands';
import { useT } from '../../../context/preferences';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Commands } from './Commands';
import type { StorePanelProps } from './props';
import { PurchaseCard } from './PurchaseCard';

const ANSWERS = ['approve', 'decline'] as const;

interface Props extends StorePanelProps {
  now: number;
}

export function StorePurchases({ state, send, now }: Props): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  // The latest stays after it ends, to show what happened to it. Older ones go once nothing can be done to them.
  const shown = [...state.purchases]
    .reverse()
    .filter((purchase, index) => index === 0 || actionsFor(purchase, now).length > 0);

  return (
    <Section title={t('testStore.purchases')}>
      {state.requests.map(({ account, productId }) => (
        <Card key={account}>
          <Row
            icon="hourglass-outline"
            tone="safety"
            title={t('testStore.asks', { name: account, product: t(`product.${productId}.name`) })}
            subtitle={t('testStore.asksHint')}
          />
          <Commands
            send={send}
            buttons={ANSWERS.map((type) => ({
              label: t(`testStore.actions.${type}`),
              command: { type, account },
            }))}
          />
        </Card>
      ))}
      {shown.map((purchase) => (
        <PurchaseCard key={purchase.id} purchase={purchase} now={now} state={state} send={send} />
      ))}
      {shown.length + state.requests.length === 0 && (
        <Card>
          <Row
            icon="cart-outline"
            title={t('testStore.nothingBought')}
            subtitle={t('testStore.nothingBoughtHint')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </Card>
      )}
    </Section>
  );
}
