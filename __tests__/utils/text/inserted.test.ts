import { insertedInto } from '../../../src/utils/text/inserted';

test.each([
  ['__ан', '__анн', 'н'],
  ['__кіт', 'м__кіт', 'м'],
  ['__кіт', 'вода', 'вода'],
  ['__кіт', '__кі', ''],
  ['____', '___', ''],
])('%s became %s by "%s"', (before, after, inserted) => {
  expect(insertedInto(before, after)).toBe(inserted);
});
