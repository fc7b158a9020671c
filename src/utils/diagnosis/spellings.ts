/**
 * The spellings that a rule is about, where no class of headwords would do: each is one form of a
 * word, or a spelling that several words share.
 */
export const NOT = 'не';
export const THIS_IS = 'це';
export const THERE_IS = 'є';
export const WHAT_OR_THAT = 'що';
export const AND_OR_THAT = 'та';
export const NO = 'ні';
