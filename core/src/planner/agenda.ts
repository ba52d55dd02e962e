import { ENERGY_LEVELS } from '../records/model';
import type { PlannedRoom, PlannedTask } from './overview';

/** The energy chips, in minutes. The last has no upper limit. */
export const ENERGY_CHIPS = [5, 15, 30, 60] as const;
export type EnergyChip = (typeof ENERGY_CHIPS)[number];

export function minutesAllowedBy(chip: EnergyChip | null): number {
  return chip === null || chip === 60 ? Infinity : chip;
}

export interface RoomGroup {
  room: PlannedRoom;
  tasks: readonly PlannedTask[];
}

export interface Agenda {
  groups: readonly RoomGroup[];
  /** What Start takes: the tasks shown, less those in read-only rooms. */
  startable: readonly PlannedTask[];
  /** Due tasks that are too long for the chip. */
  hiddenCount: number;
}

function effortOf(planned: PlannedTask | undefined): number {
  return planned ? ENERGY_LEVELS.indexOf(planned.task.energy) : 0;
}

/** What Home lists: due and overdue tasks by room, read-only rooms last, and low energy first while a chip is on. */
export function agendaOf(rooms: readonly PlannedRoom[], chip: EnergyChip | null): Agenda {
  const mostMinutes = minutesAllowedBy(chip);
  const groups: RoomGroup[] = [];
  let hiddenCount = 0;

  for (const room of rooms) {
    const due = room.tasks.filter(({ state }) => state !== 'fine');
    const tasks = due.filter(({ task }) => task.minutes <= mostMinutes);
    hiddenCount += due.length - tasks.length;
    if (chip) tasks.sort((a, b) => effortOf(a) - effortOf(b));
    if (tasks.length > 0) groups.push({ room, tasks });
  }

  if (chip) groups.sort((a, b) => effortOf(a.tasks[0]) - effortOf(b.tasks[0]));
  groups.sort((a, b) => Number(a.room.readOnly) - Number(b.room.readOnly));
  const startable = groups.flatMap(({ room, tasks }) => (room.readOnly ? [] : tasks));
  return { groups, startable, hiddenCount };
}
