import { join } from 'node:path';

import type { Report } from '../../../src/utils/contract/reports';
import type { Exercise } from '../../../src/utils/course/lesson';
import type { CompiledCourse } from '../compile/course';
import { authoredId } from '../compile/culture';
import type { Place } from '../findings';
import { NUMBERS_FILE } from '../numbers/readNumbers';

export interface Trace {
  place?: Place;
  /** The exercise's text in the course. Absent if that is no longer what the learner saw. */
  text?: string;
}

/** Finds the line of the course's source that a reported exercise comes from. */
export class Tracer {
  private readonly exercises: Map<string, Exercise>;
  private readonly placesOfText = new Map<string, Place[]>();

  constructor(private readonly course: CompiledCourse) {
    const { lessons, grammar, culture } = course.pack;
    const exercises = [
      ...lessons.flatMap(lesson => lesson.exercises),
      ...grammar.flatMap(module => module.miniExercises),
      ...culture.flatMap(item => item.quiz),
    ];
    this.exercises = new Map(exercises.map(exercise => [exercise.id, exercise]));
    for (const { field, text, language } of course.passages) {
      if (language !== 'uk') continue;
      if (!this.placesOfText.get(text)?.push(field.place()))
        this.placesOfText.set(text, [field.place()]);
    }
  }

  trace({ exerciseId, phrase }: Pick<Report, 'exerciseId' | 'phrase'>): Trace {
    const exercise = this.exercises.get(exerciseId);
    const authored = this.course.placeOf('exercise', authoredId(exerciseId));
    if (authored) return { place: authored, text: exercise?.phrase.uk };

    // The rest are made from a sentence, which may be written in several files.
    const owner = this.ownerOf(exerciseId);
    const places = this.placesOfText.get(phrase) ?? [];
    const near = places.find(({ file, line }) => file === owner?.file && line >= owner.line);
    const place = near ?? this.headwordOf(phrase) ?? places[0];
    return place ? { place, text: phrase } : { place: owner };
  }

  private headwordOf(text: string): Place | undefined {
    const word = this.course.pack.words.find(({ stressed }) => stressed === text);
    return word && this.course.placeOf('word', word.id);
  }

  /** The option of About you, conversation or lesson that a generated id starts with. */
  private ownerOf(exerciseId: string): Place | undefined {
    const { placeOf } = this.course;
    const [first = '', second = '', , fourth] = exerciseId.split('.');
    switch (first) {
      case 'about-you':
        return placeOf('option', `${second}.${fourth}`);
      case 'numbers':
        return { file: join(this.course.sourceDir, NUMBERS_FILE), line: 1 };
      case 'talk':
        // A role-play's id has its lesson's, and two numbers more than a conversation's.
        return placeOf(exerciseId.split('.').length > 4 ? 'lesson' : 'conversation', second);
      default:
        return placeOf('lesson', first);
    }
  }
}
