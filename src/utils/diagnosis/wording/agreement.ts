import { isGuessed } from '../dictionary/analogy';
import { isNoun, isPersonal } from '../dictionary/analysis';
import { isUnknown } from '../sentence/comparisons';
import { can, isOf, type Token } from '../sentence/token';
import { agreementOf } from './forms';
import { spell } from './words';

/** The word whose gender and number a word copies. A preposition or a verb only sets its case. */
function modelOf({ role }: Token): Token | undefined {
  if (role?.name === 'complement')
    return role.by?.role?.name === 'doer' ? role.by.role.by : undefined;
  return role?.name === 'agrees' || role?.name === 'doer' ? role.by : undefined;
}

/** A noun as it is named to explain its gender: in its dictionary form, unless it is plural. */
function nameNoun(noun: Token, agreement: string | undefined): string {
  const isNamed = agreement !== 'plural' && !isUnknown(noun) && can(noun, isNoun);
  return (isNamed && noun.analyses[0]?.lexeme.stressed) || spell(noun);
}

function whyRelative(token: Token, nouns: Token[]): string {
  const [noun, rival] = nouns;
  const needed = agreementOf(token.analyses);
  const which = noun && !rival ? `${nameNoun(noun, needed)}, the noun` : 'the noun';
  return `It agrees with ${which} that it refers back to${needed ? `, which is ${needed}` : ''}.`;
}

/** Why a word that agrees is masculine, feminine, neuter or plural. */
export function whyAgreement(token: Token): string | undefined {
  if (token.refersTo) return whyRelative(token, token.refersTo);
  const by = modelOf(token);
  const needed = agreementOf(token.analyses);
  const isVerb = can(token, analysis => analysis.tense !== undefined);
  const what = isVerb ? 'a verb in the past' : 'a word that goes with it';
  if (!by && isVerb && needed === 'neuter' && isOf(token, 'feeling'))
    return 'This verb has no subject here, so its past is neuter.';
  if (!by) return needed && `Here it needs the ${needed} form.`;
  if (isOf(by, 'polite')) return 'Ви always takes the plural, even when it means one person.';

  const isCounted = by.role?.name === 'count' && by.role.by === token;
  const nouns = isCounted
    ? by.analyses.map(analysis => ({ ...analysis, number: undefined }))
    : by.analyses;
  const own = can(by, isGuessed) ? undefined : agreementOf(nouns);
  if (own) {
    const lemma = by.analyses[0]?.lexeme.lemma ?? '';
    const noun = nameNoun(by, own);
    const letter = /[ао]$/.exec(lemma)?.[0];
    const despite = own === 'masculine' && letter && can(by, isNoun);
    return `${noun} is ${own}${despite ? `, despite its -${letter}` : ''}, and ${what} must match.`;
  }
  if (!needed) return `It must match ${spell(by)}.`;
  const person = { masculine: 'a man', feminine: 'a woman' }[needed];
  return person && can(by, isPersonal)
    ? `Here ${spell(by)} is ${person}, and ${what} shows it.`
    : `It goes with ${spell(by)}, and so needs the ${needed} form.`;
}
