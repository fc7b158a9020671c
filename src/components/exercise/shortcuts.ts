const DIGITS = '1234567890';

/** The key that takes an option or a tile on a laptop, by its place from 0. */
export const digitFor = (place: number): string | undefined => DIGITS[place];
