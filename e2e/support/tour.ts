import AxeBuilder from '@axe-core/playwright';
import type { Language } from '@hcs/core/languages';
import type { Page } from '@playwright/test';
import type { Translate } from '../../mobile/src/locales/types';
import { loadWording } from '../../mobile/src/locales/wording';
import { expect, test } from './app';
import type { OpenOptions } from './app';
import { layoutFaults } from './layoutFaults';

const VARIANTS = [
  { name: 'en', language: 'en', viewport: { width: 390, height: 844 }, textScale: 1 },
  { name: 'de-320', language: 'de', viewport: { width: 320, height: 640 }, textScale: 1 },
  { name: 'de-320-large', language: 'de', viewport: { width: 320, height: 640 }, textScale: 2 },
] as const;

interface Tour {
  open: (options?: OpenOptions) => Promise<Page>;
  t: Translate;
  language: Language;
  /** Checks what is on show, and with SCREENSHOTS set also saves its picture. */
  look: (page: Page, screen: string) => Promise<void>;
}

/**
 * Walks through screens three times: in English under axe in light and dark, then in German on the narrowest
 * phone at normal and at double text size.
 */
export function tour(title: string, walk: (tour: Tour) => Promise<void>) {
  for (const { name, language, viewport, textScale } of VARIANTS) {
    test(`${title} (${name})`, async ({ open }) => {
      test.slow();
      const look = async (page: Page, screen: string) => {
        await page.evaluate(() => document.fonts.ready);
        await expect
          .configure({ soft: true, timeout: 3000 })
          .poll(() => page.evaluate(layoutFaults), screen)
          .toEqual([]);

        for (const colorScheme of name === 'en' ? (['dark', 'light'] as const) : (['light'] as const)) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(
            () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
          );
          const suffix = name === 'en' ? colorScheme : name;
          if (process.env.SCREENSHOTS) await page.screenshot({ path: `screenshots/${screen}.${suffix}.png` });
          if (name !== 'en') continue;
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const found = violations.flatMap(({ id, nodes }) =>
            nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
          );
          expect.soft(found, `${screen}, ${colorScheme}`).toEqual([]);
        }
      };

      await walk({
        open: (options) =>
          open({ locale: language, viewport, textScale, reducedMotion: 'reduce', ...options }),
        t: (await loadWording(language)).t,
        language,
        look,
      });
    });
  }
}
