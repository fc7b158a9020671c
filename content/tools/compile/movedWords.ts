import type { Lesson } from '../../../src/utils/course/lesson';
import type { Compilation } from './Compilation';

const MOVED_WORDS_FILE = 'moved-words.yaml';

/** Gives each lesson the words that it used to teach. */
export function addFormerWords(lessons: Lesson[], { source, ids }: Compilation): void {
  if (!source.has(MOVED_WORDS_FILE)) return;
  for (const [key, list] of source.yaml(MOVED_WORDS_FILE).entries()) {
    const lessonId = ids.refer('lesson', key);
    const place = lessons.findIndex(({ id }) => id === lessonId);
    const lesson = lessons[place];
    if (!lesson) continue;
    lesson.formerWordIds = list.items().map(field => {
      const wordId = ids.refer('word', field);
      if (lessons.findIndex(({ wordIds }) => wordIds.includes(wordId)) >= place) {
        field.report(
          `No lesson before "${lessonId}" teaches "${wordId}". Move it, or remove it here.`,
        );
      }
      return wordId;
    });
  }
}
