import { SHIPPED_LANGUAGES } from '../languages';
import { loadSafetyText } from './text';
import en from './text/en.json';
import { clashesAmong, clashesOnReaching, describeClash, reminderItems } from './warnings';

const task = (name: string, ...hazards: string[]) => ({ id: name, name, hazards });
const toilet = task('Toilet', 'bleach');
const kettle = task('Kettle', 'acid', 'appliance', 'kettle');
const bed = task('Bed');

describe('the reminder', () => {
  it('names both tasks of a clash and says what to do between them', () => {
    expect(reminderItems([kettle, bed, toilet], en)[0]).toMatchObject({
      title: 'Bleach and descaler must not meet',
      body: 'There may be bleach in “Toilet”, and an acid in “Kettle”. Between them, rinse well, change cloths and let air in.',
    });
  });

  it('warns of a clash within one task', () => {
    expect(reminderItems([task('Litter tray', 'ammonia', 'bleach')], en).map(({ body }) => body)).toEqual([
      'Both may come up in “Litter tray”. Use only one, or rinse well and change cloths before the other.',
    ]);
  });

  it('gives the three most serious, clashes first', () => {
    const tasks = [task('Mop', 'bucket', 'wetFloor'), kettle, task('Gutters', 'ladder'), toilet];
    expect(reminderItems(tasks, en).map(({ key }) => key)).toEqual(['bleach+acid', 'ladder', 'bucket']);
  });

  it('never lets another hazard crowd out a clash', () => {
    const tasks = [task('All', 'drainCleaner', 'acid', 'ammonia', 'alcohol'), toilet];
    expect(reminderItems(tasks, en).map(({ kind }) => kind)).toEqual(['clash', 'clash', 'clash']);
  });

  it('adds nothing that the four points already say', () => {
    expect(reminderItems([bed, task('Hob', 'product', 'appliance')], en)).toEqual([]);
  });

  it('asks for an update when it meets an unknown hazard', () => {
    expect(reminderItems([task('New', 'lasers')], en)[0]?.body).toContain('Update the app');
  });

  it('stays short for many tasks, and keeps their names as typed', () => {
    const many = ['{foe}', '$&', 'C', 'D', 'E'].map((name) => task(name, 'bleach'));
    expect(reminderItems([...many, kettle], en)[0]?.body).toContain(
      'in “{foe}”, “$&”, “C” and 2 more, and an acid',
    );
  });

  it.each(SHIPPED_LANGUAGES)('fills every blank in %s', async (language) => {
    const text = await loadSafetyText(language);
    const foes = ['A', 'B', 'C', 'Last'].map((name) => task(name, 'acid', 'ammonia', 'alcohol'));
    const clashes = clashesAmong([toilet, task('Both', 'bleach', 'acid', 'ammonia', 'alcohol'), ...foes]);
    expect(clashes).toHaveLength(3);
    for (const clash of clashes) {
      const { body } = describeClash(clash, text);
      expect(body).toMatch(/Toilet.*Both.*A.*2.*Both/s);
      expect(body).not.toMatch(/[{}]/);
    }
  });
});

describe('in a session', () => {
  it('repeats a clash on the second task, whichever comes first', () => {
    const clash = { foe: 'acid', bleachTasks: [toilet], foeTasks: [kettle] };
    expect(clashesOnReaching(kettle, [toilet, bed])).toEqual([clash]);
    expect(clashesOnReaching(toilet, [kettle, bed])).toEqual([clash]);
  });

  it('says nothing on the first task, or on one that has no part in it', () => {
    expect(clashesOnReaching(toilet, [])).toEqual([]);
    expect(clashesOnReaching(bed, [toilet, kettle])).toEqual([]);
    expect(clashesOnReaching(task('Mirror', 'ammonia'), [kettle])).toEqual([]);
  });
});
