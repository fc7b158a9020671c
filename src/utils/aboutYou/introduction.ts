import {
  GENDER_TOPIC,
  SPEAKER_GENDERS,
  type OwnSentence,
  type SpeakerGender,
  type Topic,
  type TopicOption,
} from '../course/aboutYou';
import type { Phrase } from '../course/common';
import type { RecordOf } from '../progress/records';

export type TopicAnswer = Pick<RecordOf<'about'>, 'choices' | 'text'>;

/** What decides a learner's sentences. */
export interface Learner {
  /** By topic id. A topic that was left out has no choices. */
  answers: Partial<Record<string, TopicAnswer>>;
  doneLessons: ReadonlySet<string>;
}

/** One sentence of the introduction, with the host's question that it answers. */
export interface Line extends OwnSentence {
  id: string;
  question: Phrase;
  why: string;
  grammarId: string | null;
  /** Follows the sentence. It is the learner's own text, so it has no clip. */
  name?: string;
}

export const genderOf = ({ answers }: Pick<Learner, 'answers'>): SpeakerGender | undefined =>
  SPEAKER_GENDERS.find(gender => answers[GENDER_TOPIC]?.choices.includes(gender));

export const isOpen = ({ questions }: Topic, { doneLessons }: Learner): boolean =>
  questions.some(({ lessonId }) => doneLessons.has(lessonId));

/** In the order in which they were chosen. An option that the course has dropped is left out. */
export const chosenOptions = ({ options, most }: Topic, choices: string[] = []): TopicOption[] =>
  [...new Set(choices)]
    .flatMap(id => options.find(option => option.id === id) ?? [])
    .slice(0, most);

/**
 * The first choice answers the latest question that is open, the second the one before, and so on.
 * So sentences get longer with the course, and three likes are said in three ways.
 */
export function linesOf(topic: Topic, answer: TopicAnswer | undefined, learner: Learner): Line[] {
  const gender = genderOf(learner);
  if (!gender || (topic.typed && !answer?.text)) return [];
  const open = topic.questions.filter(({ lessonId }) => learner.doneLessons.has(lessonId));
  return chosenOptions(topic, answer?.choices).flatMap((option, rank) => {
    const lines = open.flatMap(({ id, asked, why, grammarId }): Line[] => {
      const reply = option.answers.find(({ questionId }) => questionId === id);
      if (!reply) return [];
      return [
        {
          ...reply.said[gender],
          id: `about-you.${topic.id}.${id}.${option.id}`,
          question: asked[gender],
          why: reply.why ?? why,
          grammarId,
          name: topic.typed ? answer?.text : undefined,
        },
      ];
    });
    return lines[Math.max(0, lines.length - 1 - rank)] ?? [];
  });
}

export const introductionOf = (topics: readonly Topic[], learner: Learner): Line[] =>
  topics.flatMap(topic => linesOf(topic, learner.answers[topic.id], learner));

/** The first open topic that the learner has neither answered nor left out. */
export function nextTopicId(topics: readonly Topic[], learner: Learner): string | undefined {
  if (!genderOf(learner)) return GENDER_TOPIC;
  return topics.find(topic => isOpen(topic, learner) && !learner.answers[topic.id])?.id;
}

/** The sentence as it is shown: its closing "…" gives way to the name. */
export function phraseOf({ phrase, name }: Line): Phrase {
  if (name === undefined) return phrase;
  const named = (text: string) => `${text.replace(/…$/, '')} ${name}`;
  return { ...phrase, uk: named(phrase.uk), en: named(phrase.en) };
}
