import type { Step, Task } from '@hcs/core/records/model';
import { useCallback } from 'react';
import type { Reader } from '../storage/reader';
import { useRecords } from './useRecords';

/** A task's own steps, in order; undefined while they load. */
export function useSteps(task: Task): Step[] | undefined {
  const query = useCallback((reader: Reader) => reader.steps([task]), [task]);
  return useRecords('step', query)?.get(task.id);
}
