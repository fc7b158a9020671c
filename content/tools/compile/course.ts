import { join, resolve } from 'node:path';

import { clipsIn } from '../../../src/utils/course/clips';
import { type ContentPack, PACK_FORMAT, packSchema } from '../../../src/utils/course/pack';
import { type Clip, Clips } from '../audio/Clips';
import { readRecordings } from '../audio/recordings';
import { English } from '../english/English';
import { causesFirst, type Finding, tidyFindings } from '../findings';
import type { LexiconEntry } from '../lexicon/entries';
import { type Lexicon, readLexicon } from '../lexicon/Lexicon';
import { findUnlistedTwins } from '../lexicon/twins';
import { readNumbers } from '../numbers/readNumbers';
import { COURSE_DIR, IDS_FILE, recordingsDirOf } from '../paths';
import { listSentences } from '../review/sentences';
import type { Field } from '../source/Field';
import { SourceFolder } from '../source/SourceFolder';
import { readAboutYou } from './aboutYou';
import { readBetter } from './better';
import { Compilation, type Passage, type Recall } from './Compilation';
import { readConversations } from './conversations';
import { listCredits } from './credits';
import { readNotes, readSeasons } from './culture';
import { readGrammar } from './grammar';
import { readGuides } from './guides';
import { listCues } from './handsFree';
import type { Ids } from './Ids';
import { readLevels } from './levels';
import { addFormerWords } from './movedWords';
import type { LessonOutline } from './outline';
import { Patterns } from './Patterns';
import { readPhrasebook } from './phrasebook';
import { readPodcasts } from './podcasts';
import type { StatedRules } from './rules';
import { readStories } from './stories';
import { readUnits } from './units';
import { linkWords } from './words';

export interface CompileOptions {
  sourceDir?: string;
  now?: Date;
}

export interface CompiledCourse {
  /** Valid if there are no findings; otherwise as much as could be read. Its version is 1. */
  pack: ContentPack;
  findings: Finding[];
  sourceDir: string;
  clips: Clip[];
  lexicon: Lexicon;
  /** The words that Explain knows, and that no lesson may use. */
  untaught: LexiconEntry[];
  outlines: LessonOutline[];
  /** What each conversation and story needs taught by the end of its unit. */
  unitEndOutlines: LessonOutline[];
  passages: Passage[];
  recalls: Recall[];
  statedRules: StatedRules[];
  /** Lines of "kind id". */
  ids: string[];
  placeOf: Ids['placeOf'];
  /** The ids that the course has had, from ids.txt. Empty only if that file is missing. */
  publishedIds: string[];
  /** The keys of the exceptions files. */
  exceptions: Field[];
  /** Every file could be read to its end. */
  isWhole: boolean;
}

const readExceptions = (source: SourceFolder): Field[] =>
  source
    .yamlIn('exceptions')
    .map(path => source.yaml(path))
    .flatMap(root => (root.isEmpty ? [] : root.entries()))
    .flatMap(([word, reason]) => (reason.text() ? word : []));

/** Turns the course's YAML into a pack, and reports whatever stands in the way of a valid one. */
export function compileCourse(options: CompileOptions = {}): CompiledCourse {
  const sourceDir = resolve(options.sourceDir ?? COURSE_DIR);
  const now = options.now ?? new Date();
  const findings: Finding[] = [];
  const source = new SourceFolder(sourceDir, findings);
  const recordingsFolder = new SourceFolder(recordingsDirOf(sourceDir), findings);
  const recordings = readRecordings(recordingsFolder);
  const course = new Compilation(source, new Clips(recordings));

  const lexicon = readLexicon(course);
  const { units, lessons, outlines } = readUnits(course, lexicon);
  addFormerWords(lessons, course);
  const english = new English(source);
  const words = linkWords(outlines, lexicon, english);
  const names = lexicon.names.map(({ lexeme }) => lexeme);
  const patterns = new Patterns(course);
  const { untaught } = lexicon;
  const unlisted = [...names, ...untaught.map(({ lexeme }) => lexeme)];
  const topics = readAboutYou(
    lessons.map(({ id }) => id),
    course,
    lexicon,
  );
  const { conversations, conversationOutlines } = readConversations(units, course, lexicon);
  const { stories, storyOutlines } = readStories(units, course);
  const pack: ContentPack = {
    format: PACK_FORMAT,
    version: 1,
    publishedAt: now.toISOString(),
    units,
    levels: readLevels(units, course),
    lessons,
    words,
    names: unlisted,
    twins: [...lexicon.twins],
    better: readBetter(course),
    conversations,
    grammar: readGrammar({ units, lessons }, course, lexicon, patterns),
    guides: readGuides(course),
    stories,
    culture: [...readNotes(course), ...readSeasons(now.getUTCFullYear(), course, lexicon)],
    aboutYou: topics,
    podcasts: readPodcasts(course, lexicon),
    sentences: findings.length > 0 ? [] : listSentences({ lessons, words, names: unlisted }),
    ...listCues({ lessons, words, names }, outlines, course),
    numbers: readNumbers(lessons, words, course),
    phrasebook: readPhrasebook(course, english),
    audio: { bytes: 0 },
    credits: listCredits(course.clips.all, recordings),
  };
  const ukrainian = course.passages.flatMap(it => (it.language === 'uk' ? it.text : []));
  const lexemesOf = (word: string) => lexicon.vocabulary.containing(word).map(it => it.lexeme);
  pack.twins.push(...findUnlistedTwins(ukrainian, lexemesOf));
  for (const key of clipsIn(pack)) pack.audio.bytes += course.bytesOf(key) ?? 0;
  const exceptions = readExceptions(source);
  const publishedIds = source.has(IDS_FILE) ? source.text(IDS_FILE).split('\n') : [];

  course.ids.reportDangling();
  if (findings.length === 0) patterns.markGaps(pack);
  source.reportStrayFiles();
  recordingsFolder.reportStrayFiles();
  for (const { field } of recordings.filter(each => !course.clips.isPlayed(each))) {
    field.report('This recording replaces no clip. Copy the text with its stress marks and "f> ".');
  }
  for (const issue of findings.length ? [] : (packSchema.safeParse(pack).error?.issues ?? [])) {
    const message = `The pack would be invalid at /${issue.path.join('/')}: ${issue.message}.`;
    findings.push({ file: join(sourceDir, 'units'), line: 1, message });
  }

  return {
    pack,
    findings: tidyFindings(causesFirst(findings)),
    sourceDir,
    clips: course.clips.all,
    lexicon,
    untaught,
    outlines,
    unitEndOutlines: [...conversationOutlines, ...storyOutlines],
    passages: course.passages,
    recalls: course.recalls,
    statedRules: course.statedRules,
    ids: course.ids.all,
    placeOf: course.ids.placeOf,
    publishedIds,
    exceptions,
    isWhole: source.damaged.size === 0,
  };
}
