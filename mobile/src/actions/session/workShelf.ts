import type { Step } from '@hcs/core/records/model';
import { workOf } from '@hcs/core/session/work';
import type { Work } from '@hcs/core/session/work';
import type { Board } from '../../storage/board';
import type { BoardState } from '../../storage/state';

/** A session's tasks with their steps, as of one state of the board. */
export interface WorkShelf {
  from: Pick<BoardState, 'overview' | 'revisions'> | null;
  steps: ReadonlyMap<string, readonly Step[]>;
  work: ReadonlyMap<string, Work>;
}

export const EMPTY_SHELF: WorkShelf = { from: null, steps: new Map(), work: new Map() };

function sameSteps({ from }: WorkShelf, { revisions }: BoardState): boolean {
  return from !== null && from.revisions.step === revisions.step && from.revisions.task === revisions.task;
}

export function isUpToDate(shelf: WorkShelf, state: BoardState): boolean {
  return shelf.from?.overview === state.overview && sameSteps(shelf, state);
}

/** Reads steps again only if some have changed. A task that is as it was keeps its identity, so its rows do not redraw. */
export function stockShelf(
  board: Board,
  tasks: readonly { id: string }[],
  old: WorkShelf,
): Promise<WorkShelf> {
  return board.read(async (reader) => {
    const { state } = board;
    const present = tasks.flatMap(({ id }) => state.overview.tasks.get(id) ?? []);
    const steps = sameSteps(old, state) ? old.steps : await reader.steps(present.map(({ task }) => task));
    const work = present.map((planned): [string, Work] => {
      const { id } = planned.task;
      const kept = old.work.get(id);
      return [
        id,
        kept?.planned === planned && steps === old.steps ? kept : workOf(planned, steps.get(id) ?? []),
      ];
    });
    return { from: state, steps, work: new Map(work) };
  });
}
