import { plusDays } from '@hcs/core/planner/days';
import type { Day, Task } from '@hcs/core/records/model';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { markDoneOn, undoCompletion } from '../../actions/completions';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useWording } from '../../context/preferences';
import { reportFailedWrite, showToast } from '../../context/toasts';
import { useAction } from '../../hooks/useAction';
import { space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { describeDay } from './describe';

interface Props {
  task: Task;
  onClose: () => void;
}

/** Back as far as the longest interval: a task done before that is due whichever day it was. */
const DAYS_AGO = Array.from({ length: 366 }, (_, daysAgo) => daysAgo);

export function DoneEarlierSheet({ task, onClose }: Props): ReactElement {
  const wording = useWording();
  const board = useBoard();
  const today = useBoardState((state) => state.today);
  const { run } = useAction();
  const { t } = wording;

  const pick = async (day: Day): Promise<void> => {
    const before = board.state.lastCompletions.get(task.id)?.id;
    const id = await markDoneOn(board, task.id, day);
    const undo = {
      label: t('common.undo'),
      run: () => void undoCompletion(board, id).catch(reportFailedWrite),
    };
    onClose();
    showToast({
      message: t('taskDetail.marked', { name: task.name }),
      action: id === before ? undefined : undo,
    });
  };

  return (
    <Sheet
      title={t('taskDetail.pickDay')}
      onClose={onClose}
      footer={<Button kind="outline" label={t('common.cancel')} onPress={onClose} />}
      list={
        <FlatList
          data={DAYS_AGO}
          keyExtractor={String}
          windowSize={5}
          style={styles.days}
          renderItem={({ item }) => {
            const day = plusDays(today, -item);
            return (
              <Row
                title={describeDay(day, today, wording)}
                trailing={null}
                onPress={() => run(() => pick(day))}
              />
            );
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ days: { maxHeight: 360, paddingHorizontal: space.xs } });
