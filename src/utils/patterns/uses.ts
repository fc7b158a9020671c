import type { Exercise } from '../course/lesson';
import type { GrammarModule } from '../course/library';
import { diagnose, type DiagnosedMistake } from '../diagnosis/diagnose';
import { keyOf, type Dictionary } from '../diagnosis/dictionary/Dictionary';
import { textOf } from '../diagnosis/marks';
import type { Kind } from '../diagnosis/mistakes/mistake';
import type { Reason } from '../diagnosis/sentenceWords';
import { kindOf } from '../exercise/kinds';
import type { Twins } from '../grading/grade';
import { normalizeWords } from '../grading/normalize';
import { gapsIn, inFrame, readingsOf } from '../grading/readings';
import type { Answer } from '../lesson/run';
import type { PatternUse } from '../progress/tally';
import { fitsRule, settledForms, type SettledForm } from './forms';

/** What each reason settles, where that is more than the case. A plural for a singular object is no case mistake. */
const SETTLES: Partial<Record<Reason, Kind[]>> = {
  'after-number': ['case', 'number'],
  agreement: ['case', 'gender', 'number'],
  person: ['person', 'number'],
  'past-gender': ['gender', 'number'],
  infinitive: ['person', 'tense'],
};

/** Whether a form was right. It is undefined where a slip of another kind hides that. */
function judge(form: SettledForm, mistakes: readonly DiagnosedMistake[]): boolean | undefined {
  const missesOf = (place: number | undefined) =>
    mistakes.flatMap(({ kinds, words }) =>
      words.filter(({ index }) => index === place).map(({ miss }) => ({ miss, kinds })),
    );
  // Another subject, noun or preposition may call for just the form that the learner wrote.
  if (missesOf(form.decidedBy).some(({ miss }) => miss === 'word' || miss === 'form')) {
    return undefined;
  }
  const own = missesOf(form.index).filter(({ miss }) => miss !== 'order');
  if (own.length === 0) return true;

  const settled: Kind[] = ['russian', ...(SETTLES[form.reason] ?? ['case'])];
  const isEnding = own.some(
    ({ miss, kinds }) => miss === 'form' && kinds.some(kind => settled.includes(kind)),
  );
  return isEnding ? false : undefined;
}

/** The learner had to decide the form: it was not printed, nor the word's only one among the tiles. */
function wasAsked(form: SettledForm, exercise: Exercise, right: string): boolean {
  if (!gapsIn(exercise, right).some(([from, to]) => from <= form.start && form.end <= to)) {
    return false;
  }
  if (kindOf(exercise).answered === 'typing') return true;
  const others = exercise.options.flatMap(normalizeWords).filter(key => key !== keyOf(form.text));
  return form.lexeme.forms.some(({ value }) => others.includes(keyOf(value)));
}

/** The right answer that the learner gave or came nearest to, and the mistakes on the way. */
function compare({ exercise, answer, verdict }: Answer, dictionary: Dictionary, twins: Twins) {
  if (verdict.correct) return { right: verdict.matched, mistakes: [] };
  if (verdict.reason !== 'different') return undefined;
  const { expected, mistakes } = diagnose(exercise, answer, dictionary, twins);
  const nearest = readingsOf(exercise).find(({ sentence }) => sentence === textOf(expected));
  return nearest && { right: nearest.accepted, mistakes };
}

/** The patterns that a first answer had to produce. Each counts once, as wrong if any of its forms was. */
export function patternUsesIn(
  answer: Answer,
  modules: readonly Pick<GrammarModule, 'id' | 'pattern'>[],
  dictionary: Dictionary,
  twins: Twins,
): PatternUse[] {
  const { exercise, scored } = answer;
  const isProduced = scored && kindOf(exercise).tests === 'production';
  const compared = isProduced ? compare(answer, dictionary, twins) : undefined;
  if (!compared) return [];

  const { right, mistakes } = compared;
  const forms = settledForms(inFrame(exercise, right), dictionary).filter(form =>
    wasAsked(form, exercise, right),
  );
  return modules.flatMap(({ id, pattern }) => {
    const verdicts = forms
      .filter(form => pattern?.uses.some(rule => fitsRule(form, rule)))
      .flatMap(form => judge(form, mistakes) ?? []);
    return verdicts.length > 0 ? { grammarId: id, right: verdicts.every(Boolean) } : [];
  });
}
