import { SHIPPED_LANGUAGES } from '@hcs/core/languages';
import { en } from './en';
import { loadWording } from './wording';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

// A singular may spell its count out, as in "Every day".
const placeholders = ([key, text]) => [
  key,
  [...new Set(text.match(/%\{\w+\}/g))]
    .filter((name) => !(key.endsWith('.one') && name === '%{count}'))
    .sort(),
];

describe.each(SHIPPED_LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const messages = async () => flatten((await import(`./${language}`)).pack.messages);

  test('has every key, with the same placeholders', async () => {
    expect(new Map((await messages()).map(placeholders))).toEqual(new Map(flatten(en).map(placeholders)));
  });

  test('leaves no sentence in English', async () => {
    const english = new Map(flatten(en));
    const same = (await messages()).filter(
      ([key, text]) => text === english.get(key) && /[a-z]{2,} [a-z]{2,} [a-z]/.test(text),
    );
    expect(same).toEqual([]);
  });
});

test('plurals and dates follow the language', async () => {
  const [french, german, turkish] = await Promise.all(['fr', 'de', 'tr'].map(loadWording));
  expect([0, 1, 2].map((count) => french.t('common.tasks', { count }))).toEqual([
    '0 tâche',
    '1 tâche',
    '2 tâches',
  ]);
  expect(german.t('common.tasks', { count: 0 })).toBe('0 Aufgaben');
  expect(german.formatDay('2027-01-06', 'long')).toBe('Mittwoch, 6. Januar');
  expect(turkish.formatDay('2027-01-06', 'long')).toBe('6 Ocak Çarşamba');
});

test('a name that looks like a placeholder stays as typed', async () => {
  const { t } = await loadWording('en');
  expect(t('home.caughtUp.next', { name: '%{due} $&', due: 'Due today' })).toBe(
    'Next: %{due} $& · Due today',
  );
});
