import type { Form } from '../../../src/utils/course/word';
import { STRESS, VOWELS } from '../../../src/utils/text/script';
import { withExplicitStress, withUsualStress } from '../text/stress';
import { type Agreement, agreeingCells, AGREEMENTS, readRow } from './forms';

type Endings = Record<Agreement, string>;

const HARD: Endings = {
  m: 'ий ого ому ий/ого им ому|ім',
  f: 'а ої ій у ою ій',
  n: 'е ого ому е им ому|ім',
  pl: 'і их им і/их ими их',
};

const SOFT: Endings = {
  m: 'ій ього ьому ій/ього ім ьому|ім',
  f: 'я ьої ій ю ьою ій',
  n: 'є ього ьому є ім ьому|ім',
  pl: 'і іх ім і/іх іми іх',
};

const AFTER_VOWEL: Endings = {
  m: 'їй його йому їй/його їм йому|їм',
  f: 'я йої їй ю йою їй',
  n: 'є його йому є їм йому|їм',
  pl: 'ї їх їм ї/їх їми їх',
};

const ENDINGS: Record<string, Endings> = { и: HARD, і: SOFT, ї: AFTER_VOWEL };
const HEADWORD = new RegExp(`^(\\S+)([иії])(${STRESS}?)й(сь)?$`);
const FIRST_VOWEL = new RegExp(`[${VOWELS}]`);

/** The whole table of a word in -ий, -ій or -їй, or undefined for any other word. */
export function declineAdjective(headword: string): Form[] | undefined {
  const [, stem, vowel = '', stress = '', suffix = ''] =
    HEADWORD.exec(withExplicitStress(headword)) ?? [];
  const endings = ENDINGS[vowel];
  if (!endings) return undefined;

  const attach = (ending: string) =>
    withUsualStress(stem + ending.replace(FIRST_VOWEL, `$&${stress}`) + suffix);
  return AGREEMENTS.flatMap(column =>
    readRow(endings[column].replace(/\p{L}+/gu, attach).split(' '), agreeingCells(column)),
  );
}
