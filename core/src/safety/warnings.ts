import type { Task } from '../records/model';
import { HAZARDS, hazardKeysOf } from './hazards';
import type { HazardId, HazardKey } from './hazards';
import type { SafetyText } from './text';

const BLEACH_FOES = ['acid', 'ammonia', 'alcohol'] as const satisfies readonly HazardId[];
const MOST_REMINDER_ITEMS = 3;
const MOST_NAMES = 3;

export type BleachFoe = (typeof BLEACH_FOES)[number];
export type RiskyTask = Pick<Task, 'id' | 'name' | 'hazards'>;

/** Bleach and something that it must not meet. A task that involves both is on both sides. */
export interface Clash {
  foe: BleachFoe;
  bleachTasks: RiskyTask[];
  foeTasks: RiskyTask[];
}

export type Warning = { title: string; body: string } & (
  { kind: 'clash'; key: string } | { kind: 'hazard'; key: HazardKey }
);

function involving(tasks: readonly RiskyTask[], hazard: HazardId): RiskyTask[] {
  return tasks.filter((task) => task.hazards.includes(hazard));
}

export function clashesAmong(tasks: readonly RiskyTask[]): Clash[] {
  const bleachTasks = involving(tasks, 'bleach');
  if (bleachTasks.length === 0) return [];
  return BLEACH_FOES.map((foe) => ({ foe, bleachTasks, foeTasks: involving(tasks, foe) })).filter(
    ({ foeTasks }) => foeTasks.length > 0,
  );
}

/** What to say again on reaching `task`: its clashes with the tasks before it, and within itself. */
export function clashesOnReaching(task: RiskyTask, earlier: readonly RiskyTask[]): Clash[] {
  const usesBleach = task.hazards.includes('bleach');
  return clashesAmong([task, ...earlier.filter(({ id }) => id !== task.id)]).flatMap((clash) => {
    const usesFoe = task.hazards.includes(clash.foe);
    if (usesBleach && usesFoe) return [clash];
    if (usesBleach) return [{ ...clash, bleachTasks: [task] }];
    return usesFoe ? [{ ...clash, foeTasks: [task] }] : [];
  });
}

/** One pass, so that braces in a task's name stay text. */
function fill(pattern: string, values: Record<string, string>): string {
  return pattern.replace(/\{(\w+)\}/g, (whole, name: string) => values[name] ?? whole);
}

function nameList(tasks: readonly RiskyTask[], text: SafetyText): string {
  const distinct = [...new Set(tasks.map(({ name }) => name))];
  const names = distinct
    .slice(0, MOST_NAMES)
    .map((name) => fill(text.quoted, { name }))
    .join(', ');
  const more = distinct.length - MOST_NAMES;
  return more > 0 ? fill(text.andMore, { names, count: String(more) }) : names;
}

export function describeClash({ foe, bleachTasks, foeTasks }: Clash, text: SafetyText): Warning {
  const both = involving(bleachTasks, foe);
  const oneTask = both.length === 1 && bleachTasks.length === 1 && foeTasks.length === 1;
  const names = { bleach: nameList(bleachTasks, text), foe: nameList(foeTasks, text) };
  const between = oneTask ? [] : [fill(text.clashes[foe].between, names), text.betweenAdvice];
  const within = both.length > 0 ? [fill(text.within, { tasks: nameList(both, text) })] : [];
  return {
    key: `bleach+${foe}`,
    kind: 'clash',
    title: text.clashes[foe].title,
    body: [...between, ...within].join(' '),
  };
}

/** What the Safety Reminder adds for these tasks, most serious first. */
export function reminderItems(tasks: readonly RiskyTask[], text: SafetyText): Warning[] {
  const clashes = clashesAmong(tasks);
  const alreadySaid = new Set<HazardKey>(clashes.flatMap(({ foe }) => [foe, 'bleach'] as const));
  const hazardItems = hazardKeysOf(tasks.flatMap(({ hazards }) => hazards)).flatMap((key): Warning[] => {
    const { reminder } = HAZARDS[key];
    if (!reminder || alreadySaid.has(key)) return [];
    const affected = tasks.filter(({ hazards }) => hazardKeysOf(hazards).includes(key));
    const body = `${text.steps[reminder]}.\n${fill(text.forTasks, { tasks: nameList(affected, text) })}`;
    return [{ key, kind: 'hazard', title: text.hazards[key].name, body }];
  });
  return [...clashes.map((clash) => describeClash(clash, text)), ...hazardItems].slice(
    0,
    MOST_REMINDER_ITEMS,
  );
}
