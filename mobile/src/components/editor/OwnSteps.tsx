import { moveStep } from '@hcs/core/editor/form';
import { LIMITS } from '@hcs/core/records/limits';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import { useT } from '../../context/preferences';
import { size, space } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Box } from '../ui/hosts';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { DraggableSteps } from './DraggableSteps';
import { StepListContext } from './StepListContext';
import { StepMenu } from './StepMenu';
import type { TaskFormState } from './useTaskForm';

interface Props {
  state: TaskFormState;
  scrollRef: AnimatedRef<ScrollView>;
}

export function OwnSteps({ state, scrollRef }: Props): ReactElement {
  const t = useT();
  const [added, setAdded] = useState(0);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const { form, changeSteps } = state;
  const { steps } = form;
  const full = steps.length >= LIMITS.stepsPerTask;

  const addStep = useCallback((): void => {
    if (full) return;
    changeSteps((current) => [...current, { id: `new-${added + 1}`, text: '' }]);
    setAdded(added + 1);
  }, [added, changeSteps, full]);

  return (
    <Section title={t('safety.own')}>
      <Card role="group" aria-label={t('safety.own')}>
        <StepListContext value={{ state, newestId: `new-${added}`, addStep, openMenu: setMenuFor }}>
          {steps.length > 0 && (
            <DraggableSteps
              ids={steps.map(({ id }) => id)}
              scrollRef={scrollRef}
              onMove={(id, to) => changeSteps((current) => moveStep(current, id, to))}
            />
          )}
          <Tap disabled={full} onPress={addStep} style={styles.add}>
            <Box style={styles.plus}>
              <Icon name="add-circle-outline" size={22} tone="green" />
            </Box>
            <Text variant="bodyStrong" tone="green" style={styles.label}>
              {t('editor.addStep')}
            </Text>
          </Tap>
        </StepListContext>
      </Card>
      {full && (
        <Text variant="small" tone="second">
          {t('editor.stepsFull', { most: LIMITS.stepsPerTask })}
        </Text>
      )}
      {menuFor && (
        <StepMenu
          steps={steps}
          id={menuFor}
          onChange={(changed) => state.change({ steps: changed })}
          onClose={() => setMenuFor(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  add: { minHeight: size.row, flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  plus: { width: size.target, alignItems: 'center' },
  label: { flex: 1 },
});
