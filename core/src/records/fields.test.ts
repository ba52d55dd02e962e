import { minutesField, roomNameField } from './fields';

const problem = (field, value) => field.safeParse(value).error?.issues[0].message;

test('a name is tidied before it is measured', () => {
  expect(roomNameField.parse('  Guest \n\u00a0room\t')).toBe('Guest room');
  expect(roomNameField.parse('Ku\u0308che')).toBe('Küche');
  expect(roomNameField.parse(` ${'a'.repeat(40)} `)).toHaveLength(40);
  expect(problem(roomNameField, ' \u200b\n')).toBe('required');
  expect(problem(roomNameField, 'a'.repeat(41))).toBe('tooLong');
});

test('an emoji is one character, and is kept whole', () => {
  const family = '👨‍👩‍👧‍👦';
  expect(roomNameField.parse(family.repeat(40))).toBe(family.repeat(40));
  expect(problem(roomNameField, family.repeat(41))).toBe('tooLong');
});

test('combining marks cannot hide a huge text in one character', () => {
  expect(problem(roomNameField, `a${'\u0489'.repeat(5000)}`)).toBe('tooLong');
});

test('minutes are whole and from 1 to 240', () => {
  const problems = [0, 1, 240, 241, 1.5, NaN].map((minutes) => problem(minutesField, minutes));
  expect(problems).toEqual([
    'outOfRange',
    undefined,
    undefined,
    'outOfRange',
    'notWholeNumber',
    'notWholeNumber',
  ]);
});
