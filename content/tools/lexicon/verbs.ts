import type { Form } from '../../../src/utils/course/word';
import { easyToSay } from '../../../src/utils/grading/euphony';
import { normalize } from '../../../src/utils/grading/normalize';
import { STRESS, VOWELS } from '../../../src/utils/text/script';
import { withExplicitStress, withUsualStress } from '../text/stress';
import { readCell, VERB_CELLS } from './forms';

const AUXILIARIES = ['бу́ду', 'бу́деш', 'бу́де', 'бу́демо', 'бу́дете', 'бу́дуть'];
const ENDINGS = ['му', 'меш', 'ме', 'мемо', 'мете', 'муть'];
const REFLEXIVE_ENDINGS = ['муся', 'мешся', 'меться', 'мемося', 'метеся', 'муться'];

const INFINITIVE = new RegExp(`^(\\S+ти${STRESS}?)(ся|сь)?( .+)?$`);

export const isInfinitive = (headword: string): boolean => INFINITIVE.test(headword);

/** бу́ду йти, but бу́деш іти́. */
function compoundFuture(auxiliary: string, infinitive: string, twins: string[]): string {
  const neighbours = { before: normalize(auxiliary), after: '' };
  const own = normalize(infinitive);
  const easier = twins.find(twin => !easyToSay(own, normalize(twin), neighbours).includes(own));
  return `${auxiliary} ${easier ?? infinitive}`;
}

/** бу́ду чита́ти, then чита́тиму, for each person that the verb has in the present. */
export function imperfectiveFuture(
  infinitive: string,
  present: Form[],
  twins: string[] = [],
): Form[] {
  const [, stem, reflexive, rest = ''] = INFINITIVE.exec(infinitive) ?? [];
  if (!stem) return [];
  const endings = reflexive ? REFLEXIVE_ENDINGS : ENDINGS;
  return VERB_CELLS.future.flatMap((cell, person) => {
    if (!present.some(form => form.label === VERB_CELLS.present[person]?.label)) return [];
    const simple = withExplicitStress(stem) + endings[person] + rest;
    const compound = compoundFuture(AUXILIARIES[person] ?? '', infinitive, twins);
    return readCell(`${compound}|${simple}`, cell);
  });
}

/** бу́ду чита́ти is two words of the lexicon, not a spelling of one. */
export const isCompoundFuture = ({ value }: Form): boolean =>
  AUXILIARIES.some(auxiliary => value.startsWith(`${auxiliary} `));

const LONG_REFLEXIVE = new RegExp(`^(\\S+[${VOWELS}в]${STRESS}?)ся(?= |$)`);

/** вчу́ся → вчусь, вчи́вся → вчивсь. Any other form comes back unchanged. */
export const shortenReflexive = (form: string): string =>
  form.replace(LONG_REFLEXIVE, (_, stem: string) => withUsualStress(`${stem}сь`));
