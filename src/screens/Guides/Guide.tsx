import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { Article } from '../../components/Article';
import { PhraseList } from '../../components/audio/PhraseList';
import { CardList } from '../../components/Card';
import { Gradually } from '../../components/Gradually';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { Loading } from '../../components/Loading';
import { Markdown } from '../../components/Markdown';
import { Missing } from '../../components/Missing';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useWebLink } from '../../components/useWebLink';
import type { ScreenProps } from '../../navigation/routes';
import { useItem } from '../../store/course/useItem';
import type { Guide } from '../../utils/course/library';
import { AlphabetByHand, ByHand } from './Handwriting';

function Links({ links }: Pick<Guide, 'links'>): ReactElement {
  const { open, failure } = useWebLink();
  return (
    <Section title="On the web">
      <CardList>
        {links.map(({ title, url, note }) => (
          <LinkRow
            key={url}
            title={title}
            detail={note}
            trailing={<Icon glyph={ExternalLink} color="action" size={20} />}
            onPress={() => open(url)}
          />
        ))}
      </CardList>
      {failure}
    </Section>
  );
}

export function ReadingGuide({ route }: ScreenProps<'ReadingGuide'>): ReactElement {
  const guide = useItem('guides', route.params.id);
  if (guide === undefined) return <Loading />;
  if (guide === null) return <Missing what="guide" />;

  return (
    <Article key={guide.id} overline="Reading" title={guide.title} summary={guide.summary}>
      {guide.handwriting && <AlphabetByHand />}
      <Markdown>{guide.body}</Markdown>
      <Gradually first={0}>
        {guide.handwriting && <ByHand phrases={guide.handwriting} />}
        <Section title="Read it aloud">
          <PhraseList phrases={[guide.excerpt]} />
          <Text preset="small" color="muted">{`Source: ${guide.excerpt.source}`}</Text>
        </Section>
        {guide.links.length > 0 && <Links links={guide.links} />}
      </Gradually>
    </Article>
  );
}
