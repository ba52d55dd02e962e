import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import type { Plugin } from 'vite';

// Metro builds the phone bundles. The web build uses Vite, because Metro loads whatever two on-demand screens
// share with the first screen, and drops no unused code.

const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** expo-sqlite names its worker in a form that only Metro follows. */
const sqliteWorker: Plugin = {
  name: 'sqlite-worker',
  enforce: 'pre',
  transform: {
    filter: { id: /expo-sqlite\/web\/(SQLiteModule|worker)\.ts$/ },
    handler: (code) =>
      code
        .replace("new URL('./worker', window.location.href)", "new URL('./worker.ts', import.meta.url)")
        .replace("wa-sqlite.wasm'", "wa-sqlite.wasm?url'"),
  },
};

/** Animations find what they depend on through the closures that this Babel plugin records. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /react-native-sortables\/|mobile\/src\//, code: /['"]worklet['"]|react-native-reanimated/ },
    async handler(code, filename) {
      const plugins = [['react-native-worklets/plugin', { omitNativeOnlyData: true }]];
      const options = { filename, plugins, babelrc: false, configFile: false, envName: 'production' };
      return (await transformAsync(code, { ...options, parserOpts: { plugins: ['jsx', 'typescript'] } }))
        ?.code;
    },
  },
};

export default defineConfig({
  plugins: [sqliteWorker, worklets],
  worker: { plugins: () => [sqliteWorker] },
  resolve: {
    extensions,
    alias: {
      'react-native': 'react-native-web',
      // Paper names a 1.3 MB icon font that none of the components we use ever draws.
      '@expo/vector-icons/MaterialCommunityIcons': '@expo/vector-icons/Ionicons',
    },
  },
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    'process.env.EXPO_PUBLIC_API_URL': JSON.stringify(process.env.EXPO_PUBLIC_API_URL ?? ''),
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      shimMissingExports: true,
      // React Native packages ship code for server rendering and re-export types as values; neither matters here.
      onLog: (level, log, report) =>
        /MODULE_LEVEL_DIRECTIVE|SHIMMED_EXPORT|EVAL|async_hooks/.test(`${log.code} ${log.message}`) || report(level, log),
    },
  },
});
