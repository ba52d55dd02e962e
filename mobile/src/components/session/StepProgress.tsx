import { ticksOf } from '@hcs/core/session/progress';
import type { Work } from '@hcs/core/session/work';
import type { ReactElement } from 'react';
import { useLive } from '../../context/SessionContext';
import { ProgressSegments } from './ProgressSegments';

export function StepProgress({ work }: { work: Work }): ReactElement {
  const count = useLive(({ session }) => ticksOf(session, work.planned.task.id).ticked.length);
  // A task with no steps is one thing to do.
  return <ProgressSegments count={count} total={Math.max(1, work.steps.length)} />;
}
