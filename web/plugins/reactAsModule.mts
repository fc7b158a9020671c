import { createRequire } from 'node:module';
import type { Plugin } from 'vite';

const MODULE = '\0react';

const names = Object.keys(createRequire(import.meta.url)('react') as object);

/**
 * Gives importers React's exports as plain bindings. React is CommonJS, so the bundle would copy
 * them into getters for one importer after another, and call a getter for every hook.
 */
export const reactAsModule = (): Plugin => ({
  name: 'react-as-module',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react$/ },
    handler: (_source, importer, { kind }) =>
      kind === 'import-statement' && importer !== MODULE ? MODULE : null,
  },
  load: {
    filter: { id: /^\0react$/ },
    handler: () =>
      `import React from 'react'; export default React; export const { ${names.join()} } = React;`,
  },
});
