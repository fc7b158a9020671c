import type { Option } from '../../components/ChoiceGroup';
import type { SpeakerGender, Topic } from '../../utils/course/aboutYou';
import type { Outline } from '../../utils/course/parts';

export const GENDER_OPTIONS: Option<SpeakerGender>[] = [
  { value: 'm', label: 'Masculine', detail: 'As a man says it: я студе́нт, я був' },
  { value: 'f', label: 'Feminine', detail: 'As a woman says it: я студе́нтка, я була́' },
];

/** “My name is”, in unit 3. */
export function whereItOpens(topic: Topic | undefined, outline: Outline): string | undefined {
  const lesson = outline.lessons.find(({ id }) => id === topic?.questions[0]?.lessonId);
  const unit = outline.units.find(({ id }) => id === lesson?.unitId);
  return lesson && unit && `“${lesson.title}”, in unit ${unit.order}`;
}
