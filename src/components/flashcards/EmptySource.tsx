import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Source } from '../../store/words/sources';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** Says how a source of cards gets its first words. */
export function EmptySource({ source: { kind, id = '' } }: { source: Source }): ReactElement {
  const navigation = useNavigation();
  const openTab = (screen: string) => () =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen }));

  switch (kind) {
    case 'saved':
      return (
        <EmptyState
          title="Nothing saved yet"
          message="Open any word and tap Save. It will wait for you here."
        >
          <Button label="Browse words" onPress={openTab('Vocabulary')} />
        </EmptyState>
      );
    case 'deck':
      return (
        <EmptyState
          title="This deck is empty"
          message="Add words that you want to practise together."
        >
          <Button label="Add words" onPress={() => navigation.navigate('DeckWords', { id })} />
        </EmptyState>
      );
    case 'unit':
      return (
        <EmptyState
          title="No words yet"
          message="This unit’s words arrive as you reach its lessons."
        >
          <Button label="Go to the course" onPress={openTab('CourseMap')} />
        </EmptyState>
      );
  }
}
