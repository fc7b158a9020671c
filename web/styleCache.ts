import * as compiler from 'react-native-web/dist/exports/StyleSheet/compiler';
import * as dom from 'react-native-web/dist/exports/StyleSheet/dom';
import * as z from 'zod';

import { parseStored } from '../src/utils/storage/parseStored';

// Stands between react-native-web's StyleSheet and its compiler, which would turn the same styles
// into the same CSS at every launch.

const KEY = 'styles';
/** react-native-web carries on from a sheet of this id, as it does after server rendering. */
const SHEET_ID = 'react-native-stylesheet';
/** A script's address has a hash of its content. */
const BUILD = import.meta.url;

const keptSchema = z.object({
  build: z.literal(BUILD),
  css: z.string(),
  /** The classes of each style, by the style's JSON. */
  classes: z.custom<Record<string, compiler.Classes>>(z.core.util.isPlainObject),
});

/** A browser may refuse its storage, and then each launch compiles. */
function withStorage<Result>(task: (storage: Storage) => Result): Result | undefined {
  try {
    return task(localStorage);
  } catch {
    return undefined;
  }
}

const kept = withStorage(storage => parseStored(keptSchema, storage.getItem(KEY)));
const classes = kept?.classes ?? {};
if (kept) {
  const element = document.createElement('style');
  document.head.prepend(Object.assign(element, { id: SHEET_ID, textContent: kept.css }));
}

const remembering =
  (compile: compiler.Compile): compiler.Compile =>
  (...style) => {
    const key = JSON.stringify(style);
    const known = classes[key];
    if (known) return [known, []];
    const compiled = compile(...style);
    classes[key] = compiled[0];
    return compiled;
  };

export const atomic = remembering(compiler.atomic);
export const classic = remembering(compiler.classic);
export const { inline } = compiler;

/** Opened by the first new rule, because opening reads every rule that the page has. */
let sheet: dom.Sheet | undefined;
const opened = () => (sheet ??= dom.createSheet(undefined, SHEET_ID));

export const createSheet = (): dom.Sheet => ({
  id: SHEET_ID,
  getTextContent: () => opened().getTextContent(),
  insert: (rule, group) => opened().insert(rule, group),
});

/** Saves the styles so far for the next launch, if any of them is new. */
export function keepStyles(): void {
  if (!sheet) return;
  const text = JSON.stringify({ build: BUILD, css: sheet.getTextContent(), classes });
  withStorage(storage => storage.setItem(KEY, text));
}

export const forgetStyles = (): void => withStorage(storage => storage.removeItem(KEY));
