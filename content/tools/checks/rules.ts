import type { Form, FormTag, Lexeme } from '../../../src/utils/course/word';
import { VOWELS } from '../../../src/utils/text/script';
import type { CompiledCourse } from '../compile/course';
import { CONSONANT, type Rule, type StatedRules, UNCHANGED } from '../compile/rules';
import type { Finding } from '../findings';
import { findTokens } from '../text/tokens';
import { plain } from './words';

const ENDS_IN_CONSONANT = new RegExp(`[^${VOWELS}йь]$`);
const HEDGE = /\b(most|mostly|usual|usually|often|many|may)\b/i;
const LEAST_SHARE_OF_MOST = 2 / 3;

const formsOf = ({ forms }: Lexeme, tags: FormTag[]): Form[] =>
  forms.filter(form => tags.every(tag => form.tags.includes(tag)));

/** Нарече́ний and вихідни́й change as adjectives do, so no rule about nouns is meant for them. */
const isAdjectiveAsNoun = (lexeme: Lexeme): boolean =>
  lexeme.pos === 'noun' &&
  formsOf(lexeme, ['gen']).some(({ value }) => /(ого|ої|их)$/.test(plain(value)));

const baseOf = (lexeme: Lexeme, { base }: Rule): string =>
  plain(base.length > 0 ? (formsOf(lexeme, base)[0]?.value ?? '') : lexeme.stressed);

const endsIn = (word: string, ending: string): boolean =>
  ending === CONSONANT ? ENDS_IN_CONSONANT.test(word) : word.endsWith(ending);

/** How closely a rule describes a word: -ща more than -а, and -ж more than any consonant. 0 is not at all. */
function closeness(rule: Rule, lexeme: Lexeme): number {
  const { pos, gender, aspect, animate, lemma } = lexeme;
  const kinds = [pos, gender, aspect, animate ? 'animate' : 'inanimate'];
  const isOfKind = rule.words.every(kind => kinds.some(own => own === kind));
  if (!isOfKind || lemma.includes(' ') || formsOf(lexeme, rule.form).length === 0) return 0;
  const endings = rule.from.filter(ending => endsIn(baseOf(lexeme, rule), ending));
  return Math.max(0, ...endings.map(ending => (ending === CONSONANT ? 1 : 1 + ending.length)));
}

const obeys = (rule: Rule, lexeme: Lexeme): boolean =>
  formsOf(lexeme, rule.form).some(({ value }) =>
    rule.to.some(ending =>
      ending === UNCHANGED ? plain(value) === baseOf(lexeme, rule) : endsIn(plain(value), ending),
    ),
  );

function findFault(
  rule: Rule,
  { rules, text }: StatedRules,
  lexemes: Lexeme[],
): string | undefined {
  const rivals = rules.filter(({ form }) => form.toSorted().join() === rule.form.toSorted().join());
  const covered = lexemes.filter(lexeme => {
    const own = closeness(rule, lexeme);
    return own > 0 && rivals.every(rival => closeness(rival, lexeme) <= own);
  });
  if (covered.length === 0) return 'No word of the course fits this rule. Correct or remove it.';

  const named = new Set(findTokens(text, 'en').map(({ word }) => plain(word)));
  const breakers = covered
    .filter(lexeme => !obeys(rule, lexeme))
    .map(lexeme => ({ lexeme, forms: formsOf(lexeme, rule.form).map(({ value }) => value) }))
    .filter(({ forms }) => !forms.some(form => named.has(plain(form))));
  const list = breakers.map(({ lexeme, forms }) => `${lexeme.stressed} (${forms[0]})`).join(', ');
  if (!rule.most) {
    return list && `This rule is false of ${list}. Narrow it, or give those forms in the text.`;
  }
  if (!HEDGE.test(text)) return 'The text states this rule with no "most" or "usually". Add one.';
  const holds = 1 - breakers.length / covered.length >= LEAST_SHARE_OF_MOST;
  return holds ? undefined : `This rule is false of over a third of its words: ${list}. Narrow it.`;
}

/** A stated rule holds for every word that has a table, or its text gives the form that breaks it. */
export function checkRules({ statedRules, lexicon }: CompiledCourse): Finding[] {
  const lexemes = lexicon.entries
    .map(({ lexeme }) => lexeme)
    .filter(each => !isAdjectiveAsNoun(each));
  return statedRules.flatMap(stated =>
    stated.rules.flatMap(rule => {
      const message = findFault(rule, stated, lexemes);
      return message ? { ...rule.field.place(), message } : [];
    }),
  );
}
