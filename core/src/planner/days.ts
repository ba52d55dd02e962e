import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import type { Day } from '../records/model';

// Arithmetic runs on a UTC calendar, which has no skipped or repeated days, so no time zone can change a result.
const EPOCH = new UTCDateMini(1970, 0, 1);

// A board asks about the same few hundred days thousands of times.
const numberOfDay = new Map<Day, number>();
const dayOfNumber = new Map<number, Day>();

function partsOf(day: Day): [year: number, monthIndex: number, date: number] {
  return [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10))];
}

function toNumber(day: Day): number {
  let number = numberOfDay.get(day);
  if (number === undefined) {
    number = Date.UTC(...partsOf(day)) / millisecondsInDay;
    numberOfDay.set(day, number);
  }
  return number;
}

/** The calendar date of a moment in the device's time zone. */
export function dayOf(moment: Date): Day {
  const twoDigits = (part: number): string => String(part).padStart(2, '0');
  return `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;
}

/** Local noon on a day, for formatting: noon exists on every day, while some zones skip midnight. */
export function noonOf(day: Day): Date {
  return new Date(...partsOf(day), 12);
}

export function plusDays(day: Day, days: number): Day {
  const number = toNumber(day) + days;
  let result = dayOfNumber.get(number);
  if (result === undefined) {
    result = dayOf(addDays(EPOCH, number));
    dayOfNumber.set(number, result);
  }
  return result;
}

/** Negative when `to` is the earlier one. */
export function daysBetween(from: Day, to: Day): number {
  return toNumber(to) - toNumber(from);
}

export function laterDay(a: Day, b: Day): Day {
  return a > b ? a : b;
}
