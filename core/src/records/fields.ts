import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { LIMITS } from './limits';

/** The `message` of every issue that these fields raise. The app translates it; the server passes it on. */
export type FieldProblem = 'required' | 'tooLong' | 'notWholeNumber' | 'outOfRange';

/** The longest emoji take 15 code units. Past this many a character is a pile of combining marks. */
const MOST_CODE_UNITS_PER_CHARACTER = 16;

function tidyText(text: string): string {
  // Normalising takes time that grows with the square of a pile of marks, and no language stacks this many.
  return (/\p{M}{32}/u.test(text) ? text : text.normalize('NFC')).replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim();
}

/** Text that is too long is refused whole, never cut, so no emoji is split. */
function textField(most: number): z.ZodString {
  const fits = (text: string): boolean =>
    text.length <= most ||
    (text.length <= most * MOST_CODE_UNITS_PER_CHARACTER && countGraphemes(text) <= most);
  return z
    .string()
    .overwrite(tidyText)
    .min(1, 'required' satisfies FieldProblem)
    .refine(fits, 'tooLong' satisfies FieldProblem);
}

function countField(most: number): z.ZodNumber {
  return z
    .number('notWholeNumber' satisfies FieldProblem)
    .int('notWholeNumber' satisfies FieldProblem)
    .min(1, 'outOfRange' satisfies FieldProblem)
    .max(most, 'outOfRange' satisfies FieldProblem);
}

export const roomNameField = textField(LIMITS.roomName);
export const taskNameField = textField(LIMITS.taskName);
export const stepTextField = textField(LIMITS.stepText);
export const displayNameField = textField(LIMITS.displayName);
export const minutesField = countField(LIMITS.minutes);
export const customDaysField = countField(LIMITS.customDays);
