import type { ReactElement } from 'react';

import { ArticleList } from '../../components/ArticleList';
import { EmptyState } from '../../components/EmptyState';
import { Gradually } from '../../components/Gradually';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { StitchBar } from '../../components/stitch/StitchBar';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { selectOutline } from '../../store/course/slice';
import { usePart } from '../../store/course/usePart';
import { selectIsDone } from '../../store/explore';
import { useAppSelector } from '../../store/hooks';

export function GrammarList({ navigation }: ScreenProps<'GrammarList'>): ReactElement {
  const modules = usePart('grammar');
  const { units } = useAppSelector(selectOutline);
  const isDone = useAppSelector(selectIsDone);
  if (!modules) return <Loading />;

  const done = modules.filter(({ id }) => isDone('grammar', id)).length;
  const groups = units
    .map(unit => ({ unit, members: modules.filter(({ unitId }) => unitId === unit.id) }))
    .filter(({ members }) => members.length > 0);
  return (
    <Screen header={<TopBar title="Grammar" />}>
      {modules.length === 0 ? (
        <EmptyState
          title="No modules yet"
          message="The lessons explain each pattern as it comes."
        />
      ) : (
        <Stack gap="sm">
          <Text color="muted">In the order that the lessons use them. Read any, at any time.</Text>
          <StitchBar label="Modules done" value={done} max={modules.length} color="correct" />
          <Text preset="label" color="muted">{`${done} of ${modules.length} done`}</Text>
        </Stack>
      )}
      <Gradually first={2}>
        {groups.map(({ unit, members }) => (
          <Section key={unit.id} title={`Unit ${unit.order} · ${unit.title}`}>
            <ArticleList
              articles={members}
              isDone={id => isDone('grammar', id)}
              onOpen={id => navigation.navigate('GrammarModule', { id })}
            />
          </Section>
        ))}
      </Gradually>
    </Screen>
  );
}
