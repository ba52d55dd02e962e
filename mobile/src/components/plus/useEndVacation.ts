import { useNavigation } from '@react-navigation/native';
import { endVacation } from '../../actions/vacation';
import { useBoard } from '../../context/BoardContext';
import { useAction } from '../../hooks/useAction';

/** Ends Vacation Mode and shows what that did. */
export function useEndVacation(): () => void {
  const board = useBoard();
  const navigation = useNavigation();
  const { run } = useAction();
  return () =>
    void run(async () => {
      if (await endVacation(board)) navigation.navigate('CatchUp');
    });
}
