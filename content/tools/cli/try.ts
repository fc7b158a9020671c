import * as z from 'zod';

import { diagnose, MOST_SHOWN } from '../../../src/utils/diagnosis/diagnose';
import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { explainWords, type Gloss } from '../../../src/utils/diagnosis/gloss';
import { textOf } from '../../../src/utils/diagnosis/marks';
import { grade, MAX_ANSWER_LENGTH } from '../../../src/utils/grading/grade';
import { swapNote } from '../../../src/utils/grading/hint';
import { normalize } from '../../../src/utils/grading/normalize';
import { withSwaps } from '../../../src/utils/grading/swaps';
import { capitalize } from '../../../src/utils/text/script';
import { Clips } from '../audio/Clips';
import { Compilation } from '../compile/Compilation';
import { readLexicon } from '../lexicon/Lexicon';
import { COURSE_DIR } from '../paths';
import { SourceFolder } from '../source/SourceFolder';
import { MAX_READINGS } from '../text/notation';
import { run } from './command';

const acceptedSchema = z
  .string()
  .max(MAX_ANSWER_LENGTH, { abort: true })
  .refine(text => normalize(text) !== '', 'It has no words');

const lineSchema = z.object({
  accepted: z.array(acceptedSchema).min(1).max(MAX_READINGS),
  answer: z.string(),
});
type Line = z.infer<typeof lineSchema>;

function readLine(text: string): Line {
  const { data, error } = lineSchema.safeParse(JSON.parse(text));
  if (data) return data;
  const [{ path, message } = { path: [], message: '' }] = error.issues;
  throw new SyntaxError(path.length > 0 ? `"${path.join('.')}": ${message}` : message);
}

const describe = ({ word, meaning, form }: Gloss): string =>
  `${capitalize(word)}${meaning ? ` means “${meaning}”` : ' is not in the course'}.${form ? ` ${form}.` : ''}`;

/** Compiles only the lexicon, which is all that grading and diagnosis take from the course. */
function createTutor(): (line: Line) => object {
  const source = new SourceFolder(COURSE_DIR, []);
  const { words, names, untaught, swaps } = readLexicon(new Compilation(source, new Clips([])));
  const dictionary = dictionaryOf({
    words: [...words.values()].map(({ lexeme }) => lexeme),
    names: [...names, ...untaught].map(({ lexeme }) => lexeme),
  });

  return ({ answer, ...question }) => {
    const verdict = grade(question, answer, swaps);
    if (verdict.correct) {
      const { glosses, pattern } = explainWords(
        withSwaps(verdict.matched, verdict.swaps),
        dictionary,
      );
      const sentences = [
        'That is right.',
        swapNote(verdict.swaps),
        ...glosses.map(describe),
        pattern,
      ];
      return { correct: true, kinds: [], text: sentences.filter(Boolean).join(' ') };
    }
    const { kinds, mistakes, expected } = diagnose(question, answer, dictionary, swaps);
    const right = `Right answer: ${textOf(expected)}`;
    const shown = mistakes.slice(0, MOST_SHOWN).map(({ text }) => text);
    return { correct: false, kinds, text: [...shown, right].join(' ') };
  };
}

/** Only a line feed ends a line: JSON may hold the other line breaks as they are. */
async function* linesOf(input: AsyncIterable<string>): AsyncGenerator<string> {
  let rest = '';
  for await (const chunk of input) {
    const [first = '', ...others] = chunk.split('\n');
    const lines = [rest + first, ...others];
    rest = lines.pop() ?? '';
    yield* lines;
  }
  if (rest !== '') yield rest;
}

run(async () => {
  const tutor = createTutor();
  let number = 0;
  for await (const text of linesOf(process.stdin.setEncoding('utf8'))) {
    number += 1;
    try {
      console.log(JSON.stringify(tutor(readLine(text.trim()))));
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      const message = `Line ${number} is not {"accepted": ["…"], "answer": "…"}. ${error.message}.`;
      console.log(JSON.stringify({ error: message }));
      console.error(message);
      process.exitCode = 1;
    }
  }
});
