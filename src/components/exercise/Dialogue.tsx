import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';

import type { DialogueLine } from '../../utils/course/common';
import { PhraseRow } from '../audio/PhraseRow';
import { Button } from '../Button';
import { CardList } from '../Card';

/** A conversation, to be played through or a line at a time. */
export function Dialogue({ lines }: { lines: readonly DialogueLine[] }): ReactElement {
  const [cued, setCued] = useState<number>();
  const isPlaying = cued !== undefined && cued < lines.length;
  return (
    <>
      <Button
        kind="secondary"
        icon={isPlaying ? Square : Play}
        label={isPlaying ? 'Stop' : 'Play the conversation'}
        onPress={() => setCued(isPlaying ? undefined : 0)}
      />
      <CardList>
        {lines.map((line, index) => (
          <PhraseRow
            key={index}
            phrase={line}
            cue={index === cued ? heard => setCued(heard ? index + 1 : undefined) : undefined}
          />
        ))}
      </CardList>
    </>
  );
}
