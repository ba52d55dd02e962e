import { z } from 'zod';
import { customDaysField, minutesField, roomNameField, stepTextField, taskNameField } from './fields';
import { LIMITS } from './limits';
import { ASSIGNMENT_STATUSES, ENERGY_LEVELS, FREQUENCIES, RECORD_TYPES, ROOM_KINDS } from './model';
import type { BoardRecord, Change, Tombstone } from './model';

// Bounded so that adding an interval or a millisecond never leaves four-digit years, which sort as text.
const isPlausible = (date: string): boolean => date >= '1970' && date < '3000';
const IMPLAUSIBLE = 'Expected a year from 1970 to 2999';

export const idSchema = z.uuid();
const daySchema = z.iso.date().refine(isPlausible, IMPLAUSIBLE);
export const instantSchema = z.iso.datetime({ precision: 3 }).refine(isPlausible, IMPLAUSIBLE);

const count = z.int().min(0);
const slug = z.string().regex(/^[\w.-]{1,60}$/);
const common = { id: idSchema, updatedAt: instantSchema, updatedBy: idSchema };

const room = z.object({
  type: z.literal('room'),
  ...common,
  name: roomNameField,
  kind: z.enum(ROOM_KINDS),
  householdId: idSchema.nullable(),
  createdAt: instantSchema,
});

const task = z
  .object({
    type: z.literal('task'),
    ...common,
    roomId: idSchema,
    name: taskNameField,
    minutes: minutesField,
    energy: z.enum(ENERGY_LEVELS),
    frequency: z.enum(FREQUENCIES),
    customDays: customDaysField.nullable(),
    createdOn: daySchema,
    templateId: slug.nullable(),
    hazards: z
      .array(slug)
      .max(LIMITS.hazardsPerTask)
      .overwrite((hazards) => [...new Set(hazards)].sort()),
    generation: count,
    firstSteps: z.array(stepTextField).max(LIMITS.stepsPerTask),
  })
  .refine(({ frequency, customDays }) => frequency !== 'custom' || customDays !== null, {
    path: ['customDays'],
    message: 'required',
  });

const step = z.object({
  type: z.literal('step'),
  ...common,
  taskId: idSchema,
  text: stepTextField,
  order: count,
  locked: z.boolean(),
  origin: z.enum(['template', 'user']),
  generation: count,
});

const completion = z.object({
  type: z.literal('completion'),
  ...common,
  taskId: idSchema,
  day: daySchema,
  recordedAt: instantSchema,
  memberId: idSchema,
  sessionId: idSchema.nullable(),
});

const shift = z
  .object({
    type: z.literal('shift'),
    ...common,
    roomId: idSchema,
    from: daySchema,
    to: daySchema,
    catchUp: z
      .array(z.object({ taskId: idSchema, day: daySchema, lastCompletionId: idSchema.nullable() }))
      .max(LIMITS.tasksPerRoom),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'Expected a day on or after "from"' });

const assignment = z.object({
  type: z.literal('assignment'),
  ...common,
  taskId: idSchema,
  fromMember: idSchema,
  toMember: idSchema,
  status: z.enum(ASSIGNMENT_STATUSES),
  createdAt: instantSchema,
});

const session = z.object({
  type: z.literal('session'),
  ...common,
  memberId: idSchema,
  day: daySchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  activeSeconds: count,
  stepsTicked: count,
  tasks: z
    .array(
      z.object({
        taskId: idSchema,
        completionId: idSchema,
        name: taskNameField,
        roomName: roomNameField,
        stepsTicked: count,
      }),
    )
    .max(LIMITS.tasksPerSession),
});

export const recordSchema: z.ZodType<BoardRecord> = z.discriminatedUnion('type', [
  room,
  task,
  step,
  completion,
  shift,
  assignment,
  session,
]);

const tombstoneSchema: z.ZodType<Tombstone> = z.object({
  type: z.enum(RECORD_TYPES),
  ...common,
  deleted: z.literal(true),
});

/** Picks the schema first, so that an error names the field at fault and not "neither a record nor a tombstone". */
export function parseChange(value: unknown): z.ZodSafeParseResult<Change> {
  const deleted = typeof value === 'object' && value !== null && 'deleted' in value;
  return (deleted ? tombstoneSchema : recordSchema).safeParse(value);
}
