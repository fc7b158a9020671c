import type { DialogueLine } from '../../../src/utils/course/common';
import { normalize } from '../../../src/utils/grading/normalize';
import { type Speech, splitVoice, type Voice } from '../audio/speech';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Field } from '../source/Field';
import type { Compilation } from './Compilation';

function voiceOf(speaker: string, field: Field, { vocabulary }: Lexicon): Voice {
  const nouns = vocabulary
    .matches(speaker)
    .map(({ spelling }) => spelling.lexeme)
    .filter(lexeme => lexeme.gender);
  const person = nouns.find(({ lemma }) => normalize(lemma) === normalize(speaker)) ?? nouns[0];
  if (speaker && !person) {
    field.report(`The speaker "${speaker}" has no voice. Use a name, or a noun of the lexicon.`, {
      mayEcho: true,
    });
  }
  return person?.gender === 'f' ? 'natalia' : 'anatol';
}

/** `Speaker> Ukrainian = English`. */
export function readLine(
  field: Field,
  course: Compilation,
  lexicon: Lexicon,
): { field: Field; line: DialogueLine; speech: Speech } {
  const text = field.text();
  const [, speaker = '', rest = text] = /^([^>=]+)>\s*(.*)$/s.exec(text) ?? [];
  if (text && !speaker) field.reportShape('Start the line with its speaker: "Том> …".');
  const { voice } = splitVoice(rest, voiceOf(course.ukrainian(field, speaker), field, lexicon));
  const line = { speaker, ...course.phrase(field, rest, voice) };
  return { field, line, speech: { text: line.uk, voice, focus: field.focus } };
}

export const readDialogue = (lines: Field, course: Compilation, lexicon: Lexicon) =>
  lines.items(2).map(field => readLine(field, course, lexicon));
