import type { RunningSession } from '@hcs/core/session/model';
import { completionOf, sessionRecordOf } from '@hcs/core/session/records';
import type { RecordWrite } from './saver';

export function recordWrite(session: RunningSession): RecordWrite {
  return (draft) => draft.put(sessionRecordOf(session, draft.me));
}

/** The completions that a move added or took back, with the Session record that lists them. */
export function writesBetween(before: RunningSession, after: RunningSession, now: Date): RecordWrite[] {
  if (before.done === after.done) return [];
  const added = after.done.filter((entry) => !before.done.includes(entry));
  const undone = before.done.filter((entry) => !after.done.includes(entry));

  const completions: RecordWrite = (draft) => {
    for (const entry of added) {
      // A housemate may delete the task between the tap and the save. History still keeps its name.
      if (draft.board.tasks.has(entry.taskId)) draft.put(completionOf(after, entry, draft.me, now));
    }
    for (const { completionId } of undone) draft.remove({ type: 'completion', id: completionId });
  };
  return [completions, recordWrite(after)];
}
