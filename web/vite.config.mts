import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

const USES_WORKLETS =
  /\/(src\/(screens|components)|node_modules\/react-native-(reanimated|worklets|gesture-handler)[^/]*)\/.*\.[jt]sx?$/;

/** Reanimated finds the dependencies of its hooks through this Babel plugin, in browsers too. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: USES_WORKLETS, code: /worklet|useAnimated|useDerivedValue|Gesture\./ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
          ],
        ],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
});

export default defineConfig({
  root: here('.'),
  plugins: [worklets()],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: './exports/BackHandler', replacement: here('BackHandler.ts') },
    ],
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
});
