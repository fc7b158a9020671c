import fc from 'fast-check';

import { findMarkedWords, findRisingVowel, removeFocus } from '../../content/tools/audio/focus';
import { toIntoned, toSpoken } from '../../content/tools/audio/speech';
import { asLines, compileSample } from './support/courses';
import { COFFEE } from './support/sample';

const intone = (line: string) =>
  toIntoned({ text: removeFocus(line), voice: 'anatol', focus: findMarkedWords(line) });

test.each([
  ['Ти вдо́ма.', 'Ти вдо́ма'],
  ['Ти вдо́ма?', 'Ти ^вдо́ма?'],
  ['Чи ти вдо́ма?', 'Чи ти ^вдо́ма?'],
  ['А чи ти вдо́ма?', 'А чи ти ^вдо́ма?'],
  ['Чай чи ка́ва?', '^Чай чи ка́ва?'],
  ['Де ти?', 'Де ти?'],
  ['О котрі́й годи́ні?', 'О котрі́й годи́ні?'],
  ['Ти щось шука́єш?', 'Ти щось ^шука́єш?'],
  ['Ти ^зна́єш, де він?', 'Ти ^зна́єш, де він?'],
  ['Є чай. У вас ^є ка́ва? Ні?', 'Є чай. У вас ^є ка́ва? ^Ні?'],
])('%s is intoned as %s', (line, intoned) => {
  expect(intone(line)).toBe(intoned);
});

test('intoning changes no word', () => {
  const piece = fc.constantFrom('чи', 'де', '^є', "сім'я́", 'А', 'па-па́', '?', '.', ',', '—', '«');
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const line = pieces.join(' ');
      expect(removeFocus(intone(line))).toBe(toSpoken(removeFocus(line)));
    }),
    { seed: 1 },
  );
});

test.each([
  ['Це ^вода́?', 2],
  ['У вас ^є ка́ва?', 2],
  ['^Мо́жна меню́?', 0],
  ['Де ти?', undefined],
])('%s rises on vowel %s', (sentence, vowel) => {
  expect(findRisingVowel(sentence)).toBe(vowel);
});

describe('a focus mark in the source', () => {
  const asking = (line: string) => compileSample({ 'culture/coffee.yaml': ["Я п'ю ка́ву.", line] });
  const phraseOf = ({ pack }) => pack.culture.find(({ id }) => id === 'coffee').phrases[0];

  test('changes the clip and not the text', () => {
    const [unmarked, last, first] = ["Я п'ю ка́ву?", "Я п'ю ^ка́ву?", "Я ^п'ю ка́ву?"].map(line =>
      phraseOf(asking(line)),
    );
    expect(last).toEqual(unmarked);
    expect(first.uk).toBe(unmarked.uk);
    expect(first.audioKey).not.toBe(unmarked.audioKey);
  });

  test('may stand before a gap', () => {
    const { pack, clips, findings } = compileSample({
      [COFFEE]: ["Я п'ю _ка́ву_.", "Я ^_п'ю_ ка́ву?"],
    });
    const { frame, phrase } = pack.lessons[1].exercises[3];
    expect(findings).toEqual([]);
    expect(frame).toEqual({ before: 'Я ', after: ' ка́ву?' });
    expect(clips.find(({ key }) => key === phrase.audioKey).utterances[0].text).toContain("^п'ю");
  });

  test.each(["Я ^п'ю ка́ву.", "^Я ^п'ю ка́ву?", "Я п'ю ка́^ву?"])('is refused in %s', line => {
    const { findings, sourceDir } = asking(line);
    expect(asLines(findings, sourceDir)).toEqual([expect.stringContaining('Put "^" before')]);
  });
});
