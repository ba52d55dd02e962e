import type { Board } from '../storage/board';
import { renewIds } from '../sync/freshIds';
import { putDeparture, putSharedRooms } from '../sync/membership';

export function shareRoom(board: Board, roomId: string): Promise<void> {
  return board.write((draft) => {
    const { household } = draft.board.docs;
    return household ? putSharedRooms(draft, household.id, [roomId]) : undefined;
  });
}

/** Needs no connection: sync tells the server when it can. */
export async function leaveHousehold(board: Board): Promise<void> {
  await board.write((draft) => putDeparture(draft, 'left'));
  await renewIds(board);
}

/** The user has read why the household is gone, or has moved on to another. */
export async function closeDeparture(board: Board): Promise<void> {
  await renewIds(board);
  await board.write((draft) => {
    if (!draft.board.docs.departure?.untoldId) draft.setDoc('departure', null);
  });
}
