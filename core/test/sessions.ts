import type { PlannedTask } from '../src/planner/overview';
import { beginSession } from '../src/session/begin';
import type { Opening } from '../src/session/begin';
import { workOf } from '../src/session/work';
import type { Work } from '../src/session/work';

export const MORNING = new Date('2026-06-01T09:00');
const STAMP = { updatedAt: MORNING.toISOString(), updatedBy: 'me' };

interface Sketch {
  room?: string;
  minutes?: number;
  overdueDays?: number;
  interval?: number;
  hazards?: string[];
  steps?: number;
}

export function plannedTask(id: string, sketch: Sketch = {}): PlannedTask {
  const { room = 'Kitchen', minutes = 10, overdueDays = 0, interval = 7, hazards = [] } = sketch;
  return {
    task: {
      type: 'task',
      id,
      roomId: room,
      name: id,
      minutes,
      energy: 'low',
      frequency: 'weekly',
      customDays: null,
      createdOn: '2026-01-01',
      templateId: null,
      hazards,
      generation: 0,
      firstSteps: [],
      ...STAMP,
    },
    room: {
      type: 'room',
      id: room,
      name: room,
      kind: 'custom',
      householdId: null,
      createdAt: STAMP.updatedAt,
      ...STAMP,
    },
    lastDone: null,
    interval,
    dueAt: '2026-06-01',
    overdueDays,
    state: overdueDays > 0 ? 'overdue' : 'due',
    readOnly: false,
  };
}

export function sampleWork(id: string, sketch: Sketch = {}): Work {
  const steps = Array.from({ length: sketch.steps ?? 3 }, (_, at) => ({
    id: `${id}.${at}`,
    text: `Step ${at}`,
  }));
  return workOf(plannedTask(id, sketch), steps);
}

export function sampleSession(work: Work[], opening: Partial<Opening> = {}) {
  return beginSession({
    id: 'session',
    now: MORNING,
    view: 'focus',
    work,
    rooms: [],
    lastCleanedOn: null,
    ...opening,
  });
}

export function finderOf(work: Work[]) {
  return (taskId: string) => work.find(({ planned }) => planned.task.id === taskId);
}
