import type { ReactElement } from 'react';

import { Gradually } from '../../components/Gradually';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectWordsById } from '../../store/words/selectors';
import { useLexicon } from '../../store/words/useLexicon';
import { Actions } from './Actions';
import { Examples } from './Examples';
import { WordHeading } from './WordHeading';
import { Forms } from './Forms';
import { Lessons } from './Lessons';
import { Strength } from './Strength';
import { Usage } from './Usage';

/** Opens for any word, reached or not, since reading guides link to words ahead. */
export function WordDetail({ route: { params } }: ScreenProps<'WordDetail'>): ReactElement {
  const lexicon = useLexicon();
  const words = useAppSelector(state => lexicon && selectWordsById(state, lexicon));
  if (!words) return <Loading />;
  const word = words.get(params.id);
  if (!word) return <Missing what="word" />;

  return (
    <Screen key={word.id} header={<TopBar />} footer={<Actions wordId={word.id} />}>
      <Stack gap="sm">
        <WordHeading word={word} />
        <Strength wordId={word.id} />
      </Stack>
      <Usage word={word} partner={word.partnerId ? words.get(word.partnerId) : undefined} />
      <Examples word={word} />
      <Gradually first={0}>
        <Forms word={word} />
        <Lessons ids={word.lessonIds} />
      </Gradually>
    </Screen>
  );
}
