import type { ReactElement } from 'react';
import { workInHand } from '../../actions/session/runner';
import { useLive } from '../../context/SessionContext';
import { useCramped } from '../../hooks/useCramped';
import { Screen } from '../layout/Screen';
import { ChangesNote } from './ChangesNote';
import { Encouragement } from './Encouragement';
import { FocusButtons } from './FocusButtons';
import { FocusTask } from './FocusTask';
import { SessionBar } from './SessionBar';
import { SessionFooter } from './SessionFooter';
import { SkippedOffer } from './SkippedOffer';
import { TaskPlace } from './TaskPlace';

/** The frame, which stays as it is from one task to the next. */
export function FocusPage(): ReactElement {
  const cramped = useCramped();
  const working = useLive((live) => workInHand(live) !== undefined);
  if (!working) return <SkippedOffer />;

  return (
    <Screen
      scrolls={false}
      header={
        <SessionBar withFinish>
          <TaskPlace />
        </SessionBar>
      }
      footer={
        <SessionFooter>
          {/* Down here a note pushes no step from under a finger. Large text leaves no room, so it scrolls. */}
          {!cramped && <ChangesNote />}
          <Encouragement />
          <FocusButtons />
        </SessionFooter>
      }
    >
      <TaskInHand />
    </Screen>
  );
}

function TaskInHand(): ReactElement | undefined {
  const work = useLive(workInHand);
  return work && <FocusTask work={work} />;
}
