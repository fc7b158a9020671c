import Play from 'lucide-react-native/icons/play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { use, useState, type ReactElement } from 'react';

import type { DialogueLine } from '../../utils/course/common';
import { PhraseRow } from '../audio/PhraseRow';
import { ListeningContext, useAutoplay } from '../audio/useAutoplay';
import { Button } from '../Button';
import { CardList } from '../Card';
import { Stack } from '../Stack';
import { UntranslatedLine } from './UntranslatedLine';

interface Props {
  lines: readonly DialogueLine[];
  /** It plays on arrival, and its text and then its English wait to be asked for. */
  byEar?: boolean;
}

/** A conversation, to be played through or a line at a time. */
export function Dialogue({ lines, byEar = false }: Props): ReactElement {
  const canListen = use(ListeningContext);
  const autoplay = useAutoplay();
  const [cued, setCued] = useState(byEar && autoplay ? 0 : undefined);
  const [shown, setShown] = useState(!byEar ? 'english' : canListen ? 'speakers' : 'text');
  const isPlaying = cued !== undefined && cued < lines.length;
  const cueOf = (index: number) =>
    index === cued ? (heard: boolean) => setCued(heard ? index + 1 : undefined) : undefined;

  return (
    <>
      <Stack gap="xs">
        <Button
          kind="secondary"
          icon={isPlaying ? CircleStop : Play}
          label={isPlaying ? 'Stop' : 'Play the conversation'}
          onPress={() => setCued(isPlaying ? undefined : 0)}
        />
        {shown !== 'english' && (
          <Button
            kind="quiet"
            label={shown === 'speakers' ? 'Show the text' : 'Show the English'}
            onPress={() => setShown(shown === 'speakers' ? 'text' : 'english')}
          />
        )}
      </Stack>
      <CardList>
        {lines.map((line, index) =>
          shown === 'english' ? (
            <PhraseRow key={index} phrase={line} cue={cueOf(index)} />
          ) : (
            <UntranslatedLine
              key={index}
              line={line}
              number={index + 1}
              showsText={shown === 'text'}
              cue={cueOf(index)}
            />
          ),
        )}
      </CardList>
    </>
  );
}
