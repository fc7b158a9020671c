import { SPEAKER_GENDERS, type Topic } from '../course/aboutYou';
import { clipsIn } from '../course/clips';
import { genderOf, introductionOf, type Learner } from './introduction';

/**
 * The clips to keep for offline use: the learner's own sentences, and then the lists to choose from.
 * Until a gender is chosen, only the lists that the `nearLessons` open are wanted, in both voices.
 */
export function clipsToKeep(
  topics: readonly Topic[],
  learner: Learner,
  nearLessons: ReadonlySet<string>,
): string[] {
  const gender = genderOf(learner);
  const isWanted = (lessonId: string) =>
    nearLessons.has(lessonId) || (gender !== undefined && learner.doneLessons.has(lessonId));
  const lists = topics.flatMap(({ questions, options }) =>
    questions
      .filter(({ lessonId }) => isWanted(lessonId))
      .flatMap(({ id, asked }) => [
        asked,
        ...options.flatMap(({ answers }) =>
          answers.filter(({ questionId }) => questionId === id).map(({ said }) => said),
        ),
      ]),
  );
  const genders = gender ? [gender] : SPEAKER_GENDERS;
  return clipsIn([
    introductionOf(topics, learner),
    genders.map(each => lists.map(versions => versions[each])),
  ]);
}
