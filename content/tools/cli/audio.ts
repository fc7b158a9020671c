import { statSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { makeMissingClips, removeOrphans } from '../audio/makeClips';
import { verifyClips } from '../audio/verifyClips';
import { compileCourse } from '../compile/course';
import { listFiles } from '../files';
import { tidyFindings } from '../findings';
import { audioDirOf } from '../paths';
import { count, reportFindings, run } from './command';

function describeFolder(dir: string): string {
  const sizes = listFiles(dir).map(name => statSync(join(dir, name)).size);
  const megabytes = sizes.reduce((sum, size) => sum + size, 0) / 1e6;
  return `The course has ${count(sizes.length, 'clip')}, ${megabytes.toFixed(1)} MB in all.`;
}

run(async () => {
  const { values } = parseArgs({
    options: { source: { type: 'string' }, verify: { type: 'boolean' } },
  });
  const course = compileCourse({ sourceDir: values.source });
  if (values.verify) {
    reportFindings(tidyFindings([...course.findings, ...(await verifyClips(course))]));
  } else {
    const { made, findings } = await makeMissingClips(course);
    // The clips of a file that does not compile only look unused.
    const removed = course.findings.length === 0 ? removeOrphans(course) : 0;
    reportFindings(tidyFindings([...course.findings, ...findings]));
    console.log(`Made ${count(made, 'clip')} and removed ${removed}.`);
  }
  console.log(describeFolder(audioDirOf(course.sourceDir)));
});
