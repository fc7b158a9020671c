import type { Phrase } from '../../../src/utils/course/common';
import {
  type PhrasebookEntry,
  type Situation,
  SITUATION_GROUPS,
} from '../../../src/utils/course/phrasebook';
import type { English } from '../english/English';
import type { Field } from '../source/Field';
import { readArticles } from './articles';
import type { Compilation } from './Compilation';
import { expandGenders } from './genders';

const KEYS = ['group', 'order', 'advice', 'phrases', 'announcements'];
const LAST = 1000;

/** A lone word gets the voice that says it clearly, as a headword does. */
function readPhrase(field: Field, line: string, course: Compilation): Phrase {
  const [uk = ''] = line.split(/\s+=\s+/);
  return course.phrase(field, line, course.clips.voiceForHeadword(uk));
}

/** `Ukrainian = English`. The Ukrainian may have `(a man's/a woman's)` groups. */
function readForms(field: Field, course: Compilation): Phrase & { woman?: Phrase } {
  const line = field.text();
  const [, uk = '', english = ''] = /^(.*\(.*?)(\s+=\s.*)$/s.exec(line) ?? [];
  if (!uk) return readPhrase(field, line, course);

  const { m, f } = expandGenders(field, uk);
  if (m.length > 1 || f.length > 1 || (m.length === 1 && m[0] === f[0])) {
    field.report("Brackets in a phrase hold a man's form and a woman's: (ра́дий/ра́да).");
  }
  const lineOf = ([text]: string[]) => (text ? text + english : '');
  return {
    ...course.phrase(field, lineOf(m)),
    woman: course.phrase(field, lineOf(f), 'natalia'),
  };
}

function readEntries(map: Field, course: Compilation, english: English): PhrasebookEntry[] {
  return map.entries().map(([key, field]) => {
    const id = key.token();
    course.ids.declare('phrase', id, key);
    const line = field.isMap ? field.allow(['say', 'note', 'replies']).get('say') : field;
    const note = field.optional('note');
    const forms = readForms(line, course);
    return {
      id,
      ...forms,
      note: note && course.prose(note),
      replies: field.list('replies').map(reply => readPhrase(reply, reply.text(), course)),
      keywords: english.keywordsIn(forms.en),
    };
  });
}

export function readPhrasebook(course: Compilation, english: English): Situation[] {
  return readArticles('phrasebook', 'situation', KEYS, course)
    .map(([article, root]) => {
      const [advice, announcements] = [root.optional('advice'), root.optional('announcements')];
      const situation: Situation = {
        ...article,
        group: root.get('group').oneOf(SITUATION_GROUPS) ?? 'travel',
        advice: advice && course.markdown(advice),
        phrases: readEntries(root.get('phrases'), course, english),
        announcements: announcements ? readEntries(announcements, course, english) : [],
      };
      return { situation, order: root.optional('order')?.integer(1, LAST) ?? LAST };
    })
    .sort((a, b) => a.order - b.order)
    .map(({ situation }) => situation);
}
