import type { LockedStep } from '@hcs/core/safety/lockedSteps';
import type { SafetyText } from '@hcs/core/safety/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { LockedStepRow } from './LockedStepRow';
import { WhySheet } from './WhySheet';

interface Props {
  title: string;
  steps: readonly LockedStep[];
  text: SafetyText;
}

/** Rows with no field, handle or menu. Tapping one says why it is there. */
export function LockedStepGroup({ title, steps, text }: Props): ReactElement | null {
  const [asked, setAsked] = useState<LockedStep | null>(null);
  if (steps.length === 0) return null;

  return (
    <Section title={title}>
      <Card role="group" aria-label={title}>
        {steps.map((step) => (
          <LockedStepRow key={step.id} words={text.steps[step.key]} onAskWhy={() => setAsked(step)} />
        ))}
      </Card>
      {asked && (
        <WhySheet
          hazards={asked.hazards}
          words={text.steps[asked.key]}
          text={text}
          onClose={() => setAsked(null)}
        />
      )}
    </Section>
  );
}
