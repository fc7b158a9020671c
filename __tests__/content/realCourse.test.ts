import { checkCourse } from '../../content/tools/checks/checkCourse';
import { loadSpeller } from '../../content/tools/checks/hunspell';
import { compileCourse } from '../../content/tools/compile/course';
import { formatFindings } from '../../content/tools/findings';
import { course } from '../support/course';
import { runTool } from './support/courses';

const AUDIO_BUDGET_MB = 150;

test('the course compiles with no finding', async () => {
  const { findings } = checkCourse(compileCourse(), { speller: await loadSpeller(), audio: false });
  expect(formatFindings(findings)).toBe('');
});

test('the guide to a first poem shows its fifteen lines', () => {
  const { body } = course().guides.find(({ id }) => id === 'first-poem');
  expect(body.match(/^> \S/gm)).toHaveLength(15);
});

test('every clip of the course decodes and is not silent, within the budget', () => {
  const { status, output } = runTool('audio', ['--verify']);
  expect({ status, output: output.slice(0, 2000) }).toMatchObject({ status: 0 });
  expect(Number(/([\d.]+) MB/.exec(output)?.[1])).toBeLessThan(AUDIO_BUDGET_MB);
}, 600_000);
