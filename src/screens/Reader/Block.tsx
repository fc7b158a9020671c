import { memo, type ReactElement } from 'react';
import { Text as Span } from 'react-native';

import { Glossed } from '../../components/gloss/Glossed';
import { Text } from '../../components/Text';
import type { Piece } from '../../utils/reader/message';
import { useMarks } from './marks';

const IN_RUSSIAN = { accessibilityLanguage: 'ru', lang: 'ru' };

/** The next block starts a line by itself. The space keeps an empty line from collapsing. */
const endingBlock = (text: string) => text.replace(/\n$/, ' ');

/** A few sentences of a message. Whatever is in them is drawn as text, and nothing is a link. */
export const Block = memo(function Block({ pieces }: { pieces: Piece[] }): ReactElement {
  const marks = useMarks();

  function draw({ kind, text, unknown = [] }: Piece, index: number) {
    if (kind === 'ukrainian') {
      return (
        <Glossed
          key={index}
          text={text}
          wordStyle={([at]) => unknown.includes(at) && marks.unknown}
        />
      );
    }
    return (
      <Span
        key={index}
        {...(kind === 'russian' && IN_RUSSIAN)}
        style={marks[kind === 'odd' ? 'unknown' : kind]}
      >
        {index === pieces.length - 1 ? endingBlock(text) : text}
      </Span>
    );
  }

  return <Text preset="ukrainian">{pieces.map(draw)}</Text>;
});
