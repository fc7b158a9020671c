import { parseArgs } from 'node:util';

import * as z from 'zod';

import { fail } from '../../../server/cli/fail';
import { readConfig } from '../../../server/config';
import { readReports } from '../../../server/reports/readReports';
import { compileCourse } from '../compile/course';
import { formatReports } from '../reports/formatReports';
import { Tracer } from '../reports/Tracer';

async function listReports(): Promise<void> {
  const { values } = parseArgs({
    options: { source: { type: 'string' }, since: { type: 'string', default: '1970-01-01' } },
  });
  if (!z.iso.date().safeParse(values.since).success) {
    throw new Error('Give --since a date, such as 2027-01-31.');
  }
  const { DATA_DIR, DATABASE_URL } = process.env;
  const reports = await readReports(
    readConfig({ DATA_DIR, DATABASE_URL }),
    Date.parse(values.since),
  );
  if (reports.length === 0) return console.log('No reports.');
  console.log(formatReports(reports, new Tracer(compileCourse({ sourceDir: values.source }))));
}

listReports().catch(fail);
