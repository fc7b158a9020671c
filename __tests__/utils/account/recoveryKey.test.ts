import fc from 'fast-check';

import {
  groupsOfKey,
  KEY_ALPHABET,
  KEY_LENGTH,
  parseRecoveryKey,
} from '../../../src/utils/account/recoveryKey';

const keys = fc.string({
  unit: fc.constantFrom(...KEY_ALPHABET),
  minLength: KEY_LENGTH,
  maxLength: KEY_LENGTH,
});
const separators = fc.constantFrom('', '-', ' ', '\n', ' — ', '\u00a0', '\u2011', '\u200b');

test('a key has at least 128 bits', () => {
  expect(KEY_LENGTH * Math.log2(new Set(KEY_ALPHABET).size)).toBeGreaterThanOrEqual(128);
});

test('a key is read back in any case, with any separator, and with letters for 0 and 1', () => {
  fc.assert(
    fc.property(keys, separators, (key, separator) => {
      const written = groupsOfKey(key).join(separator);
      const misread = written
        .toLowerCase()
        .replaceAll('0', 'o')
        .replace('1', 'I')
        .replace('1', 'l');
      expect([written, misread].map(parseRecoveryKey)).toEqual([key, key]);
    }),
    { seed: 1 },
  );
});

test('a character too few or too many is no key', () => {
  fc.assert(
    fc.property(keys, key => {
      expect([key.slice(1), `${key}A`].map(parseRecoveryKey)).toEqual([undefined, undefined]);
    }),
    { seed: 1 },
  );
});
