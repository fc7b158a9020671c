import type { ReactElement } from 'react';

import { ArticleList } from '../../components/ArticleList';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { selectOutline } from '../../store/course/slice';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';

export function GuideList({ navigation }: ScreenProps<'GuideList'>): ReactElement {
  const guides = usePart('guides');
  const { stories } = useAppSelector(selectOutline);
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
      {stories.length > 0 && (
        <Section title="Stories, from the easiest">
          <ArticleList articles={stories} onOpen={id => navigation.navigate('Story', { id })} />
        </Section>
      )}
    </Screen>
  );
}
