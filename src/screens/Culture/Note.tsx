import type { ReactElement } from 'react';

import { Article } from '../../components/Article';
import { PhraseList } from '../../components/audio/PhraseList';
import { Loading } from '../../components/Loading';
import { Markdown } from '../../components/Markdown';
import { Missing } from '../../components/Missing';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation/routes';
import { useItem } from '../../store/course/useItem';
import { Heritage } from './Heritage';

export function CultureNote({ route }: ScreenProps<'CultureNote'>): ReactElement {
  const note = useItem('culture', route.params.id);
  if (note === undefined) return <Loading />;
  if (note?.kind !== 'note') return <Missing what="note" />;

  return (
    <Article key={note.id} overline="Culture" title={note.title} summary={note.summary}>
      <Markdown>{note.body}</Markdown>
      {note.phrases.length > 0 && (
        <Section title="What to say">
          <PhraseList phrases={note.phrases} />
        </Section>
      )}
      {note.heritageQuery !== null && <Heritage cultureId={note.id} />}
    </Article>
  );
}
