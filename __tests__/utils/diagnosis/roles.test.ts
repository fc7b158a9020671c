import { readFileSync } from 'node:fs';

import { ROLES_FILE } from '../../../content/tools/paths';
import { findChangedLines, rolesLine, sentencesOf } from '../../../content/tools/roles/snapshot';
import { course } from '../../support/course';
import { dictionary } from './support';

test('the course is read as roles.txt records (`npm run content:roles` rewrites it)', () => {
  const recorded = readFileSync(ROLES_FILE, 'utf8');
  expect(recorded).toContain(' object < ');
  expect(findChangedLines(recorded, sentencesOf(course()), dictionary)).toEqual([]);
});

describe('a recorded line', () => {
  const sentence = "Я п'ю ка́ву.";
  const now = "Я[nom subject < п'ю] п'ю[doer < я] ка́ву[acc object < п'ю].";
  const was = now.replace('object', 'request');

  test('gives the case, the role and its cause', () => {
    expect(rolesLine(sentence, dictionary)).toBe(now);
  });

  test('is reported once its sentence is read differently', () => {
    expect(findChangedLines(`${was}\r\n`, [sentence], dictionary)).toEqual([{ was, now }]);
  });

  test('is not reported for a sentence that has gone, or a word that has come', () => {
    expect(findChangedLines(was, ['Це ка́ва.'], dictionary)).toEqual([]);
    const unknown = now.replace("acc object < п'ю", '?');
    expect(findChangedLines(unknown, [sentence], dictionary)).toEqual([]);
  });
});
