import type { RoomKind } from '@hcs/core/records/model';
import type { Board } from '../storage/board';
import { WriteRefused } from '../storage/failures';

export interface NewRoom {
  name: string;
  kind: RoomKind;
  shared?: boolean;
}

/** Returns the new rooms' ids, in the order given. */
export function addRooms(board: Board, rooms: readonly NewRoom[]): Promise<string[]> {
  return board.write((draft) =>
    rooms.map(({ name, kind, shared }, index) => {
      const id = draft.newId();
      // Rooms are listed by age, so those made together are a millisecond apart.
      const createdAt = new Date(Date.parse(draft.now) + index).toISOString();
      const householdId = (shared && draft.board.docs.household?.id) || null;
      draft.put({ type: 'room', id, name, kind, householdId, createdAt });
      return id;
    }),
  );
}

export function renameRoom(board: Board, roomId: string, name: string): Promise<void> {
  return board.write((draft) => {
    const room = draft.board.rooms.get(roomId);
    if (!room) throw new WriteRefused('gone');
    draft.put({ ...room, name });
  });
}

export function deleteRoom(board: Board, roomId: string): Promise<void> {
  return board.write((draft) => draft.remove({ type: 'room', id: roomId }));
}
