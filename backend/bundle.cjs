const { join } = require('node:path');
const { build } = require('esbuild');

/** Makes the server one file in the folder, and returns its path. The tests run the very file that a release ships. */
exports.bundleServer = async (folder) => {
  const outfile = join(folder, 'server.js');
  await build({
    entryPoints: [join(__dirname, 'src/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['better-sqlite3'],
  });
  return outfile;
};
