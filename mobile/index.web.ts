import { startDatabase } from './src/storage/expoDriver';
import { fontFiles } from './src/theme/fonts';

// SQLite and the fonts load off this thread, so they are set going before it spends its time on the rest of the code.
const database = startDatabase();
for (const [family, file] of Object.entries(fontFiles)) {
  const font = new FontFace(family, `url(${file})`);
  document.fonts.add(font);
  font.load().catch(console.warn);
}

void import('./src/mount.web').then(({ mount }) => mount(database));
