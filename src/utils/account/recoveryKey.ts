/** Crockford's base 32, which leaves out the letters that are easily misread. */
export const KEY_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** At five bits a character, a key has 150 bits. */
export const KEY_LENGTH = 30;

const KEY = new RegExp(`^[${KEY_ALPHABET}]{${KEY_LENGTH}}$`);
const GROUP = /.{5}/g;
const SEPARATORS = /[\s\p{Pd}\p{Cf}−]/gu;

export const NOT_A_KEY = `A recovery key has ${KEY_LENGTH} Latin letters and digits, in six groups of five.`;

/** Gives the key in its one spelling, whatever case, spaces and dashes it was typed with. */
export function parseRecoveryKey(text: string): string | undefined {
  const key = text.replace(SEPARATORS, '').toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
  return KEY.test(key) ? key : undefined;
}

export const groupsOfKey = (key: string): string[] => key.match(GROUP) ?? [];
