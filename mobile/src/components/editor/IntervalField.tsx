import { DAYS_PER_UNIT, longestInterval } from '@hcs/core/editor/form';
import { nearestFrequency } from '@hcs/core/planner/intervals';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { describeFrequency } from '../planner/describe';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import type { TaskFormState } from './useTaskForm';

const UNITS = ['days', 'weeks'] as const;

interface Props {
  state: TaskFormState;
  /** False after Plus has lapsed: the interval is kept, but cannot be changed. */
  allowed: boolean;
  onUnlock: () => void;
}

export function IntervalField({ state, allowed, onUnlock }: Props): ReactElement {
  const t = useT();
  const { form, change, problemOf, inputRef } = state;
  const problem = problemOf('every', longestInterval(form.unit));
  const customDays = Number(form.every) * DAYS_PER_UNIT[form.unit];

  if (!allowed && customDays > 0 && !problem) {
    return (
      <Card>
        <Row
          icon="sparkles-outline"
          title={describeFrequency({ frequency: 'custom', customDays }, t)}
          subtitle={t('editor.intervalLapsed', { frequency: t(`frequency.${nearestFrequency(customDays)}`) })}
          onPress={onUnlock}
        />
      </Card>
    );
  }
  return (
    <Card padded>
      <Field
        ref={inputRef('every')}
        label={t('editor.every')}
        inputMode="numeric"
        selectTextOnFocus
        value={form.every}
        problem={problem}
        onChangeText={(every) => change({ every })}
      />
      <ChipGroup
        label={t('editor.unit')}
        options={UNITS}
        value={form.unit}
        labelOf={(unit) => t(`editor.units.${unit}`)}
        onChange={(unit) => change({ unit })}
      />
    </Card>
  );
}
