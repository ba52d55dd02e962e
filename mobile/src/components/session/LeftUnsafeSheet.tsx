import { sumOf } from '@hcs/core/collections';
import type { OpenSafety } from '@hcs/core/session/prompts';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { LockedStepRow } from '../safety/LockedStepRow';
import { useSafetyText } from '../safety/useSafetyText';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Section } from '../ui/Section';

export interface LeftUnsafeProps {
  open: readonly OpenSafety[];
  onConfirm: () => void;
  onClose: () => void;
}

/** The prompt for finishing from Home. After the app was killed, it is the only one that the user will see. */
export function LeftUnsafeSheet({ open, ...actions }: LeftUnsafeProps): ReactElement {
  const t = useT();
  const text = useSafetyText();
  return (
    <ConfirmSheet
      title={t('session.prompt.leaveTitle', { count: sumOf(open, ({ steps }) => steps.length) })}
      message={t('session.prompt.finishMessage')}
      confirmLabel={t('session.prompt.anyway.finish')}
      {...actions}
    >
      {open.map(({ taskId, taskName, steps }) => (
        <Section key={taskId} title={taskName}>
          <Card>
            {steps.map(
              (step) => text && 'key' in step && <LockedStepRow key={step.id} words={text.steps[step.key]} />,
            )}
          </Card>
        </Section>
      ))}
    </ConfirmSheet>
  );
}
