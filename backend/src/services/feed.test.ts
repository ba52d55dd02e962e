import { keyOf } from '@hcs/core/records/family';
import { BACKLOG_PARTS } from '@hcs/core/sync/protocol';
import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import { aGuestOf, aHome, onEachDatabase } from '../../test/harness';
import {
  aCompletion,
  anAssignment,
  aSession,
  aShift,
  aStep,
  aTask,
  at,
  aTombstone,
} from '../../test/records';

const keysOf = (changes) => [...new Set(changes.map(keyOf))].sort();

onEachDatabase((setting) => {
  let ana, ben, code, room, task;
  beforeEach(async () => ({ ana, ben, code, room, task } = await aHome(setting.server.url)));

  test('a long feed comes in pages that join up, compressed', async () => {
    const completions = Array.from({ length: SYNC_LIMITS.changesPerPage + 100 }, () => aCompletion(task));
    await ana.upload(completions);
    const [first, second] = await ben.pages();
    expect([first, second]).toMatchObject([
      { since: 0, more: true, changes: { length: SYNC_LIMITS.changesPerPage } },
      { since: first.seq, more: false },
    ]);
    expect([...first.changes, ...second.changes].map(keyOf)).toEqual([room, task, ...completions].map(keyOf));
    expect((await ben.call('GET', `${ben.home}/changes`)).headers.get('Content-Encoding')).toBe('gzip');
  });

  test('large records make shorter pages', async () => {
    const tasks = Array.from({ length: 70 }, () =>
      aTask(room, { firstSteps: Array(100).fill('x'.repeat(200)) }),
    );
    await ana.upload(tasks);
    const pages = await ben.pages();
    expect(pages).toHaveLength(2);
    expect(JSON.stringify(pages[0]).length).toBeLessThan(SYNC_LIMITS.bytesPerPage * 1.05);
    expect(keysOf(pages.flatMap(({ changes }) => changes))).toEqual(keysOf([room, task, ...tasks]));
  });

  test('a cursor at the head gets an empty page, and one past it is told so', async () => {
    const { seq } = await ana.page();
    expect(await ben.page(seq)).toMatchObject({ since: seq, seq, more: false, changes: [] });
    expect(await ben.refusal('GET', `${ben.home}/changes?since=${seq + 1}`)).toMatchObject({
      status: 409,
      code: 'cursorAhead',
    });
  });

  test.each([
    'since=-1',
    'since=1.5',
    'since=',
    'since=2026-06-01',
    'since=1&since=2',
    'since=2&until=1',
    'part=x',
  ])('?%s is refused by name', async (query) => {
    const { status, message } = await ben.refusal('GET', `${ben.home}/changes?${query}`);
    expect([status, message.split(':')[0]]).toEqual([400, query.split('=')[0]]);
  });

  test('a reader that polls during racing writes misses none', async () => {
    const written = Array.from({ length: 60 }, () => aCompletion(task));
    let writing = true;
    const writes = Promise.all(written.map((done) => ana.sync(done))).finally(() => (writing = false));
    const seen = [];
    for (let cursor = 0, again = true; again;) {
      again = writing;
      const page = await ben.page(cursor);
      seen.push(...page.changes);
      cursor = page.seq;
    }
    await writes;
    expect(seen.map(keyOf).sort()).toEqual(keysOf([room, task, ...written]));
  });

  test('a new member gets the current board first, and with the feed misses nothing', async () => {
    const latest = aCompletion(task, { day: '2026-05-30', recordedAt: at('07:00') });
    const earlier = aCompletion(task, { day: '2026-05-02', recordedAt: at('07:30') });
    const [closed, open] = [anAssignment(task, ana.id, { status: 'rejected' }), anAssignment(task, ben.id)];
    const [step, shift, session, gone] = [aStep(task), aShift(room), aSession([latest]), aStep(task)];
    await ana.sync(latest, earlier, closed, open, step, shift, session, aTombstone(gone));
    const cem = await aGuestOf(ana.url, code);
    const { seq } = await cem.join(code);
    const part = (name) => cem.board(0, `&part=${name}&until=${seq}`);

    expect(keysOf(await part('board'))).toEqual(keysOf([room, task, latest, shift, open]));
    expect(keysOf(await part('steps'))).toEqual(keysOf([step]));
    expect(keysOf(await part('history'))).toEqual(keysOf([latest, earlier, closed, session]));

    await ben.sync({ ...step, text: 'Reworded', updatedAt: at('10:00') }, aCompletion(task));
    const resumed = [...(await Promise.all(BACKLOG_PARTS.map(part))).flat(), ...(await cem.board(seq))];
    expect(keysOf(resumed)).toEqual(keysOf((await ana.board()).filter((change) => !change.deleted)));
  });
});
