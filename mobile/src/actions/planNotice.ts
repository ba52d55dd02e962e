import type { Board } from '../storage/board';

export function dismissPlanNotice(board: Board): Promise<void> {
  return board.write((draft) => draft.setDoc('planNotice', null));
}

/** Chooses the rooms that stay editable without Plus, which also answers the notice that offered the choice. */
export function keepRooms(board: Board, keptRoomIds: readonly string[]): Promise<void> {
  return board.write((draft) => {
    draft.setDoc('plan', { ...draft.board.docs.plan, keptRoomIds });
    draft.setDoc('planNotice', null);
  });
}
