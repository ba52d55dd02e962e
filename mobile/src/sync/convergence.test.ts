import { isTombstone, keyOf, parentOf } from '@hcs/core/records/family';
import type { Completion, Step, Task } from '@hcs/core/records/model';
import type { Page } from '@hcs/core/sync/protocol';
import fc from 'fast-check';
import {
  byKey,
  editTask,
  LOSING_REPLIES,
  Member,
  NO_NETWORK,
  PLAIN_NETWORK,
  serverForEachTest,
  sharedKitchen,
  syncAll,
} from '../../test/members';
import type { Network } from '../../test/members';
import { answerAssignment, assignTask, withdrawAssignment } from '../actions/assignments';
import { undoCompletion } from '../actions/completions';
import { addRooms, deleteRoom, renameRoom } from '../actions/rooms';
import { deleteTask, resetSteps } from '../actions/taskEdits';
import { ApiFailure } from '../api/failure';

const server = serverForEachTest();
const START = Date.parse('2026-06-01T09:00Z');
const HOUR = 3_600_000;

const pick = <T>(values: Iterable<T>, n: number): T | undefined => {
  const all = [...values];
  return all[n % all.length];
};

/** What the members did, and what is still on its way through the network. */
class World {
  readonly completions = new Map<string, Completion>();
  readonly deleted = new Set<string>();
  readonly hazards: [taskId: string, hazard: string][] = [];
  readonly roomOfTask = new Map<string, string>();
  readonly stragglers: (() => Promise<unknown>)[] = [];

  constructor(readonly members: Member[]) {}

  async round(member: Member, network: Network) {
    member.network = network;
    await member.syncer.round().catch((error) => {
      if (!(error instanceof ApiFailure)) throw error;
    });
    member.network = PLAIN_NETWORK;
  }

  /** A frame for the member as of now, which arrives when it is called. */
  async frameFor(member: Member, back: number) {
    const page: Page = await (
      await member.onServer()
    ).page(Math.max(0, member.docs.syncPlace!.cursor - back));
    return () => member.syncer.exchange!.receive(page);
  }
}

type Move = (world: World, member: Member, n: number) => Promise<unknown> | undefined;

const onTask =
  (move: (world: World, member: Member, task: Task, n: number) => Promise<unknown> | undefined): Move =>
  (world, member, n) => {
    const task = pick(member.board.state.overview.tasks.values(), n)?.task;
    if (task) world.roomOfTask.set(task.id, task.roomId);
    return task && move(world, member, task, n);
  };

const onStep = (move: (world: World, member: Member, step: Step, n: number) => Promise<unknown>): Move =>
  onTask(async (world, member, task, n) => {
    const step = pick((await member.board.read((reader) => reader.steps([task]))).get(task.id)!, n);
    return step && move(world, member, step, n);
  });

const EDITS: Record<string, Move> = {
  addRoom: (_, { board }) => addRooms(board, [{ name: 'Hall', kind: 'custom', shared: true }]),
  addTask: (_, { board, device }, n) => {
    const roomId = pick(board.state.rooms.keys(), n);
    return roomId ? device.addTask(roomId) : undefined;
  },
  editRoom: (world, { board }, n) => {
    const roomId = pick(board.state.rooms.keys(), n);
    if (!roomId) return undefined;
    if (n % 5 > 0) return renameRoom(board, roomId, `Room ${n}`);
    world.deleted.add(roomId);
    return deleteRoom(board, roomId);
  },
  rename: onTask((_, member, { id }, n) => editTask(member, id, { name: `Task ${n}` })),
  addHazard: onTask((world, member, { id, hazards }, n) => {
    const hazard = pick(['bleach', 'bucket', 'from-a-newer-app'], n)!;
    world.hazards.push([id, hazard]);
    return editTask(member, id, { hazards: [...hazards, hazard] });
  }),
  deleteTask: onTask((world, { board }, { id }, n) =>
    n % 3 ? undefined : (world.deleted.add(id), deleteTask(board, id)),
  ),
  reset: onTask((_, { board }, task) => resetSteps(board, task.id, task.firstSteps)),
  reword: onStep((_, { board }, step, n) =>
    board.write((draft) => draft.put({ ...step, text: `Step ${n}` })),
  ),
  deleteStep: onStep(
    (world, { board }, step) => (world.deleted.add(step.id), board.write((draft) => draft.remove(step))),
  ),
  complete: onTask(async (world, { board, device }, task, n) => {
    const id = await device.cleanedDaysAgo(task.id, n % 3);
    world.completions.set(id, (await board.read((reader) => reader.record('completion', id)))!);
  }),
  undo: onTask((world, member, task) => {
    const { lastDone } = member.device.planned(task.id);
    if (lastDone?.memberId !== member.id) return undefined;
    world.deleted.add(lastDone.id);
    return undoCompletion(member.board, lastDone.id);
  }),
  assign: onTask((world, { board }, task, n) => assignTask(board, task.id, pick(world.members, n)!.id)),
  answer: (_, { board, id }, n) => {
    const open = pick(board.state.openAssignments.values(), n);
    if (!open || !board.state.overview.tasks.has(open.taskId)) return undefined;
    if (open.fromMember === id) return withdrawAssignment(board, open.id);
    return open.toMember === id
      ? answerAssignment(board, open.id, n % 2 ? 'accepted' : 'rejected')
      : undefined;
  },
};

