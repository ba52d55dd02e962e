import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { StoreCommand } from '../../../billing/local/commands';
import type { LocalStore } from '../../../billing/local/localStore';
import { useWording } from '../../../context/preferences';
import { reportFailedWrite } from '../../../context/toasts';
import { BelowTheFold } from '../../layout/BelowTheFold';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { describeStanding } from '../describePlan';
import { useBilling, usePlan } from '../useBilling';
import { AccountPicker } from './AccountPicker';
import { AccountSettings } from './AccountSettings';
import { StorePurchases } from './StorePurchases';
import { StoreSettings } from './StoreSettings';

interface Props {
  store: LocalStore;
}

export function StoreControls({ store }: Props): ReactElement | null {
  const wording = useWording();
  const navigation = useNavigation();
  const { plan } = useBilling();
  const { status, reachable } = usePlan();
  const snapshot = useStore(store.snapshot);
  if (!snapshot || !status) return null;

  const send = (command: StoreCommand): void => {
    // A request for approval belongs to the account that made it.
    const otherPerson = command.type === 'signIn' || command.type === 'startOver';
    store
      .send(command)
      .then(otherPerson ? plan.stopWaiting : plan.refresh)
      .catch(reportFailedWrite);
  };
  const panel = { state: snapshot.state, send };
  const { icon, title } = describeStanding(status.standing, wording);

  return (
    <>
      <Card aria-live="polite">
        <Row
          icon={icon}
          title={title}
          subtitle={wording.t(reachable === false ? 'yourPlan.unreachable.title' : 'testStore.appSees')}
          onPress={() => navigation.navigate('YourPlan', undefined, { pop: true })}
        />
      </Card>
      <AccountPicker {...panel} />
      <StorePurchases {...panel} now={snapshot.at} />
      <BelowTheFold>
        <AccountSettings {...panel} />
        <StoreSettings {...panel} />
      </BelowTheFold>
    </>
  );
}
