import { capitalize } from './script';

// prettier-ignore
const SOUNDS: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'h', ґ: 'g', д: 'd', е: 'e', є: 'ye', ж: 'zh', з: 'z', и: 'y',
  і: 'i', ї: 'yi', й: 'y', к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's',
  т: 't', у: 'u', ф: 'f', х: 'kh', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'shch', ь: 'ʼ', ю: 'yu', я: 'ya',
  "'": '-',
};

/** A small letter in Latin letters. Any other character stays as it is. */
export const soundOf = (letter: string): string => SOUNDS[letter] ?? letter;

/** Spells Ukrainian for an English reader to say, keeping its stress: дя́кую is dyákuyu. */
export const transliterate = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/\S+/g, word => {
      const sounds = [...word.toLowerCase()].map(soundOf).join('');
      if (word === word.toLowerCase()) return sounds;
      const isSign = word === word.toUpperCase() && /\p{Lu}.*\p{Lu}/u.test(word);
      return isSign ? sounds.toUpperCase() : sounds.replace(/[a-zĭ]/, capitalize);
    })
    .normalize('NFC');
