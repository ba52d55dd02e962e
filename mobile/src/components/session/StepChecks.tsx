import { nextStepId, ticksOf } from '@hcs/core/session/progress';
import type { WorkStep } from '@hcs/core/session/work';
import type { ReactElement } from 'react';
import type { View } from 'react-native';
import { useLive } from '../../context/SessionContext';
import { StepRow } from './StepRow';

interface Props {
  taskId: string;
  steps: readonly WorkStep[];
  /** Given in Focus Mode, which marks the next step and keeps it in view. */
  reveal?: (row: View) => void;
}

export function StepChecks({ taskId, steps, reveal }: Props): ReactElement {
  const ticked = useLive(({ session }) => ticksOf(session, taskId).ticked);
  const nextId = reveal && nextStepId(steps, ticked);
  return (
    <>
      {steps.map((step, index) => (
        <StepRow
          // By place, so that the next task rewords these rows and need not make its own.
          key={index}
          taskId={taskId}
          step={step}
          ticked={ticked.includes(step.id)}
          next={step.id === nextId}
          divided={index > 0}
          // A task not yet begun opens at its name and warnings, however large the text.
          reveal={ticked.length > 0 ? reveal : undefined}
        />
      ))}
    </>
  );
}
