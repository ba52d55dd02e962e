import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBoard } from '../../context/BoardContext';
import { showToast } from '../../context/toasts';
import { useWording } from '../../context/preferences';
import { alerts } from '../../platform/alerts';
import { sharingFor } from '../../sync/service';

/** Starts sync, and ties notifications to being in a household. */
export function SyncService(): null {
  const board = useBoard();
  const navigation = useNavigation();

  useEffect(() => {
    const notifier = sharingFor(board)?.notifier;
    if (board.state.docs.household) void notifier?.register();
    return board.store.subscribe(({ docs }, { docs: before }) => {
      if (docs.household && !before.household) void notifier?.requestPermission();
      const lostSeat = before.household && docs.departure && docs.departure.reason !== 'left';
      if (lostSeat) showToast({ message: useWording.getState().t('household.gone.title') });
    });
  }, [board]);

  useEffect(() => alerts.onOpen(() => navigation.navigate('Assignments')), [navigation]);
  return null;
}
