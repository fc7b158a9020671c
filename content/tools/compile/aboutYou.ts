import { basename } from 'node:path';

import {
  GENDER_TOPIC,
  type HostQuestion,
  type Topic,
  type TopicOption,
} from '../../../src/utils/course/aboutYou';
import { MAX_CHOICES } from '../../../src/utils/progress/records';
import type { Lexicon } from '../lexicon/Lexicon';
import { ABOUT_YOU_WORDS } from '../lexicon/untaught';
import { Vocabulary } from '../lexicon/Vocabulary';
import type { Field } from '../source/Field';
import type { Compilation } from './Compilation';
import { readAsked, readOwnSentence, type Reading } from './ownSentences';

const FOLDER = 'about-you';
const LAST = 1000;

interface Context extends Reading {
  /** In course order. */
  lessonIds: string[];
}

interface ReadQuestion {
  field: Field;
  question: HostQuestion;
  extra: string[];
}

function readQuestions(map: Field, topicId: string, context: Context): ReadQuestion[] {
  const { course, lessonIds } = context;
  const questions = map.entries().map(([key, field]): ReadQuestion => {
    field.allow(['after', 'ask', 'why', 'grammar', 'extra']);
    course.ids.declare('question', key.token(), key, topicId);
    const grammar = field.optional('grammar');
    const question = {
      id: key.token(),
      lessonId: course.ids.refer('lesson', field.get('after')),
      asked: readAsked(field.get('ask'), context),
      why: course.prose(field.get('why')),
      grammarId: grammar ? course.ids.refer('grammar', grammar) : null,
    };
    return { field, question, extra: field.list('extra').map(tile => course.ukrainian(tile)) };
  });
  const placeOf = ({ question }: ReadQuestion) => lessonIds.indexOf(question.lessonId);
  return questions.sort((a, b) => placeOf(a) - placeOf(b));
}

function readOption(
  [key, field]: [Field, Field],
  topicId: string,
  questions: ReadQuestion[],
  context: Context,
): TopicOption {
  const { course } = context;
  course.ids.declare('option', key.token(), key, topicId);
  field.allow(['label', ...questions.map(({ question }) => question.id)]);
  const answers = questions
    .filter(({ question }, index) => index === 0 || field.has(question.id))
    .map(({ question: { id }, extra }) => {
      const answer = field.get(id);
      const line = answer.isMap ? answer.allow(['say', 'also', 'why']).get('say') : answer;
      const why = answer.optional('why');
      return {
        questionId: id,
        said: readOwnSentence(line, answer.list('also'), extra, context),
        why: why && course.prose(why),
      };
    });
  return { id: key.token(), label: course.prose(field.get('label')), answers };
}

function readTopic(path: string, context: Context): { topic: Topic; order: number } {
  const { course } = context;
  const id = basename(path, '.yaml');
  const root = course.source.yaml(path);
  root.allow(['title', 'order', 'prompt', 'most', 'typed', 'questions', 'options']);
  course.ids.declare('topic', id, root);
  if (id === GENDER_TOPIC) root.report(`The app keeps "${id}" for itself. Rename this file.`);

  const questions = readQuestions(root.get('questions'), id, context);
  const options = root.get('options').entries();
  const typed = root.flag('typed');
  if (typed && options.length > 1) root.get('options').report('A typed topic has one option.');
  const topic = {
    id,
    title: course.prose(root.get('title')),
    prompt: course.prose(root.get('prompt')),
    most: root.optional('most')?.integer(1, MAX_CHOICES) ?? 1,
    typed,
    questions: questions.map(({ question }) => question),
    options: options.map(option => readOption(option, id, questions, context)),
  };
  return { topic, order: root.optional('order')?.integer(1, LAST) ?? LAST };
}

export function readAboutYou(lessonIds: string[], course: Compilation, lexicon: Lexicon): Topic[] {
  const vocabulary = new Vocabulary([...lexicon.entries, ...lexicon.untaught]);
  return course.source
    .yamlIn(FOLDER)
    .filter(path => path !== ABOUT_YOU_WORDS)
    .map(path => readTopic(path, { course, vocabulary, lessonIds }))
    .sort((a, b) => a.order - b.order)
    .map(({ topic }) => topic);
}
