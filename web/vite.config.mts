import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

import { compileEarly } from './plugins/compileEarly.mjs';
import { inlineStyles } from './plugins/inlineStyles.mjs';
import { narrowImports } from './plugins/narrowImports.mjs';
import { offline } from './plugins/offline.mjs';
import { reactAsModule } from './plugins/reactAsModule.mjs';
import { standIns } from './plugins/standIns.mjs';
import { worklets } from './plugins/worklets.mjs';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  root: here('.'),
  plugins: [
    worklets(),
    narrowImports(),
    reactAsModule(),
    standIns(),
    compileEarly(),
    inlineStyles(),
    offline(),
  ],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
    alias: [
      { find: /^react-native-svg$/, replacement: here('svg.ts') },
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^.*\/exports\/BackHandler$/, replacement: here('BackHandler.ts') },
      { find: /^\.\/isLocaleRTL$/, replacement: here('isLocaleRTL.ts') },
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
