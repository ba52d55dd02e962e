import { allowsCustomInterval } from '@hcs/core/plan/access';
import { LIMITS } from '@hcs/core/records/limits';
import { ENERGY_LEVELS, FREQUENCIES } from '@hcs/core/records/model';
import type { Frequency, Task } from '@hcs/core/records/model';
import type { ReactElement } from 'react';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { usePlusGate } from '../../hooks/usePlusGate';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { IntervalField } from './IntervalField';
import type { TaskFormState } from './useTaskForm';

interface Props {
  state: TaskFormState;
  roomId: string;
  /** Absent for a new task. */
  task?: Task;
}

export function TaskFields({ state, roomId, task }: Props): ReactElement {
  const t = useT();
  const askForPlus = usePlusGate();
  const customAllowed = useBoardState(({ overview }) => allowsCustomInterval(overview.access, roomId));
  const { form, change, problemOf, inputRef } = state;

  const unlockCustom = (): Promise<boolean> =>
    askForPlus('customInterval', (access) => allowsCustomInterval(access, roomId));
  const chooseFrequency = async (frequency: Frequency): Promise<void> => {
    // A task keeps the custom interval that it had when Plus lapsed, so going back to it needs no purchase.
    const free = frequency !== 'custom' || task?.frequency === 'custom';
    if (free || (await unlockCustom())) change({ frequency });
  };

  return (
    <>
      <Field
        ref={inputRef('name')}
        label={t('editor.name')}
        placeholder={t('editor.nameExample')}
        autoFocus={!task}
        value={form.name}
        problem={problemOf('name', LIMITS.taskName)}
        onChangeText={(name) => change({ name })}
      />
      <Field
        ref={inputRef('minutes')}
        label={t('editor.minutes')}
        inputMode="numeric"
        selectTextOnFocus
        value={form.minutes}
        problem={problemOf('minutes', LIMITS.minutes)}
        onChangeText={(minutes) => change({ minutes })}
      />
      <ChipGroup
        label={t('editor.energy')}
        options={ENERGY_LEVELS}
        value={form.energy}
        labelOf={(energy) => t(`editor.energyLevels.${energy}`)}
        onChange={(energy) => change({ energy })}
      />
      <ChipGroup
        label={t('editor.frequency')}
        options={FREQUENCIES}
        value={form.frequency}
        labelOf={(frequency) =>
          frequency === 'custom' && !customAllowed
            ? `${t('frequency.custom')} · Plus`
            : t(`frequency.${frequency}`)
        }
        onChange={(frequency) => void chooseFrequency(frequency)}
      />
      {form.frequency === 'custom' && (
        <IntervalField state={state} allowed={customAllowed} onUnlock={() => void unlockCustom()} />
      )}
    </>
  );
}
