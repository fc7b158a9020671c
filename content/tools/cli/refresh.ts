import { parseArgs } from 'node:util';

import { APPLE_LOOKUP_URL } from '../feeds/apple';
import { refreshFeeds } from '../feeds/refresh';
import { COURSE_DIR } from '../paths';
import { count, reportFindings, run } from './command';

run(async () => {
  const { values } = parseArgs({ options: { source: { type: 'string' } } });
  const { findings, shows, changed } = await refreshFeeds({
    sourceDir: values.source ?? COURSE_DIR,
    appleLookupUrl: process.env.APPLE_LOOKUP_URL || APPLE_LOOKUP_URL,
  });
  reportFindings(findings);
  console.log(`Looked at ${count(shows, 'show')} and updated ${count(changed.length, 'episode')}.`);
});
