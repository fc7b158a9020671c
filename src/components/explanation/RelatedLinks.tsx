import { StackActions, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';

import { usePart } from '../../store/course/usePart';
import type { Exercise } from '../../utils/course/lesson';
import { CardList } from '../Card';
import { LinkRow } from '../LinkRow';

interface Props {
  exercise: Pick<Exercise, 'grammarId' | 'cultureId'>;
  onLeave: () => void;
}

/** An exercise's grammar module and cultural note. Each opens above the lesson, which waits. */
export function RelatedLinks({ exercise, onLeave }: Props): ReactElement | null {
  const navigation = useNavigation();
  const grammar = usePart('grammar')?.find(({ id }) => id === exercise.grammarId);
  const note = usePart('culture')?.find(({ id }) => id === exercise.cultureId);
  if (!grammar && !note) return null;

  function open(screen: 'GrammarModule' | 'CultureNote', id: string) {
    onLeave();
    navigation.dispatch(StackActions.push(screen, { id }));
  }

  return (
    <CardList>
      {grammar && (
        <LinkRow
          icon={BookOpen}
          overline="Grammar"
          title={grammar.title}
          onPress={() => open('GrammarModule', grammar.id)}
        />
      )}
      {note && (
        <LinkRow
          icon={Wheat}
          overline="Culture"
          title={note.title}
          detail={note.summary}
          onPress={() => open('CultureNote', note.id)}
        />
      )}
    </CardList>
  );
}
