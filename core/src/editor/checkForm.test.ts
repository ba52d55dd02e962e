import { checkForm } from './checkForm';
import { BLANK_FORM, hasEdits, moveStep } from './form';
import type { TaskForm } from './form';

const OPENED: TaskForm = { ...BLANK_FORM, name: 'Dust', steps: [{ id: 'saved', text: 'Wipe' }] };
const check = (typed: Partial<TaskForm>) => checkForm({ ...OPENED, ...typed }, OPENED);
const problemsOf = (typed: Partial<TaskForm>) => Object.fromEntries(check(typed).problems);

describe('form limits', () => {
  it('trims a name before measuring it, and counts an emoji as one character', () => {
    const name = `${'a'.repeat(59)}👨‍👩‍👧`;
    expect(check({ name: `  ${name} ` }).values?.name).toBe(name);
    expect(problemsOf({ name: `a${name}` })).toEqual({ name: 'tooLong' });
    expect(problemsOf({ name: ' \n ' })).toEqual({ name: 'required' });
  });

  it.each([
    ['1', 1],
    ['240', 240],
    [' 15 ', 15],
    ['015', 15],
    ['15,0', 15],
    ['15.', 15],
    ['１５', 15],
  ])('reads minutes %j as %d', (minutes, expected) => {
    expect(check({ minutes }).values?.minutes).toBe(expected);
  });

  it.each(['', '1.5', '1,000', '1e2', '0x10', 'ten', '1 5'])(
    'says that minutes %j is no whole number',
    (minutes) => {
      expect(problemsOf({ minutes })).toEqual({ minutes: 'notWholeNumber' });
    },
  );

  it.each(['0', '241', '-5'])('says that minutes %j is out of range', (minutes) => {
    expect(problemsOf({ minutes })).toEqual({ minutes: 'outOfRange' });
  });

  it.each([
    ['365', 'days', 365],
    ['366', 'days', undefined],
    ['6', 'weeks', 42],
    ['52', 'weeks', 364],
    ['53', 'weeks', undefined],
    ['0', 'weeks', undefined],
  ] as const)('turns every %s %s into %s days', (every, unit, days) => {
    expect(check({ frequency: 'custom', every, unit }).values?.customDays).toBe(days);
  });

  it('ignores the interval field under a built-in frequency', () => {
    expect(check({ every: 'soon' }).values?.customDays).toBeNull();
  });

  it('drops a new row left blank, but does not take an emptied step for a delete', () => {
    const blank = { id: 'new', text: ' ' };
    expect(check({ steps: [...OPENED.steps, blank] }).values?.steps).toEqual(OPENED.steps);
    expect(problemsOf({ steps: [{ id: 'saved', text: '' }, blank] })).toEqual({ saved: 'required' });
  });

  it('reports every problem at once, in the order of the form', () => {
    const { values, problems } = check({
      name: '',
      minutes: '0',
      steps: [{ id: 'long', text: 'a'.repeat(201) }],
    });
    expect(values).toBeNull();
    expect([...problems.keys()]).toEqual(['name', 'minutes', 'long']);
  });
});

it('sees no edit in a blank row or a hidden interval', () => {
  expect(hasEdits({ ...OPENED, every: '9', steps: [...OPENED.steps, { id: 'new', text: '' }] }, OPENED)).toBe(
    false,
  );
  expect(hasEdits({ ...OPENED, hazards: ['ladder'] }, OPENED)).toBe(true);
});

it('stops a moved step at either end', () => {
  const steps = ['a', 'b', 'c'].map((id) => ({ id, text: id }));
  expect(moveStep(steps, 'b', -1).map(({ id }) => id)).toEqual(['b', 'a', 'c']);
  expect(moveStep(steps, 'b', 9).map(({ id }) => id)).toEqual(['a', 'c', 'b']);
});
