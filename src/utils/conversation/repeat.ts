import { grade, type Twins } from '../grading/grade';

export const repeatRequest = ({ informal }: { informal: boolean }): string =>
  informal ? 'Повтори́, будь ла́ска' : 'Повторі́ть, будь ла́ска';

const APOLOGIES = ['', 'вибачте', 'вибач', 'перепрошую'].flatMap(sorry => [
  sorry,
  `${sorry} не розумію`,
  `${sorry} я не розумію`,
]);

const REQUESTS = ['повторіть', 'повтори', 'можете повторити', 'можеш повторити'].flatMap(verb =>
  ['', 'повільно', 'повільніше', 'ще раз'].flatMap(how => [
    `${verb} ${how}`,
    `${verb} ${how} будь ласка`,
    `${verb} будь ласка ${how}`,
    `будь ласка ${verb} ${how}`,
  ]),
);

const ASKING = {
  accepted: APOLOGIES.flatMap(apology => REQUESTS.map(request => `${apology} ${request}`)),
};

export const asksToRepeat = (answer: string, twins: Twins): boolean =>
  grade(ASKING, answer, twins).correct;
