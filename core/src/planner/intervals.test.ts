import { intervalDays } from './intervals';

test.each([
  ['daily', 1],
  ['weekly', 7],
  ['biweekly', 14],
  ['monthly', 30],
  ['seasonal', 91],
  ['biannual', 182],
])('%s is every %i days', (frequency, days) => {
  expect(intervalDays({ frequency, customDays: 3 }, true)).toBe(days);
});

test.each([
  [3, 1],
  [4, 7],
  [21, 14],
  [22, 30],
  [365, 182],
])('every %i days falls back to every %i without Plus', (customDays, fallback) => {
  expect(intervalDays({ frequency: 'custom', customDays }, true)).toBe(customDays);
  expect(intervalDays({ frequency: 'custom', customDays }, false)).toBe(fallback);
});
