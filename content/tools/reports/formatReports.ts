import type { ReceivedReport } from '../../../server/reports/readReports';
import { PROBLEM_LABELS } from '../../../src/utils/reports/problems';
import { countOf } from '../../../src/utils/text/count';
import { formatPlace } from '../findings';
import { quote } from './quote';
import type { Tracer } from './Tracer';

type Group = [ReceivedReport, ...ReceivedReport[]];

function groupBy(reports: ReceivedReport[], keyOf: (report: ReceivedReport) => string): Group[] {
  const groups = new Map<string, Group>();
  for (const report of reports) {
    if (!groups.get(keyOf(report))?.push(report)) groups.set(keyOf(report), [report]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length || learnersIn(b) - learnersIn(a));
}

const learnersIn = (reports: ReceivedReport[]) => new Set(reports.map(({ userId }) => userId)).size;

/** Reports of one problem with one answer share a line, and their notes follow it. */
function describeComplaint(reports: Group): string[] {
  const [{ problem, answer, receivedAt }] = reports;
  const day = new Date(receivedAt).toISOString().slice(0, 10);
  const answered = answer === undefined ? '' : `, answered ${quote(answer)}`;
  return [
    `    ${reports.length} × ${PROBLEM_LABELS[problem]} (last on ${day})${answered}`,
    ...reports.flatMap(({ note }) => (note ? `        Note: ${quote(note)}` : [])),
  ];
}

/** The review asks about one sentence in several ways, and an editor may have reworded an exercise. */
const describeQuestion = (reports: Group): string[] => [
  `  Asked: ${quote(reports[0].question)}, expecting ${quote(reports[0].expected)}`,
  ...groupBy(reports, ({ problem, answer }) => JSON.stringify([problem, answer])).flatMap(
    describeComplaint,
  ),
];

function describeExercise(reports: Group, tracer: Tracer): string[] {
  const [newest] = reports;
  const { place, text } = tracer.trace(newest);
  const tally = `${countOf(reports.length, 'report')} from ${countOf(learnersIn(reports), 'learner')}`;
  return [
    `${newest.exerciseId}: ${tally}`,
    `  ${place ? formatPlace(place) : 'Not in this course'}`,
    text === undefined ? `  Was: ${quote(newest.phrase)}` : `  Text: ${quote(text)}`,
    ...groupBy(reports, ({ question, expected }) => JSON.stringify([question, expected])).flatMap(
      describeQuestion,
    ),
  ];
}

/** By exercise, the most reported first. The reports come newest first. */
export function formatReports(reports: ReceivedReport[], tracer: Tracer): string {
  const exercises = groupBy(reports, ({ exerciseId }) => exerciseId);
  return [
    ...exercises.map(group => describeExercise(group, tracer).join('\n')),
    `${countOf(reports.length, 'report')} on ${countOf(exercises.length, 'exercise')}.`,
  ].join('\n\n');
}
