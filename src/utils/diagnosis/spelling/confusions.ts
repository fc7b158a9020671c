import { wordList } from '../wordList';

/** What each letter sounds like, to follow its name. */
export const SOUNDS: Record<string, string> = {
  а: '“a” as in father',
  б: '“b”',
  в: '“v”',
  г: 'a breathy, voiced “h”',
  ґ: 'a hard “g” as in go',
  д: '“d”',
  е: '“e” as in met',
  є: '“ye” as in yes',
  ж: 'the “s” of measure',
  з: '“z”',
  и: 'the short “i” of bit',
  і: 'the “ee” of see',
  ї: '“yee”',
  й: 'the “y” of boy',
  к: '“k”',
  л: '“l”',
  м: '“m”',
  н: '“n”',
  о: '“o” as in more',
  п: '“p”',
  р: 'a rolled “r”',
  с: '“s”',
  т: '“t”',
  у: 'the “oo” of moon',
  ф: '“f”',
  х: 'the “ch” of loch',
  ц: 'the “ts” of cats',
  ч: 'the “ch” of chair',
  ш: '“sh”',
  щ: '“shch” as in fresh cheese',
  ю: '“yu” as in you',
  я: '“ya” as in yard',
};

const pairs = (text: string): Set<string> =>
  new Set(wordList(text).flatMap(pair => [pair, pair.split('/').reverse().join('/')]));

/** Mixed up so often that they explain a slip even where it makes another word. */
const CLOSE = pairs('и/і і/ї и/ї и/й і/й ї/й е/є г/ґ г/х б/в ш/щ');

/** Alike to an English eye or ear. */
const ALIKE = pairs(`е/и е/і е/ї а/о а/я у/ю у/и у/в у/й о/у ч/щ ч/ц ч/ш ч/х ц/щ ж/ш ж/з з/с с/ц с/к
  с/ш з/є п/р п/б п/н п/л д/л д/т н/и н/г н/х к/х к/г к/ґ в/ф я/р б/ь
  шч/щ сч/щ тс/ц йа/я іа/я йу/ю іу/ю йе/є іе/є йі/ї йи/ї іо/ьо йо/ьо ьа/я ьу/ю кг/х кх/х сх/ш`);

export const areClose = (one: string, other: string): boolean => CLOSE.has(`${one}/${other}`);

export const areConfused = (one: string, other: string): boolean =>
  areClose(one, other) || ALIKE.has(`${one}/${other}`);

const KEYBOARD = ['йцукенгшщзхї', 'фівапролджє', 'ячсмитьбю'];

function placeOf(letter: string): [number, number] {
  const row = KEYBOARD.findIndex(keys => keys.includes(letter));
  return [row, KEYBOARD[row]?.indexOf(letter) ?? NaN];
}

export function areNeighbouringKeys(one: string, other: string): boolean {
  const [[row, column], [otherRow, otherColumn]] = [placeOf(one), placeOf(other)];
  return Math.abs(row - otherRow) <= 1 && Math.abs(column - otherColumn) <= 1;
}
