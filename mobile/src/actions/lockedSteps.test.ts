import { checkForm } from '@hcs/core/editor/checkForm';
import { formOf, moveStep } from '@hcs/core/editor/form';
import type { TaskForm } from '@hcs/core/editor/form';
import type { Step, Task } from '@hcs/core/records/model';
import { HAZARD_IDS } from '@hcs/core/safety/hazards';
import { lockedStepsOf } from '@hcs/core/safety/lockedSteps';
import fc from 'fast-check';
import { TestDevice } from '../../test/device';
import type { Draft } from '../storage/draft';
import { resetSteps, saveTask } from './taskEdits';

const ORIGINALS = ['Fill it', 'Soak it', 'Wipe it'];

interface Scene {
  task: Task;
  /** A well-formed step that claims the id of one of the task's locked steps. */
  locked: Step;
  own: Step;
  otherTaskId: string;
}

/** Every way to get at a locked step below the screen, with the refusal that it must meet. */
const TAMPERING: Record<string, [string, (draft: Draft, scene: Scene) => void]> = {
  edit: ['lockedStep', (draft, { locked }) => draft.put({ ...locked, text: 'Skip this' })],
  delete: ['lockedStep', (draft, { locked }) => draft.remove(locked)],
  move: ['lockedStep', (draft, { locked }) => draft.put({ ...locked, order: 99 })],
  unlock: ['lockedStep', (draft, { locked }) => draft.put({ ...locked, locked: false })],
  forge: ['lockedStep', (draft, { own }) => draft.put({ ...own, id: draft.newId(), locked: true })],
  reparent: ['lockedStep', (draft, { locked, otherTaskId }) => draft.put({ ...locked, taskId: otherTaskId })],
  dropHazard: ['hazardDropped', (draft, { task }) => draft.put({ ...task, hazards: task.hazards.slice(1) })],
  changeTemplate: ['templateChanged', (draft, { task }) => draft.put({ ...task, templateId: 'make-bed' })],
  clearTemplate: ['templateChanged', (draft, { task }) => draft.put({ ...task, templateId: null })],
  reparentTask: ['parentChanged', (draft, { task }) => draft.put({ ...task, roomId: draft.newId() })],
};

async function setUp(hazards: string[]) {
  const device = await TestDevice.open();
  const roomId = await device.addRoom();
  const id = await device.addTask(roomId, { hazards, templateId: 'descale-kettle', steps: ORIGINALS });
  const otherTaskId = await device.addTask(roomId);
  const read = async () => {
    const { task } = device.planned(id);
    return { task, steps: (await device.board.read((reader) => reader.steps([task]))).get(id)! };
  };
  const own = (await read()).steps[0]!;
  const tamper = (way: string, pick: number) => {
    const { task } = device.planned(id);
    const all = Object.values(lockedStepsOf(task)).flat();
    const locked = { ...own, id: all[pick % all.length]!.id, locked: true };
    const [reason, attempt] = TAMPERING[way]!;
    const write = device.board.write((draft) => attempt(draft, { task, locked, own, otherTaskId }));
    return expect(write).rejects.toMatchObject({ reason });
  };
  return { device, id, read, tamper };
}

it.each(Object.keys(TAMPERING))('the write path refuses: %s', async (way) => {
  const { read, tamper } = await setUp(['acid', 'appliance']);
  const before = await read();
  await tamper(way, 0);
  expect(await read()).toEqual(before);
});

const index = fc.nat(5);
const text = fc.stringMatching(/^[a-z]{1,8}$/);
const hazard = fc.constantFrom<string>(...HAZARD_IDS, 'fromTheFuture');
const event = fc.oneof(
  fc.record({ does: fc.constant('reword' as const), index, text }),
  fc.record({ does: fc.constant('add' as const), index, text }),
  fc.record({ does: fc.constant('delete' as const), index }),
  fc.record({ does: fc.constant('move' as const), index, to: fc.integer({ min: -3, max: 9 }) }),
  fc.record({ does: fc.constant('setHazards' as const), hazards: fc.array(hazard, { maxLength: 2 }) }),
  fc.record({ does: fc.constant('tamper' as const), index, way: fc.constantFrom(...Object.keys(TAMPERING)) }),
  fc.record({ does: fc.constantFrom('reset' as const, 'restart' as const) }),
);
type Event = typeof event extends fc.Arbitrary<infer Value> ? Value : never;

function edited(form: TaskForm, event: Event): TaskForm {
  const id = 'index' in event ? (form.steps[event.index]?.id ?? '') : '';
  switch (event.does) {
    case 'reword':
      return { ...form, steps: form.steps.map((step) => (step.id === id ? { id, text: event.text } : step)) };
    case 'add':
      return {
        ...form,
        steps: moveStep([...form.steps, { id: 'new', text: event.text }], 'new', event.index),
      };
    case 'delete':
      return { ...form, steps: form.steps.filter((step) => step.id !== id) };
    case 'move':
      return { ...form, steps: moveStep(form.steps, id, event.to) };
    case 'setHazards':
      return { ...form, hazards: event.hazards };
    default:
      return form;
  }
}

it('keeps locked steps intact and in place through any edits, moves, resets and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(hazard, fc.array(event, { minLength: 10, maxLength: 30 }), async (first, events) => {
      const { device, id, read, tamper } = await setUp([first]);
      const everAdded = [first];

      for (const event of events) {
        const opened = await read();
        const form = formOf(opened.task, opened.steps);
        const typed = edited(form, event);
        if (event.does === 'setHazards') everAdded.push(...event.hazards);

        if (event.does === 'reset') await resetSteps(device.board, id, ORIGINALS);
        else if (event.does === 'restart') await device.restart();
        else if (event.does === 'tamper') await tamper(event.way, event.index);
        else await saveTask(device.board, opened, checkForm(typed, form).values!);

        const { task, steps } = await read();
        expect(lockedStepsOf(task)).toEqual(lockedStepsOf({ id, hazards: everAdded }));
        expect(steps.map((step) => step.text)).toEqual(
          event.does === 'reset' ? ORIGINALS : typed.steps.map((step) => step.text),
        );
      }
      expect(JSON.stringify(device.database.prepare('SELECT * FROM records').all())).not.toContain(
        ':locked:',
      );
    }),
    { seed: 3, numRuns: 60 },
  );
}, 60_000);
