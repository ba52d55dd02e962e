import { sumOf } from '@hcs/core/collections';
import { ticksOf } from '@hcs/core/session/progress';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SafetyQuestion } from '../../actions/session/controls';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { Card } from '../ui/Card';
import { Eyebrow } from '../ui/Eyebrow';
import { Box } from '../ui/hosts';
import { Sheet } from '../ui/Sheet';
import { Shield } from './Shield';
import { StepChecks } from './StepChecks';

const MESSAGES = {
  done: 'doneMessage',
  skip: 'leaveMessage',
  close: 'leaveMessage',
  finish: 'finishMessage',
} as const;

/** Lists unticked locked steps, which can be ticked here. It informs and never traps: one tap always goes on. */
export function SafetyPrompt({ question: { intent, open } }: { question: SafetyQuestion }): ReactElement {
  const t = useT();
  const { controls } = useSessionKit();
  const allTicked = useLive(({ session }) =>
    open.every(({ taskId, steps }) => steps.every(({ id }) => ticksOf(session, taskId).ticked.includes(id))),
  );
  const needsNames = useLive(
    ({ session }) => session.view === 'checklist' || open.some(({ taskId }) => taskId !== session.currentId),
  );
  const count = sumOf(open, ({ steps }) => steps.length);
  const plainLabel = intent === 'close' ? t('common.close') : t(`session.${intent}`);

  return (
    <Sheet
      title={
        intent === 'done'
          ? t('session.prompt.doneTitle', { count })
          : t('session.prompt.leaveTitle', { count })
      }
      message={t(`session.prompt.${MESSAGES[intent]}`)}
      onClose={() => controls.answer(false)}
      footer={
        <Box>
          <ButtonPair>
            <Button
              kind={allTicked ? 'main' : 'outline'}
              label={allTicked ? plainLabel : t(`session.prompt.anyway.${intent}`)}
              onPress={() => controls.answer(true)}
            />
            <Button
              kind={allTicked ? 'outline' : 'main'}
              label={t('session.prompt.back')}
              onPress={() => controls.answer(false)}
            />
          </ButtonPair>
          <Shield />
        </Box>
      }
    >
      {open.map(({ taskId, taskName, steps }) => (
        <Box key={taskId} style={styles.task}>
          {needsNames && <Eyebrow tone="second">{taskName}</Eyebrow>}
          <Card>
            <StepChecks taskId={taskId} steps={steps} />
          </Card>
          {/* A double tap must not tick a safety step that slid in under the finger. */}
          <Shield />
        </Box>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ task: { gap: space.xs } });
