import type { ReactElement } from 'react';

import { Gradually } from '../../components/Gradually';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { Actions } from './Actions';
import { Examples } from './Examples';
import { WordHeading } from './WordHeading';
import { Forms } from './Forms';
import { Lessons } from './Lessons';
import { Strength } from './Strength';
import { Usage } from './Usage';

/** Opens for any word, reached or not, since reading guides link to words ahead. */
export function WordDetail({ route: { params } }: ScreenProps<'WordDetail'>): ReactElement {
  const lexicon = usePart('lexicon');
  const hasRecords = useAppSelector(state => state.progress.status === 'complete');
  if (!lexicon || !hasRecords) return <Loading />;
  const find = (id?: string) => lexicon.words.find(each => each.id === id);
  const word = find(params.id);
  if (!word) return <Missing what="word" />;

  return (
    <Screen key={word.id} header={<TopBar />} footer={<Actions wordId={word.id} />}>
      <Stack gap="sm">
        <WordHeading word={word} />
        <Strength wordId={word.id} />
      </Stack>
      <Usage word={word} partner={find(word.partnerId)} />
      <Examples word={word} />
      <Gradually first={0}>
        <Forms word={word} />
        <Lessons ids={word.lessonIds} />
      </Gradually>
    </Screen>
  );
}
