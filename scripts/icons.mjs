// Draws the phones' icons from mobile/public/icon.svg. Run it after changing that file.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.cjs';
import { ROOT } from './shell.mjs';

const ICONS = {
  // The phones round the corners themselves.
  icon: '#ground { rx: 0 }',
  splash: '',
  // Android masks all but the middle of this one, and takes only its shape for themed icons and notifications.
  mark: '#ground { display: none } #mark { transform: scale(0.72); transform-origin: center }',
};

const svg = readFileSync(`${ROOT}/mobile/public/icon.svg`, 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, css] of Object.entries(ICONS)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
  await page.screenshot({ path: `${ROOT}/mobile/assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
