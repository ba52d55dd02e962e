import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { daysBetween, plusDays } from './days';

// Node reads TZ when it starts, and jest gives a test only a copy of the environment.
function inZone(zone, moments) {
  const script = `
    const { dayOf, noonOf, plusDays, daysBetween } = require('./days');
    const moments = JSON.parse(require('node:fs').readFileSync(0, 'utf8'));
    console.log(JSON.stringify(moments.map(([moment, interval]) => {
      const day = dayOf(new Date(moment));
      const due = plusDays(day, interval);
      return { day, due, between: daysBetween(day, due), shown: dayOf(noonOf(day)) };
    })));`;
  const options = { cwd: __dirname, env: { ...process.env, TZ: zone }, input: JSON.stringify(moments) };
  return JSON.parse(execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script], options).toString());
}

test('in New York a daily task done on 6 August at 23:30 is due on the 7th', () => {
  expect(inZone('America/New_York', [['2026-08-06T23:30-04:00', 1]])[0].due).toBe('2026-08-07');
});

test('in Berlin a daily task done on the night the clocks go back is due the next day', () => {
  expect(inZone('Europe/Berlin', [['2026-10-25T00:30+02:00', 1]])[0].due).toBe('2026-10-26');
});

// Among them: a skipped midnight, a half-hour change, a whole skipped day, and both sides of the date line.
const ZONES = [
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Apia',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const OTHER_ZONES = fc.sample(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), {
  seed: 7,
  numRuns: 6,
});

test.each([...ZONES, ...OTHER_ZONES])('days follow the calendar in %s', (timeZone) => {
  const moment = fc.integer({ min: Date.UTC(2010, 0), max: Date.UTC(2036, 0) });
  const cases = fc.sample(fc.tuple(moment, fc.integer({ min: -365, max: 365 })), { seed: 11, numRuns: 500 });
  const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone });

  const expected = cases.map(([at, interval]) => {
    const day = calendar.format(at);
    const due = new Date(day);
    due.setUTCDate(due.getUTCDate() + interval);
    return { day, due: due.toISOString().slice(0, 10), between: interval, shown: day };
  });
  expect(inZone(timeZone, cases)).toEqual(expected);
});

test('a leap day counts', () => {
  expect(plusDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2028-03-01', '2028-02-28')).toBe(-2);
});
