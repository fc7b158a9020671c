import { keyOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { Job } from '../../../src/utils/steps/Job';
import { chooseExamples, collectExamples } from '../../../src/utils/words/examples';
import { course } from '../../support/course';

const { words, sentences } = course();
const collected = new Job(collectExamples(course())).finish();
const examplesOf = word => chooseExamples(collected.get(word.id) ?? [], () => true);
const formOf = ({ uk, marks }) => uk.slice(...marks[0]).toLowerCase();

test('every word has one to five different examples, and most have five', () => {
  const counts = words.map(word => new Set(examplesOf(word).map(({ uk }) => uk)).size);
  expect(words.filter((_, index) => counts[index] === 0).map(({ id }) => id)).toEqual([]);
  expect(Math.max(...counts)).toBe(5);
  expect(counts.filter(count => count === 5).length).toBeGreaterThan(words.length / 2);
});

test('what is marked is a form of the word', () => {
  const wrong = words.flatMap(word => {
    const spellings = [word.stressed, ...(word.twins ?? []), ...word.forms.map(it => it.value)];
    // Either end may have changed for the sound's sake: йду, вчусь.
    const core = text => keyOf(text).replace(/^[увоій]|(?<=с)[яь]$/g, '');
    const cores = new Set(spellings.flatMap(text => text.split(/[ ,]+/)).map(core));
    return examplesOf(word).filter(example => !cores.has(core(formOf(example))));
  });
  expect(wrong).toEqual([]);
});

test('a word shows as many of its forms as the course uses, up to three at least', () => {
  const wrong = words.filter(word => {
    if (word.lemma.includes(' ')) return false;
    const used = sentences.flatMap(({ phrase, words: all }) => {
      const uses = all.filter(({ id }) => id === word.id);
      const isClear = all.length > 1 && uses.length === 1 && !uses[0].homonym;
      return isClear ? phrase.uk.slice(...uses[0].at).toLowerCase() : [];
    });
    return new Set(examplesOf(word).map(formOf)).size < Math.min(3, new Set(used).size);
  });
  expect(wrong.map(({ id }) => id)).toEqual([]);
});

test.each([
  ['мати', 'noun', /mother/i],
  ['мати', 'verb', /\b(have|has|had|got)/i],
  ['ніс', 'noun', /nose/i],
  ['дата', 'noun', /date/i],
  ['другий', 'numeral', /second|two|\b2?2\b/i],
])('the %s that is a %s has no example of a word that looks the same', (lemma, pos, english) => {
  const word = words.find(each => each.lemma === lemma && each.pos === pos);
  expect(collected.get(word.id).filter(({ en }) => !english.test(en))).toEqual([]);
});

test('what the learner can read comes first, and later forms fill the rest', () => {
  const examples = ['а 1', 'а 2', 'а 3', 'а 4', 'б 5', 'в 6', 'г 7'].map(uk => ({
    uk,
    marks: [[0, 1]],
  }));
  const chosen = upTo =>
    chooseExamples(examples, ({ uk }) => Number(uk.at(-1)) <= upTo).map(({ uk }) => uk.at(-1));
  expect(chosen(4).join('')).toBe('12356');
  expect(chosen(7).join('')).toBe('15672');
  expect(chosen(0).join('')).toBe('15672');
});
