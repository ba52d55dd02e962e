import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TaskEditor } from '../../components/editor/TaskEditor';
import { Backdrop } from '../../components/layout/Backdrop';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { useSafetyText } from '../../components/safety/useSafetyText';
import { useBoard } from '../../context/BoardContext';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import type { Reader } from '../../storage/reader';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactElement {
  const board = useBoard();
  const text = useSafetyText();
  // Looked up once, so that what was typed stays on the screen if a housemate deletes the task or its room.
  const [{ task, roomId, found }] = useState(() => {
    const { roomId, taskId } = route.params;
    const task = taskId ? board.state.tasks.get(taskId) : undefined;
    return {
      task,
      roomId: task?.roomId ?? roomId,
      found: taskId ? Boolean(task) : board.state.rooms.has(roomId),
    };
  });
  const query = useCallback(
    async (reader: Reader) =>
      task ? { task, steps: (await reader.steps([task])).get(task.id) ?? [] } : null,
    [task],
  );
  const initial = useRecords('step', query);

  if (!found) return <MissingScreen />;
  if (!text || initial === undefined) return <Backdrop />;
  return (
    // Around the whole screen, because on Android a scroll view outside it would take a drag for a scroll.
    <GestureHandlerRootView>
      <TaskEditor roomId={roomId} initial={initial} text={text} />
    </GestureHandlerRootView>
  );
}
