import { Fragment, type ReactElement } from 'react';
import { Text as Span } from 'react-native';

import { PhraseRow } from '../../components/audio/PhraseRow';
import { CardList } from '../../components/Card';
import { Section } from '../../components/Section';
import { themed } from '../../components/theme';
import { selectOutline } from '../../store/course/slice';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { selectLessonStates } from '../../store/progress/selectors';
import type { Word } from '../../utils/course/word';
import { chooseExamples, type Example } from '../../utils/words/examples';

function Marked({ uk, marks }: Example): ReactElement {
  const styles = useStyles();
  return (
    <>
      {marks.map(([start, end], index) => (
        <Fragment key={start}>
          {uk.slice(marks[index - 1]?.[1] ?? 0, start)}
          <Span style={styles.form}>{uk.slice(start, end)}</Span>
        </Fragment>
      ))}
      {uk.slice(marks.at(-1)?.[1])}
    </>
  );
}

/** Sentences of the course that use a word, with its form marked in each. */
export function Examples({ word }: { word: Word }): ReactElement | null {
  const { units } = useAppSelector(selectOutline);
  const states = useAppSelector(selectLessonStates);
  const unitOf = (lessonId = '') => units.find(({ lessonIds }) => lessonIds.includes(lessonId));
  const part = usePart(`examples/${unitOf(word.lessonIds[0])?.id}`);
  if (!part) return null;

  const [taughtIn = ''] = word.lessonIds;
  const canRead = ({ lessonId }: Example) =>
    lessonId === taughtIn || states.get(lessonId) !== 'locked';
  const found = part.find(({ id }) => id === word.id)?.examples ?? [];
  // A course that an earlier app stored has only the word's own examples.
  const own = word.examples.map(phrase => ({ ...phrase, lessonId: taughtIn, marks: [] }));
  const examples = found.length > 0 ? chooseExamples(found, canRead) : own;

  return (
    <Section title={examples.length > 1 ? 'Examples' : 'Example'}>
      <CardList first={2}>
        {examples.map(example => {
          const note = canRead(example)
            ? undefined
            : `From unit ${unitOf(example.lessonId)?.order}`;
          return (
            <PhraseRow key={example.uk} phrase={{ ...example, note }}>
              <Marked {...example} />
            </PhraseRow>
          );
        })}
      </CardList>
    </Section>
  );
}

const useStyles = themed(colors => ({
  form: { color: colors.action, textDecorationLine: 'underline' },
}));