const TRAFFIC: Record<string, Move> = {
  sync: (_, member) => member.sync(),
  upload: (world, member) => world.round(member, PLAIN_NETWORK),
  dropCall: (world, member) => world.round(member, NO_NETWORK),
  dropReply: (world, member) => world.round(member, LOSING_REPLIES),
  delayCall: (world, member) =>
    world.round(member, (call, send) => (world.stragglers.push(() => send(call)), NO_NETWORK(call, send))),
  repeatCall: (world, member) =>
    world.round(member, (call, send) => (world.stragglers.push(() => send(call)), send(call))),
  overtakeReply: (world, member, n) =>
    world.round(member, async (call, send) => {
      const answer = await send(call);
      const other = pick(
        world.members.filter((someone) => someone !== member),
        n,
      )!;
      await other.sync();
      await EDITS.rename!(world, other, n);
      await other.sync();
      await (
        await world.frameFor(member, 0)
      )();
      return answer;
    }),
  delayFrame: async (world, member, n) => world.stragglers.push(await world.frameFor(member, n % 4)),
  deliver: (world, _, n) => world.stragglers.splice(n % world.stragglers.length, 1)[0]?.(),
  restart: (_, member) => member.restart(),
};

const MOVES = { ...EDITS, ...TRAFFIC };
const clockErrors = fc.array(fc.constantFrom(0, -HOUR, HOUR, -400 * HOUR, 9000 * HOUR), {
  minLength: 2,
  maxLength: 5,
});
const moves = fc.array(fc.tuple(fc.constantFrom(...Object.keys(MOVES)), fc.nat(4), fc.nat(999)), {
  minLength: 40,
  maxLength: 80,
});

async function play(errors: number[], script: [string, number, number][]) {
  server.setClock(START);
  const { ana, ben, roomId } = await sharedKitchen(server.url, new Date(START).toISOString());
  await ana.device.addTask(roomId);
  const members = [ana, ben];
  while (members.length < errors.length) {
    const member = await Member.open(server.url);
    await member.syncer.join(ana.docs.household!.code, `Member ${members.length}`);
    members.push(member);
  }
  await syncAll(ana, ben);

  const world = new World(members);
  for (const [index, [name, who, n]] of script.entries()) {
    const now = START + index * 1000;
    server.setClock(now);
    members.forEach(({ device }, at) => device.setTime(new Date(now + errors[at]!).toISOString()));
    await MOVES[name]!(world, pick(members, who)!, n);
  }
  await syncAll(...members);
  for (const straggler of world.stragglers.reverse()) await straggler();
  await syncAll(...members);
  return world;
}

test('two to five members with wrong clocks and a hostile network end up with the same board', async () => {
  const property = fc.asyncProperty(clockErrors, moves, async (errors, script) => {
    const { members, completions, deleted, hazards, roomOfTask } = await play(errors, script);
    const truth = byKey(await (await members[0]!.onServer()).board());
    for (const member of members) {
      // Its own sessions are the device's to keep, so of those only the tasks need agree.
      const rows = member.rows().map((row) => {
        const own = row.type === 'session' && !isTombstone(row) && row.memberId === member.id;
        return own ? { ...truth[keyOf(row)]!, tasks: row.tasks } : row;
      });
      expect([byKey(rows), member.queued]).toEqual([truth, 0]);
    }

    const taskLives = (id: string) => !deleted.has(id) && !deleted.has(roomOfTask.get(id)!);
    for (const [id, { taskId }] of completions) {
      expect(`completion/${id}` in truth).toBe(taskLives(taskId) && !deleted.has(id));
    }
    for (const record of Object.values(truth)) {
      const parent = parentOf(record);
      expect([deleted.has(record.id), !parent || keyOf(parent) in truth]).toEqual([false, true]);
    }
    for (const [taskId, hazard] of hazards.filter(([id]) => taskLives(id))) {
      expect((truth[`task/${taskId}`] as Task).hazards).toContain(hazard);
    }
  });
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 6),
    numRuns: Number(process.env.RUNS ?? 25),
    endOnFailure: true,
  });
}, 600_000);
