import { type Level, levelSchema } from '../../../src/utils/course/common';
import type { Unit } from '../../../src/utils/course/lesson';
import type { Ability, CourseLevel } from '../../../src/utils/course/level';
import type { Field } from '../source/Field';
import { readArticles } from './articles';
import type { Compilation } from './Compilation';

/** The `level` of a unit.yaml. */
export const readLevel = (unit: Field): Level =>
  unit.optional('level')?.oneOf(levelSchema.options) ?? 'A1';

/** The level of the unit whose folder has this name, if there is one. */
export function levelOfFolder(name: string, { source }: Compilation): Level | undefined {
  const path = `units/${name}/unit.yaml`;
  return source.has(path) ? readLevel(source.yaml(path)) : undefined;
}

export function readLevels(units: Unit[], course: Compilation): CourseLevel[] {
  const levelOf = new Map(units.flatMap(unit => unit.lessonIds.map(id => [id, unit.level])));

  return readArticles('levels', 'level', ['abilities', 'advice'], course).flatMap(
    ([article, root]) => {
      const level = levelSchema.options.find(name => name.toLowerCase() === article.id);
      if (!level) root.report('Name this file after its level: a1.yaml, a2.yaml or b1.yaml.');

      function readLessonId(field: Field): string {
        const id = course.ids.refer('lesson', field);
        if (level && (levelOf.get(id) ?? level) !== level) {
          field.report(`"${id}" is not in ${level}. Name a lesson of this level.`);
        }
        return id;
      }
      const readAbility = (field: Field): Ability => ({
        text: course.prose(field.allow(['can', 'lessons']).get('can')),
        lessonIds: field.get('lessons').items().map(readLessonId),
      });
      const abilities = root.get('abilities').items().map(readAbility);
      const advice = course.markdown(root.get('advice'));
      return level ? { ...article, level, abilities, advice } : [];
    },
  );
}
