import type { FormStep } from '@hcs/core/editor/form';
import { LIMITS } from '@hcs/core/records/limits';
import { memo, use, useId } from 'react';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { radius, size, space } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/themed';
import { typeStyles } from '../../theme/type';
import { Box } from '../ui/hosts';
import { IconButton } from '../ui/IconButton';
import { Problem } from '../ui/Problem';
import { Grip } from './Grip';
import { GrowingInput } from './GrowingInput';
import { StepListContext } from './StepListContext';
import type { StepList } from './StepListContext';
import type { TaskFormState } from './useTaskForm';

interface Props
  extends Pick<TaskFormState, 'changeSteps' | 'inputRef'>, Pick<StepList, 'addStep' | 'openMenu'>, FormStep {
  number: number;
  problem: string | null;
  newest: boolean;
  /** Whether Enter adds another step. */
  continues: boolean;
}

/** Picks out one step's part of the form, so that a keystroke redraws its own row alone. */
export function StepRow({ id }: { id: string }): ReactElement | null {
  const list = use(StepListContext);
  const step = list?.state.form.steps.find((candidate) => candidate.id === id);
  if (!list || !step) return null;

  const { form, changeSteps, problemOf, inputRef } = list.state;
  const number = form.steps.indexOf(step) + 1;
  return (
    <DrawnRow
      id={id}
      text={step.text}
      number={number}
      problem={problemOf(id, LIMITS.stepText)}
      newest={id === list.newestId}
      continues={number === form.steps.length && step.text.trim() !== ''}
      changeSteps={changeSteps}
      inputRef={inputRef}
      addStep={list.addStep}
      openMenu={list.openMenu}
    />
  );
}

const DrawnRow = memo(function DrawnRow({
  id,
  text,
  number,
  problem,
  newest,
  continues,
  changeSteps,
  inputRef,
  addStep,
  openMenu,
}: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const palette = usePalette();
  const problemId = useId();

  return (
    <Box style={styles.row}>
      <Grip />
      <Box style={styles.words}>
        <GrowingInput
          ref={inputRef(id)}
          aria-label={t('editor.step', { number })}
          aria-invalid={Boolean(problem)}
          aria-describedby={problem ? problemId : undefined}
          autoFocus={newest}
          placeholder={t('editor.stepExample')}
          placeholderTextColor={palette.secondText}
          enterKeyHint={continues ? 'next' : 'done'}
          value={text}
          onChangeText={(typed) =>
            changeSteps((steps) => steps.map((step) => (step.id === id ? { id, text: typed } : step)))
          }
          onSubmitEditing={() => continues && addStep()}
          style={styles.input}
        />
        {problem ? (
          <Box style={styles.problem}>
            <Problem id={problemId}>{problem}</Problem>
          </Box>
        ) : null}
      </Box>
      <IconButton
        icon="ellipsis-vertical"
        tone="second"
        label={t('editor.stepOptions', { number })}
        onPress={() => openMenu(id)}
      />
    </Box>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  words: { flex: 1, marginLeft: -space.xxs, paddingVertical: space.xxs },
  input: {
    ...typeStyles.body,
    color: palette.text,
    minHeight: size.target,
    paddingHorizontal: space.xxs,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radius.tile,
  },
  problem: { paddingHorizontal: space.xxs, paddingBottom: space.xs },
}));
