import { stepsTickedIn, ticksOf } from '@hcs/core/session/progress';
import fc from 'fast-check';
import { kitchenWith, markDone, tick } from '../../../test/sessions';
import { undoCompletion } from '../completions';
import { resumeSession } from './opening';

beforeAll(() => void (globalThis.requestAnimationFrame = () => 0));

/** The session as a user would describe it, kept apart from the code under test. */
interface Memory {
  ticked: string[];
  done: string[];
}

const flip = (list: string[], item: string) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
const action = fc.record({
  kind: fc.constantFrom(
    'tick',
    'tick',
    'tick',
    'tick',
    'done',
    'done',
    'skip',
    'undo',
    'view',
    'save',
    'kill',
    'undoElsewhere',
  ),
  pick: fc.nat(1000),
});

test('any sequence of moves, with the app killed at any point of a save, leaves a right Session record', async () => {
  const saves = { cutShort: 0, completed: 0 };

  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 15, maxLength: 40 }), async (script) => {
      const { device, ids, start, history, completions } = await kitchenWith([
        { hazards: ['bucket'] },
        {},
        {},
        { steps: ['Only'] },
      ]);
      let runner = await start();
      await runner.save();
      let shown: Memory = { ticked: [], done: [] };
      let saved = shown;

      const expectStored = async ({ done }: Memory) => {
        const [record, ...others] = await history();
        const stored = await completions();
        expect(others).toEqual([]);
        expect(record?.tasks.map(({ taskId }) => taskId) ?? []).toEqual(done);
        expect(stored.map(({ id }) => id).sort()).toEqual(
          (record?.tasks ?? []).map(({ completionId }) => completionId).sort(),
        );
        expect(device.board.state.cleanedOn).toEqual(done.length > 0 ? ['2026-06-01'] : []);
      };

      for (const { kind, pick } of script) {
        const { session, ending } = runner.state;
        if (ending || shown.done.length === ids.length) break;
        const taskId = (session.view === 'focus' && session.currentId) || ids[pick % ids.length]!;
        const lastDone = shown.done.at(-1);

        if (kind === 'tick' && !shown.done.includes(taskId)) {
          const at = pick % runner.findWork(taskId)!.steps.length;
          tick(runner, taskId, at);
          shown = { ...shown, ticked: flip(shown.ticked, runner.findWork(taskId)!.steps[at]!.id) };
        } else if (kind === 'done') {
          markDone(runner, taskId);
          shown = { ...shown, done: [...new Set([...shown.done, taskId])] };
        } else if (kind === 'undo' && lastDone) {
          runner.move({ kind, taskId: lastDone });
          shown = { ...shown, done: flip(shown.done, lastDone) };
        } else if (kind === 'skip') {
          runner.move(session.currentId ? { kind, taskId } : { kind: 'returnToSkipped' });
        } else if (kind === 'view') {
          runner.move({ kind, view: session.view === 'focus' ? 'checklist' : 'focus' });
        } else if (kind === 'save') {
          await runner.save();
          saved = shown;
        } else if (kind === 'undoElsewhere' && lastDone) {
          await runner.leave();
          await undoCompletion(device.board, device.planned(lastDone).lastDone!.id);
          saved = shown = { ...shown, done: flip(shown.done, lastDone) };
          runner = (await resumeSession(device.board))!;
        } else if (kind === 'kill') {
          device.killAfter(pick % 12);
          await runner.save();
          saves[runner.state.failure ? 'cutShort' : 'completed']++;
          saved = shown = runner.state.failure ? saved : shown;
          await device.restart();
          await expectStored(saved);
          runner = (await resumeSession(device.board))!;
        }

        const now = runner.state.session;
        expect(ids.flatMap((id) => ticksOf(now, id).ticked).sort()).toEqual([...shown.ticked].sort());
        expect(now.done.map((entry) => entry.taskId)).toEqual(shown.done);
        expect(now.departures).toEqual({});
      }

      runner.finish();
      await runner.leave();
      await device.restart();
      await expectStored(shown);
      expect(stepsTickedIn(runner.state.session)).toBe(shown.ticked.length);
      expect(await history()).toMatchObject([{ stepsTicked: shown.ticked.length }]);
      expect(device.board.state.docs.session.running).toBeNull();
    }),
    { seed: 11, numRuns: 120 },
  );
  expect(Math.min(saves.cutShort, saves.completed)).toBeGreaterThan(20);
}, 60_000);
