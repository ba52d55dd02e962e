import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { useBilling, usePlan } from './useBilling';
import { usePurchases } from './usePurchases';
import { VacationSection } from './VacationSection';

export function PlanSettingsRows(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const { testStore } = useBilling();
  const { status } = usePlan();
  const { restore, busy } = usePurchases();

  return (
    <>
      <VacationSection />
      <Section title={t('paywall.plus')}>
        <Card>
          <Row
            icon="sparkles-outline"
            title={t('yourPlan.title')}
            subtitle={status ? t(`standing.${status.standing.kind}.title`) : t('common.loading')}
            onPress={() => navigation.navigate('YourPlan')}
          />
          <Row
            icon="refresh-outline"
            title={t('restore.action')}
            trailing={null}
            disabled={busy}
            onPress={restore}
          />
          {testStore && (
            <Row
              icon="flask-outline"
              tone="safety"
              title={t('testStore.title')}
              subtitle={t('testStore.hint')}
              onPress={() => navigation.navigate('TestStore')}
            />
          )}
        </Card>
      </Section>
      <Section title={t('legal.title')}>
        <Card>
          <Row
            icon="document-text-outline"
            title={t('legal.Terms')}
            onPress={() => navigation.navigate('Terms')}
          />
          <Row
            icon="lock-closed-outline"
            title={t('legal.Privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
      </Section>
    </>
  );
}
