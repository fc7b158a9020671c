import { writeFileSync } from 'node:fs';
import { relative } from 'node:path';

import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { compileCourse } from '../compile/course';
import { ROLES_FILE } from '../paths';
import { rolesLine, sentencesOf } from '../roles/snapshot';
import { count, reportFindings, run } from './command';

run(async () => {
  const { pack, findings } = compileCourse();
  if (findings.length > 0) return reportFindings(findings);
  const dictionary = dictionaryOf(pack);
  const lines = sentencesOf(pack).map(sentence => `${rolesLine(sentence, dictionary)}\n`);
  writeFileSync(ROLES_FILE, lines.join(''));
  console.log(`Wrote ${count(lines.length, 'sentence')} to ${relative('.', ROLES_FILE)}.`);
});
