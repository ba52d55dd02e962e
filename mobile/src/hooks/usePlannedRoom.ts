import type { PlannedRoom } from '@hcs/core/planner/overview';
import { useBoardState } from '../context/BoardContext';

/** Undefined once the room has been deleted. */
export function usePlannedRoom(roomId: string): PlannedRoom | undefined {
  return useBoardState((state) => state.overview.rooms.find(({ room }) => room.id === roomId));
}
