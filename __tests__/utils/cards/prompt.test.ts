import { englishPrompt } from '../../../src/utils/cards/prompt';

test.each([
  [['cat', 'tomcat'], 'cat; tomcat'],
  [['please (in будь ла́ска)'], 'please (in …)'],
])('the meanings %j are asked as %j', (meanings, prompt) => {
  expect(englishPrompt({ meanings })).toBe(prompt);
});
