import type { NumberTopic } from '../../../src/utils/course/numbers';
import { countOf } from '../../../src/utils/text/count';
import { countedForm, soundAlike, type Speller } from './Speller';

/** One number in Ukrainian, in English and in digits. */
export interface Wording {
  words: string[];
  /** Other right ways to say it with the same tiles. */
  also?: string[][];
  wrongTiles: string[];
  en: string;
  /** The ways to type it, the usual one first. */
  digits: string[];
  why: string;
}

export interface Topic {
  /** What an editor writes, with a group for each of its numbers. */
  pattern: RegExp;
  example: string;
  instruction: string;
  grammarId: string;
  word: (numbers: [number, number], spell: Speller) => Wording;
}

const MONTHS = `січень January, лютий February, березень March, квітень April, травень May,
  червень June, липень July, серпень August, вересень September, жовтень October,
  листопад November, грудень December`
  .split(/,\s+/)
  .map(pair => pair.split(' '));

const twoDigits = (number: number) => String(number).padStart(2, '0');
const lastOf = (words: string[]) => words.slice(-1);

function count(number: number, noun: string, gender: 'm' | 'f', spell: Speller) {
  const [one, few, many] = [1, 2, 5].map(each => spell.word(noun, ...countedForm(each)));
  return {
    words: [...spell.cardinal(number, gender), spell.word(noun, ...countedForm(number))],
    wrongTiles: [
      ...[one, few, many].flatMap(form => form ?? []),
      ...lastOf(spell.cardinal(number, gender === 'm' ? 'f' : 'm')),
      ...spell.cardinal(soundAlike(number)),
    ],
    why: `The number's last word decides: ${one} after 1, ${few} after 2, 3 and 4, and ${many} after any other, 11 to 14 included.`,
  };
}

const price: Topic = {
  pattern: /^([1-9]\d{0,3})$/,
  example: '245',
  instruction: 'Type the price in hryvnias',
  grammarId: 'numbers',
  word([amount], spell) {
    const counted = count(amount, 'гривня', 'f', spell);
    const grouped = amount.toLocaleString('en');
    return {
      ...counted,
      en: `${grouped} ${amount === 1 ? 'hryvnia' : 'hryvnias'}`,
      digits: [String(amount), grouped],
      why: `${counted.why} Гри́вня and ти́сяча are feminine, so 1 and 2 are одна́ and дві.`,
    };
  },
};

const age: Topic = {
  pattern: /^([1-9]\d?)$/,
  example: '42',
  instruction: 'Type the age',
  grammarId: 'numbers',
  word([years], spell) {
    const counted = count(years, 'рік', 'm', spell);
    const [lemma, who] = years % 2 === 0 ? ['він', 'He'] : ['вона', 'She'];
    const person = spell.word(lemma, 'dat');
    return {
      ...counted,
      words: [person, ...counted.words],
      also: [
        [person, ...counted.words.slice(0, -1)],
        [...counted.words, person],
        ...(years === 1 ? [[person, ...lastOf(counted.words)]] : []),
      ],
      en: `${who} is ${countOf(years, 'year')} old`,
      digits: [String(years)],
      why: `The person is in the dative. ${counted.why} Рік is masculine, so 1 and 2 are оди́н and два.`,
    };
  },
};

const time: Topic = {
  pattern: /^([1-9]|1\d|2[0-3]):(00|[1-5]\d)$/,
  example: '7:30',
  instruction: 'Type the time as hour.minutes',
  grammarId: 'time',
  word([hour, minutes], spell) {
    const at = [hour === 11 ? 'об' : spell.word('о'), ...spell.ordinal(hour, 'loc', 'f')];
    const hours = hour <= 12 ? [hour, (hour + 12) % 24] : [hour];
    return {
      words: [
        ...at,
        ...(minutes > 0 ? spell.cardinal(minutes, 'f') : [spell.word('година', 'loc', 'sg')]),
      ],
      also: minutes > 0 ? [] : [at],
      wrongTiles: [
        ...lastOf(spell.ordinal(hour, 'nom', 'f')),
        ...lastOf(spell.cardinal(hour)),
        ...(minutes > 0 ? spell.cardinal(soundAlike(minutes)) : []),
      ],
      en: `At ${hour}:${twoDigits(minutes)}`,
      digits: hours.flatMap(each => [
        `${each}:${twoDigits(minutes)}`,
        `${each}${twoDigits(minutes)}`,
        ...(minutes > 0 ? [] : [String(each)]),
      ]),
      why: 'The hour is an ordinal, whose last word ends in -ій after о (об before a vowel). Minutes are a plain number.',
    };
  },
};

const platform: Topic = {
  pattern: /^([1-9]|[12]\d)$/,
  example: '4',
  instruction: "Type the platform's number",
  grammarId: 'ordinals-dates',
  word([number], spell) {
    const [ordinal, noun] = [
      spell.ordinal(number, 'nom', 'f'),
      spell.word('платформа', 'nom', 'sg'),
    ];
    return {
      words: [...ordinal, noun],
      also: [[noun, ...ordinal]],
      wrongTiles: [
        ...lastOf(spell.ordinal(number, 'nom', 'm')),
        ...lastOf(spell.ordinal(number === 1 ? 5 : number - 1, 'nom', 'f')),
      ],
      en: `Platform ${number}`,
      digits: [String(number)],
      why: 'A platform is named by an ordinal, which is feminine to agree with платфо́рма.',
    };
  },
};

const date: Topic = {
  pattern: /^([1-9]|[12]\d|3[01])\/([1-9]|1[0-2])$/,
  example: '24/8',
  instruction: 'Type the date as day.month',
  grammarId: 'ordinals-dates',
  word([day, month], spell) {
    const [lemma = '', name = ''] = MONTHS[month - 1] ?? [];
    return {
      words: [...spell.ordinal(day, 'nom', 'n'), spell.word(lemma, 'gen')],
      wrongTiles: [
        ...lastOf(spell.ordinal(day, 'nom', 'm')),
        ...lastOf(spell.cardinal(day)),
        spell.word(lemma, 'nom'),
      ],
      en: `${day} ${name}`,
      digits: [`${day}.${twoDigits(month)}`, `${day}${twoDigits(month)}`],
      why: 'The last word of the day is a neuter ordinal, as число́ is understood. The month is in the genitive.',
    };
  },
};

export const TOPICS: Record<NumberTopic, Topic> = { price, time, platform, age, date };
