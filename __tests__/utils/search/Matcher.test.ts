import { English } from '../../../content/tools/english/English';
import { COURSE_DIR } from '../../../content/tools/paths';
import { SourceFolder } from '../../../content/tools/source/SourceFolder';
import { Matcher } from '../../../src/utils/search/Matcher';
import { Job } from '../../../src/utils/steps/Job';

const english = new English(new SourceFolder(COURSE_DIR, []));

const PHRASES = [
  ['Де туале́т?', 'Where is the toilet?'],
  ['Де центр мі́ста?', 'Where is the city centre?'],
  ['Оди́н квито́к, будь ла́ска.', 'One ticket, please.'],
];

const matcher = new Job(
  Matcher.build(PHRASES, ([uk, en]) => ({
    ukrainian: [uk],
    english: [en],
    keywords: english.keywordsIn(en),
  })),
).finish();

test.each([
  ['where', [0, 1]],
  ['where bathroom', [0]],
  ['center', [1]],
  ['downtown', [1]],
  ['1 tickets', [2]],
  ['tiket pleas', [2]],
  ['kvytok', [2]],
  ['туалет де', [0]],
  ['toilet ticket', []],
])('"%s" finds the phrases that have all its words', (query, places) => {
  expect(matcher.findWithEveryWord(query).map(({ item }) => PHRASES.indexOf(item))).toEqual(places);
});
