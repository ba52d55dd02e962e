import { sumOf } from '@hcs/core/collections';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useBoardState } from '../../context/BoardContext';
import { useWording } from '../../context/preferences';
import { usePlusGate } from '../../hooks/usePlusGate';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { StartVacationSheet } from './StartVacationSheet';
import { useCatchUpPlan } from './useCatchUpPlan';
import { useEndVacation } from './useEndVacation';

export function VacationSection(): ReactElement {
  const { t, formatDay } = useWording();
  const navigation = useNavigation();
  const gate = usePlusGate();
  const end = useEndVacation();
  const vacation = useBoardState((state) => state.docs.vacation);
  const allowed = useBoardState((state) => state.overview.access.canStartVacation);
  const toCatchUp = sumOf(useCatchUpPlan(), ({ tasks }) => tasks.length);
  const [starting, setStarting] = useState(false);

  return (
    <Section title={t('vacation.title')}>
      <Card>
        {vacation ? (
          <Row
            icon="airplane"
            title={t('vacation.end')}
            subtitle={t('vacation.onSince', { day: formatDay(vacation.from) })}
            onPress={end}
          />
        ) : (
          <Row
            icon="airplane-outline"
            title={t('vacation.start')}
            subtitle={t('vacation.hint')}
            badges={!allowed && <Pill label={t('paywall.plus')} />}
            onPress={async () => setStarting(await gate('vacation', (access) => access.canStartVacation))}
          />
        )}
        {!vacation && toCatchUp > 0 && (
          <Row
            icon="calendar-outline"
            title={t('vacation.plan')}
            subtitle={t('common.tasks', { count: toCatchUp })}
            onPress={() => navigation.navigate('CatchUp')}
          />
        )}
      </Card>
      {starting && <StartVacationSheet onClose={() => setStarting(false)} />}
    </Section>
  );
}
