import { useNavigationState } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactElement } from 'react';

import { Article } from '../../components/Article';
import { PhraseList } from '../../components/audio/PhraseList';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { DoneMark } from '../../components/DoneMark';
import { Gradually } from '../../components/Gradually';
import { LinkRow } from '../../components/LinkRow';
import { Loading } from '../../components/Loading';
import { Markdown } from '../../components/Markdown';
import { Missing } from '../../components/Missing';
import { Stack } from '../../components/Stack';
import type { ScreenProps } from '../../navigation/routes';
import { selectOutline } from '../../store/course/slice';
import { useItem } from '../../store/course/useItem';
import { selectIsDone } from '../../store/explore';
import { useAppSelector } from '../../store/hooks';
import type { Block } from '../../utils/course/library';
import { AWARDS } from '../../utils/progress/awards';
import { PatternTable } from './PatternTable';

const BodyBlock = memo(function BodyBlock({ block }: { block: Block }): ReactElement {
  switch (block.type) {
    case 'text':
      return <Markdown>{block.markdown}</Markdown>;
    case 'table':
      return <PatternTable head={block.head} rows={block.rows} />;
    case 'examples':
      return <PhraseList phrases={block.phrases} />;
  }
});

export function GrammarModule({ navigation, route }: ScreenProps<'GrammarModule'>): ReactElement {
  const { id } = route.params;
  const module = useItem('grammar', id);
  const unit = useAppSelector(selectOutline).units.find(each => each.id === module?.unitId);
  const isDone = useAppSelector(selectIsDone)('grammar', id);
  const isLookedUp = useNavigationState(({ routes }) => {
    const below = routes[routes.findIndex(({ key }) => key === route.key) - 1];
    const isExercises = below?.name === 'GrammarPractice' || below?.name === 'Drill';
    return isExercises && (below.params as { id: string }).id === id;
  });
  if (module === undefined) return <Loading />;
  if (module === null) return <Missing what="grammar module" />;

  const action = isLookedUp ? (
    <Button label="Back to the exercises" onPress={navigation.goBack} />
  ) : (
    <Button
      label={isDone ? 'Practise again' : `Practise for ${AWARDS.grammar} XP`}
      kind={isDone ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('GrammarPractice', { id })}
    />
  );
  return (
    <Article
      overline={unit ? `Grammar · Unit ${unit.order}` : 'Grammar'}
      title={module.title}
      summary={module.summary}
      mark={isDone && <DoneMark />}
      footer={action}
    >
      <Stack gap="lg">
        <Gradually first={3}>
          {module.bodyBlocks.map((block, index) => (
            <BodyBlock key={index} block={block} />
          ))}
          {!isLookedUp && (
            <CardList>
              <LinkRow
                icon={Target}
                title="Start a drill"
                detail="A short round, drawn from the lessons you have done"
                onPress={() => navigation.navigate('Drill', { id })}
              />
            </CardList>
          )}
        </Gradually>
      </Stack>
    </Article>
  );
}
