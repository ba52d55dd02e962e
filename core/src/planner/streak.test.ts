import fc from 'fast-check';
import { plusDays } from './days';
import { streakOf } from './streak';

const june = (date) => plusDays('2026-05-31', date);

test('today is not missed until it is over', () => {
  expect(streakOf([june(8), june(9)], [], june(10))).toEqual({ current: 2, best: 2, lastDay: june(9) });
  expect(streakOf([june(8), june(9)], [], june(11))).toEqual({ current: 0, best: 2, lastDay: june(9) });
});

test('a vacation bridges its first and last day, and adds nothing', () => {
  const away = [{ from: june(2), to: june(6) }];
  expect(streakOf([june(1), june(7)], away, june(7)).current).toBe(2);
  expect(streakOf([june(1), june(8)], away, june(8)).current).toBe(1);
});

test('agrees with walking the calendar day by day', () => {
  const date = fc.integer({ min: 1, max: 40 });
  const vacations = fc.array(fc.tuple(date, fc.nat(6)), { maxLength: 4 });
  fc.assert(
    fc.property(fc.uniqueArray(date, { maxLength: 35, size: 'max' }), vacations, (cleaned, away) => {
      let current = 0;
      let best = 0;
      for (let day = 1; day <= 40; day++) {
        const excused = day === 40 || away.some(([from, length]) => day >= from && day <= from + length);
        current = cleaned.includes(day) ? current + 1 : excused ? current : 0;
        best = Math.max(best, current);
      }
      const ranges = away.map(([from, length]) => ({ from: june(from), to: june(from + length) }));
      expect(streakOf(cleaned.map(june).sort(), ranges, june(40))).toMatchObject({ current, best });
    }),
    { seed: 3, numRuns: 500 },
  );
});
