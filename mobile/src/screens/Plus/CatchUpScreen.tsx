import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { TopBar } from '../../components/layout/TopBar';
import { CatchUpDayCard } from '../../components/plus/CatchUpDayCard';
import { describeShift } from '../../components/plus/describeShift';
import { useCatchUpPlan } from '../../components/plus/useCatchUpPlan';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import type { ScreenProps } from '../../navigation/routes';

export function CatchUpScreen({ navigation }: ScreenProps<'CatchUp'>): ReactElement {
  const t = useT();
  const plan = useCatchUpPlan();
  // The plan may also come from a housemate's vacation, or from one that ended days ago.
  const justEnded = useBoardState(({ docs, today }) => {
    const last = docs.pastVacations.at(-1);
    return last?.to === today ? last : undefined;
  });
  const outlook = t(plan.length > 0 ? 'vacation.spread' : 'vacation.nothingToCatchUp');

  return (
    <Screen
      scrolls={false}
      header={<TopBar title={t('vacation.plan')} />}
      footer={
        <Button label={t('onboarding.goHome')} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      }
    >
      <ScreenList
        data={plan}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        keyExtractor={({ day }) => day}
        renderItem={({ item }) => <CatchUpDayCard {...item} />}
        header={
          <EmptyState
            icon="sunny-outline"
            title={t('vacation.welcomeBack')}
            message={justEnded ? `${describeShift(justEnded, t)} ${outlook}`.trim() : outlook}
          />
        }
      />
    </Screen>
  );
}
