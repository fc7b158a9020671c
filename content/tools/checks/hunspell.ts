import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { loadModule } from 'hunspell-asm';

export type Speller = (word: string) => boolean;

/** The dictionary is GPL and a development dependency: nothing that `npm start` runs may load it. */
export async function loadSpeller(): Promise<Speller> {
  const factory = await loadModule();
  const dictionary = dirname(require.resolve('dictionary-uk'));
  const mount = (name: string) => factory.mountBuffer(readFileSync(join(dictionary, name)), name);
  const hunspell = factory.create(mount('index.aff'), mount('index.dic'));
  return word => hunspell.spell(word);
}
