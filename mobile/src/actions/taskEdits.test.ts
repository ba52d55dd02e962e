import { checkForm } from '@hcs/core/editor/checkForm';
import { formOf, moveStep } from '@hcs/core/editor/form';
import type { TaskForm } from '@hcs/core/editor/form';
import { originalSteps, previewReset, resetTask } from '@hcs/core/editor/reset';
import { loadTemplates } from '@hcs/core/templates/catalogue';
import { TestDevice } from '../../test/device';
import { addFromTemplates } from './newTasks';
import { deleteTask, resetSteps, saveTask } from './taskEdits';

let device: TestDevice;
let roomId: string;
let taskId: string;

beforeEach(async () => {
  device = await TestDevice.open();
  roomId = await device.addRoom();
  taskId = await device.addTask(roomId, { steps: ['A', 'B', 'C', 'D'] });
});

const task = () => device.planned(taskId).task;
const steps = async () => (await device.board.read((read) => read.steps([task()]))).get(taskId)!;
const texts = async () => (await steps()).map(({ text }) => text);

/** Opens the editor now, and returns the way to save it later. */
async function openEditor() {
  const opened = { task: task(), steps: await steps() };
  const form = formOf(opened.task, opened.steps);
  return (edit: (form: TaskForm) => Partial<TaskForm>) =>
    saveTask(device.board, opened, checkForm({ ...form, ...edit(form) }, form).values!);
}

const reword = (from: string, text: string) => (form: TaskForm) => ({
  steps: form.steps.map((step) => (step.text === from ? { ...step, text } : step)),
});
const remove = (text: string) => (form: TaskForm) => ({
  steps: form.steps.filter((step) => step.text !== text),
});
const add = (text: string) => (form: TaskForm) => ({ steps: [...form.steps, { id: text, text }] });
const move = (from: number, to: number) => (form: TaskForm) => ({
  steps: moveStep(form.steps, form.steps[from]!.id, to),
});

describe('saving', () => {
  it.each([
    ['nothing', () => ({}), []],
    ['a rewording', reword('B', 'b'), ['b']],
    ['a delete', remove('A'), []],
    ['a new step', add('E'), ['E']],
    ['a swap', move(1, 2), ['C', 'B']],
  ])('writes no other record after %s', async (_, edit, written) => {
    const before = task();
    const save = await openEditor();
    device.setTime('2026-06-01T10:00');
    await save(edit);
    expect(task()).toBe(before);
    expect(
      (await steps()).filter((step) => step.updatedAt > before.updatedAt).map(({ text }) => text),
    ).toEqual(written);
  });

  it.each([
    ['rewords another step', reword('A', 'a'), reword('C', 'c'), 'aBcD'],
    ['rewords a step that I move', reword('D', 'd'), move(3, 0), 'dABC'],
    ['reorders', move(3, 0), reword('B', 'b'), 'DAbC'],
    ['adds a step while I add one', add('E'), add('F'), 'ABCDEF'],
    ['adds a step while I reorder', add('E'), move(0, 1), 'BACDE'],
    ['deletes a step that I only moved', remove('A'), move(0, 2), 'BCD'],
    ['deletes the step that I reworded', remove('B'), reword('B', 'b'), 'ACDb'],
  ])('keeps both edits when someone else %s', async (_, theirs, mine, expected) => {
    const saveMine = await openEditor();
    await (
      await openEditor()
    )(theirs);
    await saveMine(mine);
    expect((await texts()).join('')).toBe(expected);
  });

  it('keeps fields and hazards that someone else changed', async () => {
    const saveMine = await openEditor();
    await (
      await openEditor()
    )(() => ({ minutes: '45', frequency: 'daily', hazards: ['ladder'] }));
    await saveMine(() => ({ name: 'Renamed', hazards: ['bleach'] }));
    expect(task()).toMatchObject({
      name: 'Renamed',
      minutes: 45,
      frequency: 'daily',
      hazards: ['bleach', 'ladder'],
    });
  });

  it('adds my new step to the steps that someone else reset', async () => {
    const saveMine = await openEditor();
    await resetSteps(device.board, taskId, ['X', 'Y']);
    await saveMine(add('E'));
    expect(await texts()).toEqual(['X', 'Y', 'E']);
  });

  it('refuses a task that was deleted meanwhile', async () => {
    const save = await openEditor();
    await deleteTask(device.board, taskId);
    await expect(save(add('E'))).rejects.toMatchObject({ reason: 'gone' });
  });

  it('needs Plus for a new custom interval, but keeps an old one after a lapse', async () => {
    const sixWeeks = () => ({ frequency: 'custom', every: '6', unit: 'weeks' }) as const;
    await expect((await openEditor())(sixWeeks)).rejects.toMatchObject({ reason: 'customInterval' });
    await device.setPlus(true);
    await (
      await openEditor()
    )(sixWeeks);
    await device.setPlus(false);
    await (
      await openEditor()
    )(() => ({ name: 'Renamed' }));
    expect(task()).toMatchObject({ name: 'Renamed', customDays: 42 });
    expect(formOf(task(), [])).toMatchObject({ every: '6', unit: 'weeks' });
  });
});

describe('reset', () => {
  it("returns a user's own task to its steps as first saved", async () => {
    await (
      await openEditor()
    )(remove('A'));
    await (
      await openEditor()
    )(add('E'));
    await resetSteps(device.board, taskId, originalSteps(task(), [])!);
    expect(await texts()).toEqual(['A', 'B', 'C', 'D']);
  });

  it("returns a template's steps in the reader's language, and none for a template it lacks", async () => {
    const template = (await loadTemplates('en')).find(({ id }) => id === 'descale-kettle')!;
    await addFromTemplates(device.board, [{ roomId, template }]);
    const kettle = [...device.board.state.tasks.values()].find(({ templateId }) => templateId)!;
    expect(originalSteps(kettle, await loadTemplates('de'))).toContain('Einwirken lassen');
    expect(originalSteps(kettle, [])).toBeNull();
  });

  it('previews what goes and what returns, counting repeats', () => {
    expect(previewReset(['A', 'A', 'b', ' '], ['A', 'B'])).toEqual({
      going: ['A', 'b'],
      returning: ['B'],
      changesAnything: true,
    });
    expect(previewReset(['B', 'A'], ['A', 'B'])).toEqual({ going: [], returning: [], changesAnything: true });
    expect(previewReset(['A', 'B', ''], ['A', 'B']).changesAnything).toBe(false);
  });

  it('gives two resets of one generation the same steps, even when a clock is behind', () => {
    const ahead = { ...task(), generation: Date.parse('2030-01-01T00:00:00Z') };
    const mine = resetTask(ahead, ['A', 'B'], '2026-06-01T09:00:00.000Z');
    expect(mine.task.generation).toBe(ahead.generation + 1);
    expect(resetTask(ahead, ['A', 'B'], '2026-06-02T09:00:00.000Z')).toEqual(mine);
  });

  it('happens whole or not at all, wherever the app is killed', async () => {
    const outcomes = new Set<string>();
    for (let statements = 0; !outcomes.has('XY'); statements++) {
      device.killAfter(statements);
      await resetSteps(device.board, taskId, ['X', 'Y']).catch(() => undefined);
      await device.restart();
      outcomes.add((await texts()).join(''));
    }
    expect([...outcomes]).toEqual(['ABCD', 'XY']);
  });
});
