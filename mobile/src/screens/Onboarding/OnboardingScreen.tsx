import type { ReactElement } from 'react';
import { finishOnboarding } from '../../actions/onboarding';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { SuggestionList } from '../../components/planner/SuggestionList';
import { Button } from '../../components/ui/Button';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { PickRoomsStep } from './PickRoomsStep';

/** The step follows from what is stored, so closing the app halfway loses nothing. */
export function OnboardingScreen(): ReactElement {
  const t = useT();
  const board = useBoard();
  const { run } = useAction();
  const rooms = useBoardState((state) => state.overview.rooms);
  const finish = (): void => void run(() => finishOnboarding(board));

  if (rooms.length === 0) return <PickRoomsStep onSkip={finish} />;
  return (
    <Screen footer={<Button label={t('onboarding.goHome')} onPress={finish} />}>
      <PageTitle top eyebrow={t('onboarding.tasksEyebrow')} title={t('onboarding.tasksTitle')} />
      <SuggestionList rooms={rooms.map(({ room }) => room)} />
    </Screen>
  );
}
