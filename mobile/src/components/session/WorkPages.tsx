import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useControlState, useLive } from '../../context/SessionContext';
import { useDisplayAwake } from '../../platform/useDisplayAwake';
import { ChecklistPage } from './ChecklistPage';
import { FocusPage } from './FocusPage';
import { SafetyPrompt } from './SafetyPrompt';

/** A session that is under way, in whichever view. */
export function WorkPages(): ReactElement {
  const view = useLive(({ session }) => session.view);
  const question = useControlState((state) => state.question);
  useDisplayAwake();
  // The same element, so that a prompt does not redraw the page under it.
  const page = useMemo(() => (view === 'focus' ? <FocusPage /> : <ChecklistPage />), [view]);
  return (
    <>
      {page}
      {question && <SafetyPrompt question={question} />}
    </>
  );
}
