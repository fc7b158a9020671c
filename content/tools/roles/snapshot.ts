import { forEachField } from '../../../src/utils/course/fields';
import type { ContentPack } from '../../../src/utils/course/pack';
import { certain } from '../../../src/utils/diagnosis/dictionary/analysis';
import type { Dictionary } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { parse } from '../../../src/utils/diagnosis/sentence/parse';
import { readWords } from '../../../src/utils/diagnosis/sentence/read';
import type { Token } from '../../../src/utils/diagnosis/sentence/token';

const UNKNOWN = '[?]';

/** Every phrase of several words, wherever the pack has it, in an order that no edit disturbs. */
export function sentencesOf(pack: ContentPack): string[] {
  const sentences = new Set<string>();
  forEachField(pack, (field, { uk }) => {
    if (field === 'uk' && typeof uk === 'string' && uk.includes(' ')) sentences.add(uk);
  });
  return [...sentences].sort();
}

function describe({ analyses, role, pair }: Token): string {
  if (analyses.length === 0 && !role) return UNKNOWN;
  const facts = [
    role?.name !== 'phrase' && certain(analyses, 'case'),
    role?.name,
    (role?.by ?? pair?.verb) && `< ${(role?.by ?? pair?.verb)?.key}`,
  ].filter(Boolean);
  return facts.length > 0 ? `[${facts.join(' ')}]` : '';
}

/** The sentence with each word's case, its role and what decides it: `ка́ву[acc object < п'ю]`. */
export function rolesLine(sentence: string, dictionary: Dictionary): string {
  const read = readWords(sentence, dictionary);
  parse(read);
  return read.tokens.reduceRight((line, token) => {
    const end = token.start + token.text.length;
    return line.slice(0, end) + describe(token) + line.slice(end);
  }, read.text);
}

const sentenceIn = (line: string): string => line.replace(/\[[^\]]*\]/g, '');

const unknownsIn = (line: string): number => line.split(UNKNOWN).length;

/**
 * The recorded lines that are now read differently. An editor's own work is no difference: a
 * sentence that was added or removed, or one of whose words the lexicon has gained or lost.
 */
export function findChangedLines(recorded: string, sentences: string[], dictionary: Dictionary) {
  const current = new Set(sentences);
  return recorded
    .split(/\r?\n/)
    .filter(line => current.has(sentenceIn(line)))
    .map(was => ({ was, now: rolesLine(sentenceIn(was), dictionary) }))
    .filter(({ was, now }) => was !== now && unknownsIn(was) === unknownsIn(now));
}
