import { compareText } from '../collections';
import { isTombstone } from '../records/family';
import { LIMITS } from '../records/limits';
import type { BoardRecord, Change, Household, Room } from '../records/model';

export interface PlanStanding {
  plus: boolean;
  /** The rooms that the user chose to keep editable without Plus. The oldest fill any places left. */
  keptRoomIds: readonly string[];
}

/** What the plan allows. Screens and the write path both ask this, and neither decides for itself. */
export interface Access {
  /** Infinity with Plus. */
  roomsLeft: number;
  canAddRoom: boolean;
  /** True even at the free limit while the household's owner has Plus. */
  canAddSharedRoom: boolean;
  canStartVacation: boolean;
  canCreateHousehold: boolean;
  /** The rooms that count toward the free limit, oldest first. Custom intervals do not hold in them. */
  limitedRoomIds: ReadonlySet<string>;
  readOnlyRoomIds: ReadonlySet<string>;
}

export type PlanRefusal = 'roomLimit' | 'readOnlyRoom' | 'customInterval' | 'vacation';

export function oldestFirst(a: Room, b: Room): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

export function accessFor(
  rooms: Iterable<Room>,
  { plus, keptRoomIds }: PlanStanding,
  household: Pick<Household, 'ownerHasPlus'> | null,
): Access {
  const ownerCovers = household?.ownerHasPlus ?? false;
  const limited = [...rooms]
    .filter((room) => !plus && !(room.householdId && ownerCovers))
    .sort(oldestFirst)
    .map((room) => room.id);
  const keptFirst = new Set([...keptRoomIds.filter((id) => limited.includes(id)), ...limited]);
  const roomsLeft = plus ? Infinity : Math.max(0, LIMITS.freeRooms - limited.length);
  const canAddRoom = roomsLeft > 0;
  return {
    roomsLeft,
    canAddRoom,
    canAddSharedRoom: household !== null && (canAddRoom || ownerCovers),
    canStartVacation: plus,
    canCreateHousehold: plus,
    limitedRoomIds: new Set(limited),
    readOnlyRoomIds: new Set([...keptFirst].slice(LIMITS.freeRooms)),
  };
}

export function allowsCustomInterval(access: Access, roomId: string): boolean {
  return !access.limitedRoomIds.has(roomId);
}

/** Checks one of the user's own writes to the room `roomId` or to a record under it. */
export function refuseByPlan(
  access: Access,
  roomId: string,
  stored: BoardRecord | undefined,
  write: Change,
): PlanRefusal | null {
  if (!stored && !isTombstone(write) && write.type === 'room') {
    return (write.householdId ? access.canAddSharedRoom : access.canAddRoom) ? null : 'roomLimit';
  }
  if (access.readOnlyRoomIds.has(roomId) && editsRoomContent(stored, write)) return 'readOnlyRoom';
  if (isTombstone(write) || write.type !== 'task' || write.frequency !== 'custom') return null;

  const kept =
    stored?.type === 'task' && stored.frequency === 'custom' && stored.customDays === write.customDays;
  return kept || allowsCustomInterval(access, roomId) ? null : 'customInterval';
}

/** A read-only room can still be deleted or shared, be shifted by a vacation, and see a running session finish. */
function editsRoomContent(stored: BoardRecord | undefined, write: Change): boolean {
  if (write.type === 'task' || write.type === 'step') return true;
  if (isTombstone(write)) return false;
  if (write.type === 'completion') return write.sessionId === null;
  return write.type === 'room' && stored?.type === 'room' && stored.name !== write.name;
}
