import { parseArgs } from 'node:util';

import { checkCourse } from '../checks/checkCourse';
import { loadSpeller } from '../checks/hunspell';
import { recordIds } from '../checks/publishedIds';
import { loadReference } from '../checks/referenceTables';
import { publishCourse } from '../publish';
import { run } from './command';

run(async () => {
  const { values } = parseArgs({
    options: { source: { type: 'string' }, reference: { type: 'string' } },
  });
  const speller = await loadSpeller();
  const reference = values.reference ? loadReference(values.reference) : undefined;
  const { version, status } = await publishCourse({
    sourceDir: values.source,
    dataDir: process.env.DATA_DIR || 'data',
    contentDir: process.env.CONTENT_DIR || undefined,
    check(course) {
      const { findings } = checkCourse(course, { speller, reference });
      if (findings.length === 0) recordIds(course);
      return findings;
    },
  });
  console.log(
    status === 'published' ? `Published version ${version}.` : `Version ${version} is up to date.`,
  );
});
