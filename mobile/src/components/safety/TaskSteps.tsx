import type { Task } from '@hcs/core/records/model';
import { lockedStepsOf } from '@hcs/core/safety/lockedSteps';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { useSteps } from '../../hooks/useSteps';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { LockedStepGroup } from './LockedStepGroup';
import { useSafetyText } from './useSafetyText';

interface Props {
  task: Task;
}

/** A task's steps to read, in the same three groups as the editor. */
export function TaskSteps({ task }: Props): ReactElement | null {
  const t = useT();
  const text = useSafetyText();
  const steps = useSteps(task);
  if (!text || !steps) return null;

  const { before, after } = lockedStepsOf(task);
  return (
    <>
      <LockedStepGroup title={t('safety.before')} steps={before} text={text} />
      <Section title={t('safety.own')}>
        <Card role="group" aria-label={t('safety.own')}>
          {steps.length === 0 && <Row titleVariant="small" title={t('safety.noSteps')} />}
          {steps.map((step, index) => (
            <Row
              key={step.id}
              titleVariant="body"
              title={step.text}
              leading={
                <Text variant="smallStrong" tone="green" centred style={styles.number}>
                  {index + 1}
                </Text>
              }
            />
          ))}
        </Card>
      </Section>
      <LockedStepGroup title={t('safety.after')} steps={after} text={text} />
    </>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 16 } });
