import Play from 'lucide-react-native/icons/play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useEffect, useState, type ReactElement } from 'react';

import { PhraseRow } from '../../components/audio/PhraseRow';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { Section } from '../../components/Section';
import { phraseOf, type Line } from '../../utils/aboutYou/introduction';

const NAME_PAUSE_MS = 1500;
const NAME_NOTE = 'The voice leaves a pause for you to say your name.';

/** The learner's sentences, to be played through or one at a time. */
export function Introduction({ lines }: { lines: readonly Line[] }): ReactElement {
  const [place, setPlace] = useState<{ index: number; isPausing?: boolean }>();
  const isPlaying = place !== undefined && place.index < lines.length;

  useEffect(() => {
    if (!place?.isPausing) return;
    const timer = setTimeout(() => setPlace({ index: place.index }), NAME_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [place]);

  function cueOf({ name }: Line, index: number) {
    if (index !== place?.index || place.isPausing) return undefined;
    return (heard: boolean) =>
      setPlace(heard ? { index: index + 1, isPausing: name !== undefined } : undefined);
  }

  return (
    <Section title="Your introduction">
      <Button
        kind="secondary"
        icon={isPlaying ? CircleStop : Play}
        label={isPlaying ? 'Stop' : 'Hear it through'}
        onPress={() => setPlace(isPlaying ? undefined : { index: 0 })}
      />
      <CardList>
        {lines.map((line, index) => (
          <PhraseRow
            key={line.id}
            phrase={{ ...phraseOf(line), note: line.name && NAME_NOTE }}
            cue={cueOf(line, index)}
          />
        ))}
      </CardList>
    </Section>
  );
}
