import type { SessionView } from '@hcs/core/session/model';
import type { NewTask } from '../src/actions/newTasks';
import { startSession } from '../src/actions/session/opening';
import type { SessionRunner } from '../src/actions/session/runner';
import { TestDevice } from './device';

/** A kitchen whose tasks, each a minute longer than the last, are taken in the order given. */
export async function kitchenWith(tasks: Partial<NewTask>[], at?: string) {
  const device = await TestDevice.open(at);
  const roomId = await device.addRoom();
  const ids: string[] = [];
  for (const fields of tasks) ids.push(await device.addTask(roomId, { minutes: ids.length + 1, ...fields }));
  const start = async (view: SessionView = 'focus', taskIds = ids) =>
    (await startSession(device.board, taskIds, view))!;
  const history = () => device.board.read((reader) => reader.latestSessions(100));
  const completions = () => device.board.read((reader) => reader.children('completion', ids));
  return { device, ids: ids as [string, string, string], start, history, completions };
}

export function tick(runner: SessionRunner, taskId: string, at: number) {
  const work = runner.findWork(taskId)!;
  return runner.move({ kind: 'toggle', work, stepId: work.steps[at]!.id });
}

export function markDone(runner: SessionRunner, taskId: string) {
  return runner.move({ kind: 'done', work: runner.findWork(taskId)!, completionId: crypto.randomUUID() });
}
