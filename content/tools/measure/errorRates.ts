import { distance } from 'fastest-levenshtein';

import { normalize } from '../../../src/utils/grading/normalize';

export interface Hearing {
  said: string;
  heard: string;
}

/** Without case, stress, punctuation or apostrophes, none of which a recogniser is asked to get right. */
const wordsOf = (text: string): string[] =>
  normalize(text)
    .replaceAll("'", '')
    .match(/[\p{L}\d]+/gu) ?? [];

const lettersOf = (text: string): string => wordsOf(text).join(' ');

function countWordErrors(said: string[], heard: string[]): number {
  const all = [...said, ...heard];
  const spell = (words: string[]) => String.fromCharCode(...words.map(word => all.indexOf(word)));
  return distance(spell(said), spell(heard));
}

/** The edits that turn what was said into what was heard, as shares of its characters and words. */
export function errorRates(hearings: Hearing[]): { characters: number; words: number } {
  const sum = (count: (hearing: Hearing) => number) =>
    hearings.reduce((total, hearing) => total + count(hearing), 0);
  return {
    characters:
      sum(({ said, heard }) => distance(lettersOf(said), lettersOf(heard))) /
      sum(({ said }) => lettersOf(said).length),
    words:
      sum(({ said, heard }) => countWordErrors(wordsOf(said), wordsOf(heard))) /
      sum(({ said }) => wordsOf(said).length),
  };
}

/** Shares out one transcript of several lines, cutting it wherever that leaves the fewest errors. */
export function splitTranscript(transcript: string, lines: string[]): string[] {
  const words = wordsOf(transcript);
  return lines.map((line, index) => {
    if (index === lines.length - 1) return words.join(' ');
    const [own, rest] = [lettersOf(line), lettersOf(lines.slice(index + 1).join(' '))];
    const costs = Array.from(
      { length: words.length + 1 },
      (_, cut) =>
        distance(own, words.slice(0, cut).join(' ')) + distance(rest, words.slice(cut).join(' ')),
    );
    return words.splice(0, costs.indexOf(Math.min(...costs))).join(' ');
  });
}
