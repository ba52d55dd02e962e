import { hasPlus } from '@hcs/core/plan/status';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { Benefits } from '../../components/plus/Benefits';
import { describeStanding } from '../../components/plus/describePlan';
import { FamilySection } from '../../components/plus/FamilySection';
import { GoodToKnow } from '../../components/plus/GoodToKnow';
import { PlanNotes } from '../../components/plus/PlanNotes';
import { SubscriptionSection } from '../../components/plus/SubscriptionSection';
import { usePlan } from '../../components/plus/useBilling';
import { usePurchases } from '../../components/plus/usePurchases';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { useBoardState } from '../../context/BoardContext';
import { useWording } from '../../context/preferences';
import type { ScreenProps } from '../../navigation/routes';

export function YourPlanScreen({ navigation }: ScreenProps<'YourPlan'>): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { status, products, reachable } = usePlan();
  const purchases = usePurchases();
  const readOnly = useBoardState((state) => state.overview.access.readOnlyRoomIds.size);
  const header = <TopBar title={t('yourPlan.title')} />;
  if (!status) return <Screen header={header}>{null}</Screen>;

  const { standing, ownProduct } = status;
  const plus = hasPlus(status);
  const relative = standing.kind === 'family';
  const shareable = products?.some((product) => product.id === ownProduct && product.shareable) ?? false;
  const restore = (
    <Button
      kind="outline"
      label={t('restore.action')}
      disabled={purchases.busy}
      onPress={purchases.restore}
    />
  );

  return (
    <Screen
      header={header}
      footer={
        plus ? null : <Button label={t('yourPlan.seePlus')} onPress={() => navigation.navigate('Paywall')} />
      }
    >
      <EmptyState {...describeStanding(standing, wording)} />
      <PlanNotes status={status} unreachable={reachable === false} />
      {readOnly > 0 && (
        <Card>
          <Row
            icon="eye-outline"
            title={t('chooseRooms.title')}
            subtitle={t('planNotice.readOnly', { count: readOnly })}
            onPress={() => navigation.navigate('ChooseRooms')}
          />
        </Card>
      )}
      <SubscriptionSection status={status} products={products ?? []} purchases={purchases} />
      {shareable && <FamilySection />}
      {plus ? (
        <GoodToKnow
          shared={relative || shareable}
          ending={relative ? 'sharing' : standing.kind === 'lifetime' ? null : 'subscription'}
        />
      ) : (
        <Section title={t('yourPlan.plusAdds')}>
          <Card padded>
            <Benefits />
          </Card>
        </Section>
      )}
      {restore}
    </Screen>
  );
}
