import fc from 'fast-check';
import { mergeCopies, stampAfter } from './merge';

const at = (second) => new Date(Date.UTC(2026, 5, 1, 9, 0, second)).toISOString();
const copy = (second, updatedBy, fields = {}) => ({
  type: 'task',
  id: 'task',
  name: `${updatedBy} at ${second}`,
  hazards: [],
  generation: 0,
  updatedAt: at(second),
  updatedBy,
  ...fields,
});

test('the last write wins, and a tie goes by member id', () => {
  expect(mergeCopies(copy(2, 'a'), copy(1, 'b')).name).toBe('a at 2');
  expect(mergeCopies(copy(1, 'a'), copy(1, 'b')).name).toBe('b at 1');
});

test('a delete beats a later edit', () => {
  const tombstone = copy(1, 'a', { deleted: true });
  expect(mergeCopies(tombstone, copy(9, 'b'))).toBe(tombstone);
  expect(mergeCopies(copy(9, 'b'), tombstone)).toBe(tombstone);
});

test('copies of a task merge to the same thing in any order, and lose no hazard or reset', () => {
  const fields = fc.record({ hazards: fc.subarray(['acid', 'bleach', 'ladder']), generation: fc.nat(3) });
  const copies = fc.array(fc.tuple(fc.nat(3), fc.constantFrom('a', 'b'), fields), {
    minLength: 2,
    maxLength: 6,
  });
  fc.assert(
    fc.property(copies, (made) => {
      const all = made.map((parts) => copy(...parts));
      const merged = all.reduce(mergeCopies);
      expect([...all, ...all].reverse().reduce(mergeCopies)).toEqual(merged);
      expect(new Set(merged.hazards)).toEqual(new Set(all.flatMap(({ hazards }) => hazards)));
      expect(merged.generation).toBe(Math.max(...all.map(({ generation }) => generation)));
    }),
    { seed: 5 },
  );
});

test('a slow clock still stamps a write later than the record it replaces', () => {
  expect(stampAfter(copy(5, 'a'), at(1))).toBe('2026-06-01T09:00:05.001Z');
  expect(stampAfter(copy(5, 'a'), at(6))).toBe(at(6));
});
