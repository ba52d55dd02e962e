const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

/** The browser named by CHROMIUM, or the first one on the PATH. */
exports.findChromium = () =>
  process.env.CHROMIUM ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);
