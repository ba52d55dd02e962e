import type { ReactElement } from 'react';
import { actionsFor } from '../../../billing/local/commands';
import { sharingObstacle } from '../../../billing/local/sharing';
import type { Purchase } from '../../../billing/local/state';
import { givesAccess, phaseEnd, phaseOf } from '../../../billing/local/time';
import { useWording } from '../../../context/preferences';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { Commands } from './Commands';
import type { CommandButton } from './Commands';
import type { StorePanelProps } from './props';

interface Props extends StorePanelProps {
  purchase: Purchase;
  now: number;
}

export function PurchaseCard({ purchase, now, state, send }: Props): ReactElement {
  const { t, formatDay } = useWording();
  const { buyer, productId, sharedFrom } = purchase;
  const end = phaseEnd(purchase, now);
  const live = givesAccess(purchase, now);
  const someoneElses = live && buyer !== state.signedIn;
  const obstacle = sharingObstacle(state, purchase, state.signedIn, now);

  const skip = (label: string, until: number): CommandButton => ({
    label,
    icon: 'play-forward',
    command: { type: 'skip', span: until - now },
  });
  const buttons: CommandButton[] = [
    ...(live && state.familySharing && now < sharedFrom ? [skip(t('testStore.skipWait'), sharedFrom)] : []),
    ...(end === null ? [] : [skip(t('testStore.skipTo', { day: formatDay(new Date(end), 'full') }), end)]),
    ...actionsFor(purchase, now).map((type) => ({
      label: t(`testStore.actions.${type}`),
      command: { type, purchaseId: purchase.id },
    })),
  ];

  return (
    <Card>
      <Row
        icon="receipt-outline"
        tone={live ? 'green' : 'second'}
        title={t('testStore.boughtBy', { product: t(`product.${productId}.name`), name: buyer })}
        subtitle={t(`testStore.phases.${phaseOf(purchase, now)}`)}
      />
      {someoneElses && (
        <Row
          icon={obstacle ? 'remove-circle-outline' : 'people'}
          tone={obstacle ? 'safety' : 'green'}
          title={t(obstacle ? 'testStore.notCovered' : 'testStore.covered', { name: state.signedIn })}
          subtitle={obstacle ? t(`testStore.obstacles.${obstacle}`) : undefined}
        />
      )}
      {someoneElses && (
        <SwitchRow
          title={t('testStore.buyerShares', { name: buyer })}
          value={state.accounts[buyer].sharesPurchases}
          onChange={(on) => send({ type: 'switchAccount', account: buyer, name: 'sharesPurchases', on })}
        />
      )}
      {buttons.length > 0 && <Commands buttons={buttons} send={send} />}
    </Card>
  );
}
