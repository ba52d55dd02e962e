import { SHIPPED_LANGUAGES } from '@hcs/core/languages';
import { legal as english } from './en/legal';
import { loadLegalText } from './legal';

test.each(SHIPPED_LANGUAGES)('%s leaves out no paragraph', async (language) => {
  const shape = (text) => Object.values(text).map((page) => Object.values(page).map((facts) => facts.length));
  expect(shape(await loadLegalText(language))).toEqual(shape(english));
});

test.each(SHIPPED_LANGUAGES)('%s never mentions health, even to deny it', async (language) => {
  expect(JSON.stringify(await loadLegalText(language))).not.toMatch(/health|salud|santé|gesundheit|sağlı/i);
});
