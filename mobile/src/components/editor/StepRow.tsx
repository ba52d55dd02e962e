import { LIMITS } from '@hcs/core/records/limits';
import { use, useId } from 'react';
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

export function StepRow({ id }: { id: string }): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const palette = usePalette();
  const problemId = useId();
  const list = use(StepListContext);
  const step = list?.state.form.steps.find((candidate) => candidate.id === id);
  if (!list || !step) return null;

  const { form, change, problemOf, inputRef } = list.state;
  const number = form.steps.indexOf(step) + 1;
  const problem = problemOf(id, LIMITS.stepText);
  const continues = number === form.steps.length && step.text.trim() !== '';

  return (
    <Box style={styles.row}>
      <Grip />
      <Box style={styles.words}>
        <GrowingInput
          ref={inputRef(id)}
          aria-label={t('editor.step', { number })}
          aria-invalid={Boolean(problem)}
          aria-describedby={problem ? problemId : undefined}
          autoFocus={id === list.newestId}
          placeholder={t('editor.stepExample')}
          placeholderTextColor={palette.secondText}
          enterKeyHint={continues ? 'next' : 'done'}
          value={step.text}
          onChangeText={(text) =>
            change({ steps: form.steps.map((other) => (other === step ? { id, text } : other)) })
          }
          onSubmitEditing={() => continues && list.addStep()}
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
        onPress={() => list.openMenu(id)}
      />
    </Box>
  );
}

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
