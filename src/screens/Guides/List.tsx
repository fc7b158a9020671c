import type { ReactElement } from 'react';

import { ArticleList } from '../../components/ArticleList';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { usePart } from '../../store/course/usePart';

export function GuideList({ navigation }: ScreenProps<'GuideList'>): ReactElement {
  const guides = usePart('guides');
  if (!guides) return <Loading />;
  return (
    <Screen header={<TopBar title="Reading" />}>
      {guides.length === 0 ? (
        <EmptyState title="No guides yet" message="Look again when the course has been updated." />
      ) : (
        <>
          <Text color="muted">
            Short guides to the Ukrainian that you will see around you. Tap an underlined word in
            any of them to look it up.
          </Text>
          <ArticleList
            articles={guides}
            onOpen={id => navigation.navigate('ReadingGuide', { id })}
          />
        </>
      )}
    </Screen>
  );
}
