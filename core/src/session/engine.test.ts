import fc from 'fast-check';
import { MORNING, sampleSession, sampleWork } from '../../test/sessions';
import { resumedAt } from './clock';
import { play } from './engine';
import type { Move, Outcome } from './engine';
import type { Moment, RunningSession } from './model';
import { momentOfEnding } from './moments';
import { focusStageOf, stepsTickedIn, ticksOf } from './progress';
import type { Work } from './work';

const toggle = (work: Work, at: number): Move => ({ kind: 'toggle', work, stepId: work.steps[at]!.id });
const done = (work: Work): Move => ({ kind: 'done', work, completionId: `did ${work.planned.task.id}` });
const skip = (taskId: string): Move => ({ kind: 'skip', taskId });
const everyStep = (work: Work) => work.steps.map((_, at) => toggle(work, at));

function run(session: RunningSession, moves: Move[]) {
  let state: Outcome = { session, lineTurns: {}, remark: null };
  const heard = moves.map((move) => {
    const outcome = play(state.session, state.lineTurns, move, MORNING);
    state = outcome ?? state;
    const remark = outcome?.remark;
    return remark && 'cue' in remark && remark.cue ? remark.cue.moment : remark?.kind;
  });
  return { ...state, heard };
}

describe('lines', () => {
  test.each([
    [{ steps: 1 }, 'allTicked'],
    [{ steps: 2 }, 'firstStep allTicked'],
    [{ steps: 6 }, 'firstStep middle halfway middle oneLeft allTicked'],
    [{ steps: 7 }, 'firstStep middle middle pastHalf middle oneLeft allTicked'],
    [{ steps: 2, hazards: ['ladder'] }, 'safeStart safety middle oneLeft allTicked'],
    [{ steps: 3, overdueDays: 7 }, 'longOverdue oneLeft allTicked'],
    [{ steps: 3, overdueDays: 7, interval: 182 }, 'firstStep oneLeft allTicked'],
  ])('%j goes %s', (sketch, moments) => {
    const work = sampleWork('a', sketch);
    expect(run(sampleSession([work]), everyStep(work)).heard.join(' ')).toBe(moments);
  });

  test('unticking gets no praise, and ticking the step again uses up no line and counts once', () => {
    const work = sampleWork('a');
    const { heard, lineTurns, session } = run(sampleSession([work]), Array(5).fill(toggle(work, 0)));
    expect(heard).toEqual(['firstStep', 'unticked', 'tickedAgain', 'unticked', 'tickedAgain']);
    expect(lineTurns).toEqual({ firstStep: 1 });
    expect(stepsTickedIn(session)).toBe(1);
  });

  test('a backlog is mentioned once a session', () => {
    const [a, b] = [sampleWork('a', { overdueDays: 40 }), sampleWork('b', { overdueDays: 40 })];
    expect(run(sampleSession([a, b]), [toggle(a, 0), done(a), toggle(b, 0)]).heard).toEqual([
      'longOverdue',
      'taskDone',
      'firstStep',
    ]);
  });

  test('a break of five minutes is greeted once, and a shorter one not at all', () => {
    const work = sampleWork('a', { steps: 9 });
    const { session } = run(sampleSession([work]), [toggle(work, 0)]);
    const after = (time: string) =>
      run(resumedAt(session, new Date(`2026-06-01T${time}`)), [toggle(work, 1), toggle(work, 2)]).heard;
    expect(after('09:05')).toEqual(['resumed', 'middle']);
    expect(after('09:04')).toEqual(['middle', 'middle']);
  });

  test('two weeks away are greeted, but not a weekly habit or a first session', () => {
    const work = sampleWork('a');
    const opening = (lastCleanedOn: string | null) =>
      run(sampleSession([work], { lastCleanedOn }), [toggle(work, 0)]).heard[0];
    expect(['2026-05-18', '2026-05-25', null].map(opening)).toEqual(['returned', 'firstStep', 'firstStep']);
  });

  test('the checklist uses up no lines', () => {
    const work = sampleWork('a');
    expect(
      run(sampleSession([work], { view: 'checklist' }), [...everyStep(work), done(work)]).lineTurns,
    ).toEqual({});
  });

  test('the ending fits what was done', () => {
    const [a, b] = [sampleWork('a'), sampleWork('b')];
    const endings = [[], [done(a)], [done(a), done(b)]].map((moves) =>
      momentOfEnding(run(sampleSession([a, b]), moves).session),
    );
    expect(endings).toEqual(['sessionRested', 'sessionStopped', 'sessionDone']);
  });
});

