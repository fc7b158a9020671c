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

/** Takes the speaker off `Speaker> Ukrainian = English`. */
function readSpeaker(field: Field, course: Compilation, lexicon: Lexicon) {
  const text = field.text();
  const [, speaker = '', rest = text] = /^([^>=]+)>\s*(.*)$/s.exec(text) ?? [];
  if (text && !speaker) field.reportShape('Start the line with its speaker: "Том> …".');
  return {
    speaker,
    ...splitVoice(rest, voiceOf(course.ukrainian(field, speaker), field, lexicon)),
  };
}

export function readLine(
  field: Field,
  course: Compilation,
  lexicon: Lexicon,
): { field: Field; line: DialogueLine; speech: Speech } {
  const { speaker, text, voice } = readSpeaker(field, course, lexicon);
  const line = { speaker, ...course.phrase(field, text, voice) };
  return { field, line, speech: { text: line.uk, voice, focus: field.focus } };
}

export const readDialogue = (lines: Field, course: Compilation, lexicon: Lexicon) =>
  lines.items(2).map(field => readLine(field, course, lexicon));

/** A dialogue that is heard only as a whole, so that its lines need no clips. */
export const readScript = (lines: Field, course: Compilation, lexicon: Lexicon) =>
  lines.items(2).map(field => {
    const { speaker, text, voice } = readSpeaker(field, course, lexicon);
    const line = { speaker, ...course.written(field, text) };
    return { line, speech: course.readAloud(field, { text: line.uk, voice }) };
  });
