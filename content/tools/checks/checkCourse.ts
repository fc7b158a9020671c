import type { CompiledCourse } from '../compile/course';
import { causesFirst, type Finding, tidyFindings } from '../findings';
import { Vocabulary } from '../lexicon/Vocabulary';
import { type Figures, measureTeaching } from '../teaching/figures';
import { checkWordings } from './better';
import { checkClips } from './clips';
import { checkEuphony } from './euphony';
import type { Speller } from './hunspell';
import { checkIdsFile, checkPublishedIds } from './publishedIds';
import { checkLessons } from './lessons';
import { checkLetterOrder, checkWordOrder } from './order';
import { checkOrthography } from './orthography';
import { checkRecalls } from './recalls';
import { checkReference, type ReferenceShares } from './reference';
import type { ReferenceTables } from './referenceTables';
import { checkRules } from './rules';
import { checkSpelling } from './spelling';
import { checkStress } from './stress';
import { checkTeaching } from './teaching';

export interface CheckOptions {
  speller?: Speller;
  reference?: ReferenceTables;
  /** False leaves out missing clips. */
  audio?: boolean;
  /** True lets ids.txt be missing, since it is about to be written. */
  recordsIds?: boolean;
}

function applyExceptions(findings: Finding[], course: CompiledCourse, allChecksRan: boolean) {
  const excuse = ({ excusable, word }: Finding) => (excusable ? word?.toLowerCase() : undefined);
  const exceptions = course.exceptions.map(field => ({ field, word: field.text().toLowerCase() }));
  const listed = new Set<string | undefined>(exceptions.map(({ word }) => word));
  const needed = new Set(findings.map(excuse));
  const unused = allChecksRan ? exceptions.filter(({ word }) => !needed.has(word)) : [];
  return [
    ...findings.filter(finding => !listed.has(excuse(finding))),
    ...unused.map(({ field }) => ({
      ...field.place(),
      message: `No check objects to "${field.text()}". Remove this exception.`,
    })),
  ];
}

/** Every mistake in the course, the compiler's included. */
export function checkCourse(
  course: CompiledCourse,
  { speller, reference, audio = true, recordsIds = false }: CheckOptions = {},
): { findings: Finding[]; figures: Figures; shares?: ReferenceShares } {
  const { lexicon, untaught, outlines } = course;
  const entries = [...lexicon.entries, ...untaught];
  const vocabulary = new Vocabulary(entries);
  const { findings: miswritten, running } = checkOrthography(course);
  const unlisted = running.filter(({ word }) => vocabulary.containing(word).length === 0);
  const compared = reference && checkReference(lexicon.entries, unlisted, reference);
  const inOrder = [...outlines, ...course.unitEndOutlines].sort(
    (a, b) => a.unitOrder - b.unitOrder,
  );
  const figures = measureTeaching(course);
  const findings = [
    ...course.findings,
    ...miswritten,
    ...(speller ? checkSpelling(entries, unlisted, speller) : []),
    ...checkStress(running, vocabulary),
    ...checkWordings(course),
    ...checkEuphony(course),
    ...checkRules(course),
    ...checkRecalls(course),
    ...checkLetterOrder(outlines),
    ...checkWordOrder(inOrder, lexicon),
    ...checkLessons(outlines, lexicon),
    ...checkTeaching(course, figures),
    ...(recordsIds ? [] : checkIdsFile(course)),
    ...checkPublishedIds(course),
    ...(compared?.findings ?? []),
    // Compared apart, so that the shares count only what is taught.
    ...(reference ? checkReference(untaught, [], reference).findings : []),
    ...(audio ? checkClips(course) : []),
  ];
  const allChecksRan = Boolean(speller && reference) && course.isWhole;
  return {
    findings: tidyFindings(causesFirst(applyExceptions(findings, course, allChecksRan))),
    figures,
    shares: compared?.shares,
  };
}
