import type { ReactElement } from 'react';

import { CardList } from './Card';
import { DoneMark } from './DoneMark';
import { LinkRow } from './LinkRow';

interface Props {
  articles: readonly { id: string; title: string; summary: string }[];
  onOpen: (id: string) => void;
  isDone?: (id: string) => boolean;
}

export function ArticleList({ articles, onOpen, isDone }: Props): ReactElement {
  return (
    <CardList>
      {articles.map(({ id, title, summary }) => (
        <LinkRow
          key={id}
          title={title}
          detail={summary}
          trailing={isDone?.(id) ? <DoneMark /> : undefined}
          onPress={() => onOpen(id)}
        />
      ))}
    </CardList>
  );
}
