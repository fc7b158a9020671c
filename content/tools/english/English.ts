import type { Lexeme, PartOfSpeech } from '../../../src/utils/course/word';
import { meaningKey } from '../../../src/utils/search/keys';
import type { Field } from '../source/Field';
import type { SourceFolder } from '../source/SourceFolder';
import { comparativesOf, inAmerican, participleOf, pastOf, withoutS, withS } from './regular';

const FILE = 'english.yaml';
const LISTS = ['verbs', 'plurals', 'comparatives', 'synonyms'] as const;
type Groups = Map<string, string[]>;

/** In lower case, with no note in brackets and no article. A verb keeps its "to". */
const bare = (meaning: string): string =>
  meaning
    .toLowerCase()
    .replace(/\(.*?\)|[!?]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(?:an?|the) /, '');

/** The others of each line, under its first member or under every member. */
function readGroups(lines: Field[], isMutual: boolean): Groups {
  const groups: Groups = new Map();
  for (const line of lines) {
    const members = line.text().split(',').map(bare).filter(Boolean);
    if (members.length === 1) line.report('Write two or more words, with commas between them.');
    for (const member of isMutual ? members : members.slice(0, 1)) {
      groups.set(member, [...(groups.get(member) ?? []), ...members.filter(it => it !== member)]);
    }
  }
  return groups;
}

/** The other ways in which people type the course's English, from its english.yaml. */
export class English {
  private readonly verbs: Groups;
  private readonly plurals: Groups;
  private readonly comparatives: Groups;
  private readonly synonyms: Groups;

  constructor(source: SourceFolder) {
    const root = source.has(FILE) ? source.yaml(FILE).allow(LISTS) : undefined;
    const linesOf = (name: (typeof LISTS)[number]) => root?.list(name) ?? [];
    this.verbs = readGroups(linesOf('verbs'), false);
    this.plurals = readGroups(linesOf('plurals'), true);
    this.comparatives = readGroups(linesOf('comparatives'), false);
    this.synonyms = readGroups(linesOf('synonyms'), true);
  }

  /** What else a word should be found by. It is undefined if there is nothing. */
  keywordsOf({ meanings, pos }: Pick<Lexeme, 'meanings' | 'pos'>): string[] | undefined {
    const senses = meanings.map(bare).flatMap(sense => this.withSynonyms(sense));
    const forms = senses.flatMap(sense => [sense, ...this.formsOf(sense, pos)]);
    return this.unlike(meanings.map(bare), forms);
  }

  /** The same for a sentence, word by word. Any of its words may be of any part of speech. */
  keywordsIn(sentence: string): string[] | undefined {
    const words = bare(sentence).match(/[a-z]+(?:['-][a-z]+)*/g) ?? [];
    const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
    const others = [...words, ...pairs].flatMap(text => [
      ...this.withSynonyms(text).slice(1),
      ...(this.plurals.get(text) ?? []),
    ]);
    const spelled = [...words, ...others].flatMap(text => meaningKey(text).split(' '));
    return this.unlike(words, [...words, ...spelled]);
  }

  private withSynonyms(sense: string): string[] {
    return [sense, ...(this.synonyms.get(sense) ?? [])];
  }

  private formsOf(sense: string, pos: PartOfSpeech): string[] {
    const [, verb, rest = ''] = /^to (\w+)(.*)/.exec(sense) ?? [];
    if (verb && pos === 'verb') {
      const pasts = this.verbs.get(verb) ?? pastOf(verb);
      return [...pasts, ...withS(verb), ...participleOf(verb)].map(form => form + rest);
    }
    if (pos === 'noun') {
      const [, start = '', noun = ''] = /^(.*?)(\w*)$/.exec(sense) ?? [];
      const others = this.plurals.get(noun) ?? [...withS(noun), ...withoutS(noun)];
      return others.map(form => start + form);
    }
    // "Well" as a particle has no "better".
    if (pos === 'particle' || pos === 'interjection') return [];
    const isCompared = pos === 'adjective' && /^[a-z]+$/.test(sense);
    return this.comparatives.get(sense) ?? (isCompared ? comparativesOf(sense) : []);
  }

  /** The texts, in both spellings, that search would not take for one of the `known` ones. */
  private unlike(known: string[], texts: string[]): string[] | undefined {
    const keys = new Set(known.map(meaningKey));
    const found = texts
      .flatMap(text => [text, inAmerican(text)])
      .filter(text => !keys.has(meaningKey(text)) && keys.add(meaningKey(text)));
    return found.length > 0 ? found : undefined;
  }
}
