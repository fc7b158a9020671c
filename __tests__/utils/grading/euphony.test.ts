import { explain } from '../../../src/utils/diagnosis/explain';
import { easyToSay, EUPHONY } from '../../../src/utils/grading/euphony';
import { grade } from '../../../src/utils/grading/grade';
import { swapNote } from '../../../src/utils/grading/hint';
import { normalize, normalizeWords } from '../../../src/utils/grading/normalize';
import { inFrame } from '../../../src/utils/grading/readings';
import { course } from '../../support/course';
import { dictionary, twins } from '../diagnosis/support';

const noteOn = (accepted, answer) => swapNote(grade({ accepted: [accepted] }, answer, twins).swaps);

test.each([
  ['Я була́ у Карпа́тах', 'я була в Карпатах'],
  ['Я працю́ю у четве́р', 'я працюю в четвер'],
  ['Він у Євро́пі', 'він в Європі'],
  ['Вона́ в кварти́рі', 'вона у квартирі'],
  ['Ма́ма і та́то', 'мама й тато'],
  ['Брат і сестра́', 'брат та сестра'],
  ['Ка́ва з цу́кром', 'кава із цукром'],
  ['Чай із молоко́м', 'чай з молоком'],
  ['Я зі шко́ли', 'я із школи'],
  ['Вчо́ра був дощ', 'учора був дощ'],
  ['Я вчу́ся', 'я вчусь'],
  ['Нема́є ча́су', 'нема часу'],
  ['Це мій внук', 'це мій онук'],
  ['Він вдо́ма', 'він удома'],
])('%s typed as %s needs no note', (accepted, answer) => {
  expect(noteOn(accepted, answer)).toBeUndefined();
});

test.each([
  ['Він у Ки́єві', 'він в Києві', 'у is more usual than в'],
  ['Живу́ у Льво́ві', 'живу в Львові', 'у is more usual than в'],
  ['Так, у ме́не є', 'так в мене є', 'у is more usual than в'],
  ['Він в Оде́сі', 'він у Одесі', 'в is more usual than у'],
  ['Ти і я', 'ти й я', 'і is more usual than й'],
  ['Брат та сестра́', 'брат й сестра', 'та is more usual than й'],
  ['Окса́на й Е́мма', 'Оксана і Емма', 'й is more usual than і'],
  ['Я з Кана́ди', 'я із Канади', 'з is more usual than із'],
  ['Він з Ки́єва', 'він зі Києва', 'із is more usual than зі'],
  ['Ході́мо зі мно́ю', 'ходімо з мною', 'зі is more usual than з'],
  ['Вона́ вдо́ма', 'вона удома', 'вдо́ма is more usual'],
  ['Він іде́', 'він йде', 'іде́ is more usual than йде'],
])('%s typed as %s is told that %s', (accepted, answer, note) => {
  expect(noteOn(accepted, answer)).toBe(`Here ${note}.`);
});

test('the euphony module’s right answers are easy to say, and its wrong twins are not', () => {
  const { miniExercises } = course().grammar.find(({ id }) => id.endsWith('euphony'));
  for (const { frame, accepted, options } of miniExercises) {
    const [before, after] = [normalizeWords(frame.before).at(-1), normalizeWords(frame.after)[0]];
    const easy = easyToSay(accepted[0], accepted[0], { before, after });
    expect(options.filter(word => easy.includes(word))).toEqual(accepted);
  }
});

test('beside a dash, a twin that is easy to say with or without the pause gets no note', () => {
  expect(noteOn('А сестра́ — у че́рвні', 'а сестра в червні')).toBeUndefined();
  expect(noteOn('А сестра́ — в че́рвні', 'а сестра у червні')).toBeUndefined();
  expect(noteOn('А брат — у че́рвні', 'а брат в червні')).toBeDefined();
});

describe('each twin of each word of each exercise', () => {
  const { lessons, grammar, culture } = course();
  const groups = [...course().twins, ...EUPHONY];
  const attempts = [
    ...lessons.flatMap(lesson => lesson.exercises),
    ...grammar.flatMap(module => module.miniExercises),
    ...culture.flatMap(item => item.quiz),
  ]
    .filter(exercise => inFrame(exercise, exercise.accepted[0]) === exercise.phrase.uk)
    .flatMap(exercise =>
      exercise.accepted.slice(0, 12).flatMap(accepted => {
        const words = normalizeWords(accepted);
        return words.flatMap((word, place) =>
          (groups.find(group => group.includes(word)) ?? [])
            .filter(twin => twin !== word)
            .map(twin => ({ exercise, answer: words.with(place, twin).join(' ') })),
        );
      }),
    )
    .map(attempt => ({ ...attempt, verdict: grade(attempt.exercise, attempt.answer, twins) }))
    .filter(({ verdict }) => verdict.correct && verdict.swaps.length > 0);

  /** The module's rules again, as sentences that no note may lead to. */
  const CLUMSY = [
    /[^аеєиіїоуюя] [вй] [^аеєиіїоуюя]/,
    /[аеєиіїоуюя] [уі] [аеиіоу]/,
    /[аеєиіїоуюя] у [бжлмнпрчш][аеиіоуя]/,
    / в (?:в|ф|льв)/,
    / й [яюєї]/,
    / з (?:шк|ст|льв)/,
    / (?:із|зі) [аеиіоу]/,
  ];

  test('gets no note that leads to a clumsy sentence', () => {
    const advised = attempts.flatMap(({ exercise, answer, verdict }) => {
      const words = normalizeWords(inFrame(exercise, answer));
      const written = inFrame(exercise, verdict.matched).split(/\s+(?:— )?/);
      return verdict.swaps
        .filter(({ better }) => better)
        .map(({ index, better }) => {
          const before = /[,.!?:…]$/.test(written[index - 1]) ? '' : words[index - 1];
          return [before, normalize(better), words[index + 1]].join(' ');
        });
    });
    expect(advised.length).toBeGreaterThan(100);
    expect(advised.filter(words => CLUMSY.some(pattern => pattern.test(words)))).toEqual([]);
  });

  test('is glossed as it was typed, with its meaning if the lexicon has the word', () => {
    const isListed = word => dictionary.lookUp(word.replace(/сь$/, 'ся')).length > 0;
    const wrong = attempts.filter(attempt => {
      const { glosses } = explain(attempt, dictionary, twins);
      const shown = normalize(glosses.map(({ word }) => word).join(' '));
      const typed = normalize(inFrame(attempt.exercise, attempt.answer));
      const isUnknown = attempt.verdict.swaps.some(
        swap =>
          glosses.some(({ word, meaning }) => normalize(word) === swap.typed && !meaning) &&
          (!swap.typed.endsWith('сь') || isListed(swap.typed)),
      );
      return shown !== typed || isUnknown;
    });
    expect(wrong.map(({ answer }) => answer)).toEqual([]);
  });
});
