import type { RecordType } from '@hcs/core/records/model';
import { useEffect, useState } from 'react';
import { useBoard, useBoardState } from '../context/BoardContext';
import type { Reader } from '../storage/reader';

/**
 * Runs a query, and again whenever records of `type` change. Undefined until the first answer; after that the last
 * answer stays while the next loads. `query` must be memoised. A failure goes to the error boundary, never to an empty list.
 */
export function useRecords<T>(type: RecordType, query: (reader: Reader) => Promise<T>): T | undefined {
  const board = useBoard();
  const revision = useBoardState((state) => state.revisions[type]);
  const [outcome, setOutcome] = useState<{ value: T } | { error: unknown }>();

  useEffect(() => {
    let wanted = true;
    board.read(query).then(
      (value) => wanted && setOutcome({ value }),
      (error: unknown) => wanted && setOutcome({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [board, query, revision]);

  if (outcome && 'error' in outcome) throw outcome.error;
  return outcome?.value;
}
