import { randomUUID } from 'node:crypto';
import type {
  Assignment,
  Completion,
  RecordRef,
  Room,
  Session,
  Shift,
  Step,
  Task,
  Tombstone,
} from '@hcs/core/records/model';

/** A time on 1 June 2026, as in `at('09:00')`. */
export const at = (time: string): string => new Date(`2026-06-01T${time}Z`).toISOString();

/** The server replaces this id wherever it decides who acted. */
const SOMEBODY = '00000000-0000-4000-8000-000000000000';

const stamp = { updatedAt: at('08:00'), updatedBy: SOMEBODY };

export function aRoom(fields: Partial<Room> = {}): Room {
  return {
    type: 'room',
    id: randomUUID(),
    ...stamp,
    name: 'Kitchen',
    kind: 'kitchen',
    householdId: null,
    createdAt: stamp.updatedAt,
    ...fields,
  };
}

export function aTask(room: Room, fields: Partial<Task> = {}): Task {
  return {
    type: 'task',
    id: randomUUID(),
    ...stamp,
    roomId: room.id,
    name: 'Wipe the counters',
    minutes: 5,
    energy: 'low',
    frequency: 'weekly',
    customDays: null,
    createdOn: '2026-05-01',
    templateId: null,
    hazards: [],
    generation: 0,
    firstSteps: [],
    ...fields,
  };
}

export function aStep(task: Task, fields: Partial<Step> = {}): Step {
  return {
    type: 'step',
    id: randomUUID(),
    ...stamp,
    taskId: task.id,
    text: 'Clear everything off and wipe from back to front',
    order: 0,
    locked: false,
    origin: 'user',
    generation: 0,
    ...fields,
  };
}

export function aCompletion(task: Task, fields: Partial<Completion> = {}): Completion {
  return {
    type: 'completion',
    id: randomUUID(),
    ...stamp,
    taskId: task.id,
    day: '2026-06-01',
    recordedAt: stamp.updatedAt,
    memberId: SOMEBODY,
    sessionId: null,
    ...fields,
  };
}

export function aShift(room: Room, fields: Partial<Shift> = {}): Shift {
  const days = { from: '2026-03-01', to: '2026-03-06' };
  return { type: 'shift', id: randomUUID(), ...stamp, roomId: room.id, ...days, catchUp: [], ...fields };
}

export function anAssignment(task: Task, toMember: string, fields: Partial<Assignment> = {}): Assignment {
  return {
    type: 'assignment',
    id: randomUUID(),
    ...stamp,
    taskId: task.id,
    fromMember: SOMEBODY,
    toMember,
    status: 'pending',
    createdAt: stamp.updatedAt,
    ...fields,
  };
}

export function aSession(done: Completion[], fields: Partial<Session> = {}): Session {
  return {
    type: 'session',
    id: randomUUID(),
    ...stamp,
    memberId: SOMEBODY,
    day: '2026-06-01',
    startedAt: at('07:40'),
    endedAt: stamp.updatedAt,
    activeSeconds: 1200,
    stepsTicked: done.length,
    tasks: done.map(({ id, taskId }) => ({
      taskId,
      completionId: id,
      name: 'Wipe the counters',
      roomName: 'Kitchen',
      stepsTicked: 1,
    })),
    ...fields,
  };
}

export function aTombstone({ type, id }: RecordRef, updatedAt = stamp.updatedAt): Tombstone {
  return { type, id, ...stamp, updatedAt, deleted: true };
}
