import type { Plugin } from 'vite';

const NAMED_IMPORT = /import\s*\{([^}]+)\}\s*from\s*['"]react-native['"];?/g;
const REQUIRE = 'react_native_1 = require("react-native")';

const fileOf = (name: string) => `"react-native-web/dist/exports/${name.replace('unstable_', '')}"`;

/** On as many lines as before, so that a source map stays true. */
function importOneByOne(statement: string, list: string): string {
  const imports = [...list.matchAll(/(\w+)(?:\s+as\s+([\w$]+))?/g)].map(
    ([, name = '', local = name]) => `import ${local} from ${fileOf(name)};`,
  );
  return imports.join('') + statement.replace(/[^\n]/g, '');
}

function requireOneByOne(code: string): string {
  const names = new Set([...code.matchAll(/react_native_1\.(\w+)/g)].map(([, name = '']) => name));
  const parts = [...names].map(name => `${name}: require(${fileOf(name)}).default`);
  return code.replace(REQUIRE, `react_native_1 = { ${parts.join(', ')} }`);
}

/**
 * Has each module take from react-native-web only what it uses. Through the package's index,
 * whatever a CommonJS package requires on any screen would be evaluated at start-up.
 */
export const narrowImports = (): Plugin => ({
  name: 'narrow-imports',
  transform: {
    filter: { code: /['"]react-native['"]/ },
    handler: code => ({
      code: requireOneByOne(code).replace(NAMED_IMPORT, importOneByOne),
      map: null,
    }),
  },
});
