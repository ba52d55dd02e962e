import type { EnergyChip } from '@hcs/core/planner/agenda';
import { soonestFirst } from '@hcs/core/planner/overview';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBoardState } from '../../context/BoardContext';
import { useWording } from '../../context/preferences';
import { describeDue } from '../planner/describe';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  searching: boolean;
  chip: EnergyChip | null;
  hiddenCount: number;
  onShowAll: () => void;
}

/** Says why Home has nothing to list, and what to do next. */
export function HomeEmpty({ searching, chip, hiddenCount, onShowAll }: Props): ReactElement {
  const wording = useWording();
  const navigation = useNavigation();
  const rooms = useBoardState((state) => state.overview.rooms);
  const today = useBoardState((state) => state.today);
  const { t } = wording;
  const [firstRoom] = rooms;
  const [next] = rooms.flatMap((room) => room.tasks.slice(0, 1)).sort(soonestFirst);

  if (searching)
    return (
      <EmptyState icon="search-outline" title={t('home.noMatch.title')} message={t('home.noMatch.message')} />
    );
  if (!firstRoom) {
    const action = {
      label: t('rooms.add'),
      run: () => navigation.navigate('Tabs', { screen: 'Rooms', params: { adding: true } }),
    };
    return (
      <EmptyState
        icon="home-outline"
        title={t('home.noRooms.title')}
        message={t('home.noRooms.message')}
        action={action}
      />
    );
  }
  if (chip && hiddenCount > 0) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('home.nothingFits.title', { count: chip })}
        message={t('home.hidden', { count: hiddenCount })}
        action={{ label: t('home.nothingFits.action'), run: onShowAll }}
      />
    );
  }
  const addTask = {
    label: t('suggestions.title'),
    run: () => navigation.navigate('AddTask', { roomId: firstRoom.room.id }),
  };
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('home.caughtUp.title')}
      message={
        next
          ? t('home.caughtUp.next', { name: next.task.name, due: describeDue(next, today, wording) })
          : t('home.caughtUp.noTasks')
      }
      action={next ? undefined : addTask}
    />
  );
}
