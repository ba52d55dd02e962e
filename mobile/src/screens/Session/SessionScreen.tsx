import { loadLines } from '@hcs/core/session/lines/load';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { SessionControls } from '../../actions/session/controls';
import { resumeSession, startSession, stockEarly, tasksAhead } from '../../actions/session/opening';
import { EMPTY_SHELF } from '../../actions/session/workShelf';
import type { WorkShelf } from '../../actions/session/workShelf';
import { Backdrop } from '../../components/layout/Backdrop';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { SafetyReminder } from '../../components/safety/SafetyReminder';
import { useSafetyText } from '../../components/safety/useSafetyText';
import { OpenSession } from '../../components/session/OpenSession';
import { EmptyState } from '../../components/ui/EmptyState';
import { useBoard } from '../../context/BoardContext';
import { pickToStart, usePickedWork } from '../../context/pickedWork';
import { usePreferences, useT, useWording } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { useLoaded } from '../../hooks/useLoaded';
import type { ScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { useGoHome } from '../../navigation/useGoHome';

/**
 * The Safety Reminder, then the session. Only "Got it" makes the controls that the session needs, and they live in
 * this component's state, so no link, reload or forward button can arrive past the reminder.
 */
export function SessionScreen({ navigation }: ScreenProps<'Session'>): ReactElement {
  const t = useT();
  const board = useBoard();
  const goBack = useGoBack();
  const goHome = useGoHome();
  const { run } = useAction();
  const language = useWording((wording) => wording.language);
  const lines = useLoaded(loadLines, language);
  const safetyText = useSafetyText();
  const [startIds] = useState(() => usePickedWork.getState().startIds);
  const [ahead, setAhead] = useState(() => tasksAhead(board, startIds));
  const [controls, setControls] = useState<SessionControls | null>(null);

  const early = useRef<Promise<WorkShelf>>(undefined);
  useEffect(() => {
    // If this fails, "Got it" reads again and reports it.
    early.current = stockEarly(board, startIds).catch(() => EMPTY_SHELF);
  }, [board, startIds]);

  const begin = async (): Promise<void> => {
    const view = usePreferences.getState().focusMode ? 'focus' : 'checklist';
    const shelf = await early.current;
    const runner = await (startIds
      ? startSession(board, startIds, view, shelf)
      : resumeSession(board, shelf));
    pickToStart(null);
    if (!runner) setAhead(null);
    else if (navigation.isFocused()) setControls(new SessionControls(runner, board.newId));
    else await runner.leave();
  };

  if (controls)
    return lines && safetyText ? (
      <OpenSession controls={controls} lines={lines} safetyText={safetyText} />
    ) : (
      <Backdrop />
    );
  if (ahead) return <SafetyReminder tasks={ahead} onConfirm={() => void run(begin)} onClose={goBack} />;
  return (
    <Screen header={<TopBar closes onLeave={goHome} />}>
      <EmptyState
        level={1}
        icon="leaf-outline"
        title={t('session.none.title')}
        message={t('session.none.message')}
        action={{ label: t('session.ending.home'), run: goHome }}
      />
    </Screen>
  );
}
