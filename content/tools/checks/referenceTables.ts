import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Level } from '../../../src/utils/course/common';

export interface ParadigmRow {
  lemma: string;
  form: string;
  /** The cells that the form fills, each as its tags. */
  cells: string[][];
  stresses: string[];
}

/** Outside dictionaries, in lower case. They have errors of their own. */
export interface ReferenceTables {
  rowsOfForm(form: string): ParadigmRow[];
  rowsOfLemma(lemma: string): ParadigmRow[];
  stressesOf(form: string): string[];
  /** The stresses of a form on which the tables' sources contradict each other. */
  disputed(form: string): string[];
  /** The word list's words of a level. */
  wordsAt(level: Level): string[];
}

function readLines(dir: string, name: string): string[] {
  const file = join(dir, name);
  if (!existsSync(file)) throw new Error(`${dir} is not a reference folder: it has no ${name}.`);
  return readFileSync(file, 'utf8').toLowerCase().split(/\r?\n/).slice(1);
}

/** Finds the lines with a given value in a column, and splits only those: the tables are large. */
function indexBy(lines: string[], column: number): (value: string) => string[][] {
  const index = new Map<string | undefined, string[]>();
  for (const line of lines) {
    const value = line.split('\t', column + 1)[column];
    if (!index.get(value)?.push(line)) index.set(value, [line]);
  }
  return value => (index.get(value) ?? []).map(line => line.split('\t'));
}

const alternatives = (text = ''): string[] => text.split('|').filter(Boolean);

const toParadigmRow = ([lemma = '', , , form = '', cells, stresses]: string[]): ParadigmRow => ({
  lemma,
  form,
  cells: alternatives(cells).map(cell => cell.split('.')),
  stresses: alternatives(stresses),
});

export function loadReference(dir: string): ReferenceTables {
  const paradigms = readLines(dir, 'paradigms.tsv');
  const [byLemma, byForm] = [indexBy(paradigms, 0), indexBy(paradigms, 3)];
  const stresses = indexBy(readLines(dir, 'stress_forms.tsv'), 0);
  const disputes = indexBy(readLines(dir, 'stress_disagreements.tsv'), 0);
  const wordsByLevel = indexBy(readLines(dir, 'cefr_a1_a2_words.tsv'), 1);
  return {
    rowsOfForm: form => byForm(form).map(toParadigmRow),
    rowsOfLemma: lemma => byLemma(lemma).map(toParadigmRow),
    stressesOf: form => stresses(form).flatMap(row => alternatives(row[1])),
    disputed: form => disputes(form).flatMap(row => row.slice(1, 3).flatMap(alternatives)),
    wordsAt: level => wordsByLevel(level.toLowerCase()).map(([word = '']) => word),
  };
}
