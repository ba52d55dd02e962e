import { finderOf, sampleSession, sampleWork } from '../../test/sessions';
import { completeTask, skipTask, toggleStep } from './moves';
import { clashesAt, safetyBeforeDone, safetyBeforeLeaving, safetyBeforeSkip } from './prompts';
import type { OpenSafety } from './prompts';

const mop = sampleWork('mop', { hazards: ['bucket'], steps: 1 });
const groups = (open: OpenSafety[]) => open.flatMap(({ steps }) => steps.map(({ group }) => group));
const ticking = (...places: number[]) =>
  places.reduce((session, at) => toggleStep(session, mop, mop.steps[at]!.id), sampleSession([mop]));

test('Done lists the locked steps that are unticked, and never the user’s own', () => {
  expect(groups(safetyBeforeDone(ticking(), mop))).toEqual(['before', 'after']);
  expect(groups(safetyBeforeDone(ticking(0), mop))).toEqual(['after']);
  expect(safetyBeforeDone(ticking(0, 2), mop)).toEqual([]);
});

test('Skip lists the steps for finishing safely only once work has begun', () => {
  expect(safetyBeforeSkip(ticking(), mop)).toEqual([]);
  expect(safetyBeforeSkip(ticking(1, 1), mop)).toEqual([]);
  expect(groups(safetyBeforeSkip(ticking(1), mop))).toEqual(['after']);
});

test('leaving does not ask again about a task that was done or skipped', () => {
  const leaving = [ticking(1), skipTask(ticking(1), 'mop'), completeTask(ticking(1), mop, 'did')];
  expect(leaving.map((session) => groups(safetyBeforeLeaving(session, finderOf([mop]))))).toEqual([
    ['after'],
    [],
    [],
  ]);
});

test('products that must not meet are named on the second task, in whichever order the work is done', () => {
  const work = [
    sampleWork('toilet', { hazards: ['bleach'] }),
    mop,
    sampleWork('kettle', { hazards: ['acid'] }),
  ];
  const session = sampleSession(work);
  const foesAt = (state: typeof session) =>
    work.map((one) => clashesAt(state, one, finderOf(work)).map(({ foe }) => foe));
  expect(foesAt(session)).toEqual([[], [], ['acid']]);
  expect(foesAt(completeTask(session, work[2]!, 'did'))[0]).toEqual(['acid']);
});
