import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

import { compileEarly } from './plugins/compileEarly.mjs';
import { inlineStyles } from './plugins/inlineStyles.mjs';
import { offline } from './plugins/offline.mjs';
import { worklets } from './plugins/worklets.mjs';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  root: here('.'),
  plugins: [worklets(), compileEarly(), inlineStyles(), offline()],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
    alias: [
      { find: /^react-native-svg$/, replacement: here('svg.ts') },
      { find: /^react-native$/, replacement: here('reactNative.ts') },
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
