import type { FieldProblem } from '@hcs/core/records/fields';
import type { ZodSafeParseResult } from 'zod';
import type { Translate } from './types';

/** The message for a field that failed its schema, or null if it passed. `most` is the field's limit. */
export function problemOf(result: ZodSafeParseResult<unknown>, most: number, t: Translate): string | null {
  const issue = result.error?.issues[0];
  return issue ? t(`fieldProblem.${issue.message as FieldProblem}`, { most }) : null;
}
