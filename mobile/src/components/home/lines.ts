import type { RoomGroup } from '@hcs/core/planner/agenda';
import type { PlannedRoom, PlannedTask } from '@hcs/core/planner/overview';

export interface Line {
  id: string;
  planned: PlannedRoom | PlannedTask;
  last: boolean;
}

/** One flat list, so that a room with hundreds of due tasks is as virtual as the rest. */
export function linesOf(groups: readonly RoomGroup[], most = Infinity): Line[] {
  const lines: Line[] = [];
  for (const { room, tasks } of groups) {
    if (lines.length >= most) break;
    lines.push({ id: room.room.id, planned: room, last: tasks.length === 0 });
    for (const planned of tasks) lines.push({ id: planned.task.id, planned, last: planned === tasks.at(-1) });
  }
  return lines.slice(0, most);
}