describe('moving through the tasks', () => {
  const [a, b, c] = [sampleWork('a'), sampleWork('b'), sampleWork('c')];
  const after = (...moves: Move[]) => run(sampleSession([a, b, c]), moves).session;

  test('a repeated Done or Skip does nothing to the next task', () => {
    expect(after(done(a), done(a))).toEqual(after(done(a)));
    expect(after(skip('a'), skip('a'))).toMatchObject({ currentId: 'b', skippedIds: ['a'] });
  });

  test('Undo brings the task back with its ticks, and the next one keeps its own', () => {
    const session = after(toggle(a, 1), done(a), toggle(b, 0), { kind: 'undo', taskId: 'a' });
    expect(session).toMatchObject({
      currentId: 'a',
      done: [],
      ticks: { a: { ticked: ['a.1'] }, b: { ticked: ['b.0'] } },
    });
  });

  test('skipped tasks keep their ticks and are offered once', () => {
    const firstPass = [toggle(a, 0), skip('a'), done(b), skip('c')];
    expect(focusStageOf(after(...firstPass))).toBe('offer');
    expect(after(...firstPass, { kind: 'returnToSkipped' })).toMatchObject({
      currentId: 'a',
      ticks: { a: { ticked: ['a.0'] } },
    });
    expect(focusStageOf(after(...firstPass, { kind: 'returnToSkipped' }, skip('a'), skip('c')))).toBe('over');
  });

  test('Focus Mode opens on the task last touched in the checklist, then comes round to those above it', () => {
    const moves: Move[] = [
      { kind: 'view', view: 'checklist' },
      toggle(c, 0),
      { kind: 'view', view: 'focus' },
    ];
    expect(after(...moves).currentId).toBe('c');
    expect(after(...moves, done(c)).currentId).toBe('a');
  });
});

test('whatever the moves, every line is true of the state and none is drawn twice', () => {
  const sketch = fc.record({
    steps: fc.nat(8),
    overdueDays: fc.constantFrom(0, 3, 40),
    hazards: fc.subarray(['ladder', 'bleach']),
  });
  const kinds = fc.constantFrom(
    ...Array(12).fill('toggle'),
    'done',
    'skip',
    'undo',
    'view',
    'break',
    'returnToSkipped',
  );
  const met = new Set<Moment>();

  fc.assert(
    fc.property(
      fc.array(sketch, { minLength: 1, maxLength: 4 }),
      fc.array(fc.tuple(kinds, fc.nat()), { minLength: 40, maxLength: 80 }),
      (sketches, script) => {
        const works = sketches.map((one, at) => sampleWork(String(at), one));
        let { session, lineTurns } = run(sampleSession(works), []);
        let now = MORNING;
        let tookBreak = false;
        const drawn = new Set<string>();

        for (const [kind, pick] of script) {
          if (kind === 'break') {
            now = new Date(now.getTime() + 600_000);
            session = resumedAt(JSON.parse(JSON.stringify(session)), now);
            tookBreak = true;
            continue;
          }
          const work = works[session.view === 'focus' ? Number(session.currentId) : pick % works.length]!;
          const taskId = kind === 'undo' ? String(pick % works.length) : work.planned.task.id;
          const step = work.steps[pick % work.steps.length];
          const view = pick % 3 ? 'focus' : 'checklist';
          const outcome = play(
            session,
            lineTurns,
            { kind, work, taskId, view, stepId: step?.id, completionId: taskId },
            now,
          );
          if (!outcome) continue;
          ({ session, lineTurns } = outcome);
          const cue = outcome.remark && 'cue' in outcome.remark && outcome.remark.cue;
          if (!cue) continue;

          const { ticked } = ticksOf(session, taskId);
          const [count, total] = [ticked.length, work.steps.length];
          const unfinished = count >= 1 && count < total;
          const truths: Partial<Record<Moment, boolean>> = {
            firstStep: count === 1 && unfinished,
            safeStart: count === 1 && step?.group !== 'own',
            safety: step?.group !== 'own',
            middle: count > 1 && unfinished,
            halfway: count === total / 2,
            pastHalf: count > total / 2 && unfinished,
            oneLeft: total - count === 1,
            allTicked: work.steps.every(({ id }) => ticked.includes(id)),
            longOverdue: work.planned.overdueDays === 40 && unfinished,
            resumed: tookBreak && unfinished,
            taskDone: session.done.at(-1)?.taskId === taskId,
          };
          expect([cue.moment, truths[cue.moment]]).toEqual([cue.moment, true]);
          expect(kind === 'done' || ticked.includes(step!.id)).toBe(true);
          expect(drawn.has(`${cue.moment} ${cue.turn}`)).toBe(false);
          drawn.add(`${cue.moment} ${cue.turn}`);
          met.add(cue.moment);
        }
      },
    ),
    { seed: 7, numRuns: 300 },
  );
  expect(met.size).toBe(11);
});
