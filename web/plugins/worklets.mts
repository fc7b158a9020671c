import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const USES_WORKLETS =
  /\/(src\/(screens|components)|node_modules\/react-native-(reanimated|worklets|gesture-handler)[^/]*)\/.*\.[jt]sx?$/;

/** Reanimated finds the dependencies of its hooks through this Babel plugin, in browsers too. */
export const worklets = (): Plugin => ({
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
