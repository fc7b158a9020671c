import { parseArgs } from 'node:util';

import { checkCourse } from '../checks/checkCourse';
import { loadSpeller } from '../checks/hunspell';
import { recordIds } from '../checks/publishedIds';
import { loadReference } from '../checks/referenceTables';
import { compileCourse } from '../compile/course';
import { describeFigures, describeUnits, share } from '../teaching/describe';
import { count, reportFindings, run } from './command';

run(async () => {
  const { values } = parseArgs({
    options: {
      source: { type: 'string' },
      reference: { type: 'string' },
      unit: { type: 'string', multiple: true },
      'no-audio': { type: 'boolean' },
      'record-ids': { type: 'boolean' },
    },
  });
  const course = compileCourse({ sourceDir: values.source });
  const { findings, figures, shares } = checkCourse(course, {
    speller: await loadSpeller(),
    reference: values.reference ? loadReference(values.reference) : undefined,
    audio: !values['no-audio'],
    recordsIds: values['record-ids'],
  });

  reportFindings(findings);
  const { units, lessons, words } = course.pack;
  const sizes = [
    count(units.length, 'unit'),
    count(lessons.length, 'lesson'),
    count(lessons.flatMap(lesson => lesson.exercises).length, 'exercise'),
    count(words.length, 'word'),
    count(course.clips.length, 'clip'),
  ];
  console.log(`Checked ${sizes.join(', ')}.`);
  console.log(describeFigures(figures).join('\n'));
  if (shares) {
    console.log(`Forms that the tables confirm: ${share(shares.confirmedForms, shares.forms)}.`);
    for (const { level, words: listed, covered } of shares.lists)
      console.log(`${level} words covered: ${share(covered, listed)}.`);
  }
  if (values.unit) console.log(describeUnits(values.unit, course, figures).join('\n'));
  if (values['record-ids'] && findings.length === 0) recordIds(course);
});
