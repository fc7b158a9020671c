import type { ReactElement } from 'react';

import { Article } from '../../components/Article';
import { GlossHost } from '../../components/gloss/GlossHost';
import { actionsInBubble, actionsInSheet } from '../../components/gloss/WordActions';
import { WordListButton } from '../../components/gloss/WordListButton';
import { Gradually } from '../../components/Gradually';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Stack } from '../../components/Stack';
import type { ScreenProps } from '../../navigation/routes';
import { selectOutline } from '../../store/course/slice';
import { useItem } from '../../store/course/useItem';
import { useAppSelector } from '../../store/hooks';
import { Paragraph } from './Paragraph';

export function Story({ route }: ScreenProps<'Story'>): ReactElement {
  const story = useItem('stories', route.params.id);
  const unit = useAppSelector(selectOutline).units.find(({ id }) => id === story?.unitId);
  if (story === undefined) return <Loading />;
  if (story === null) return <Missing what="story" />;

  return (
    <GlossHost key={story.id} actions={actionsInBubble}>
      <Article
        overline={unit ? `Story · Unit ${unit.order}` : 'Story'}
        title={story.title}
        summary={`${story.summary} Tap any word for its meaning.`}
        actions={<WordListButton actions={actionsInSheet} />}
      >
        <Stack gap="xs">
          <Gradually first={2}>
            {story.paragraphs.map((paragraph, index) => (
              <Paragraph key={index} {...paragraph} number={index + 1} />
            ))}
          </Gradually>
        </Stack>
      </Article>
    </GlossHost>
  );
}
