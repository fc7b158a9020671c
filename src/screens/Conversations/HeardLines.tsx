import Turtle from 'lucide-react-native/icons/turtle';
import { use, useState, type ReactElement } from 'react';

import { ListeningContext, useAutoplay } from '../../components/audio/useAutoplay';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAlert } from '../../components/useAnnouncement';
import { repeatRequest } from '../../utils/conversation/repeat';
import { positionOf, type Talk } from '../../utils/conversation/talk';
import { HeardLine, SHOWN } from './HeardLine';
import { SmallButton } from './SmallButton';

const SHOWN_AT = { tiles: SHOWN.english, typing: SHOWN.text, aloud: SHOWN.sound };

interface Props {
  talk: Talk;
  onRepeat: () => void;
}

/** What the others have just said, played in order and shown as far as the stage allows. */
export function HeardLines({ talk, onRepeat }: Props): ReactElement | null {
  const { script, stage, repeats, checked } = talk;
  const { heard } = positionOf(talk);
  const canListen = use(ListeningContext);
  const autoplay = useAutoplay() && checked === undefined;
  const [asked, setAsked] = useState(SHOWN.sound);
  const [cued, setCued] = useState({ repeats, index: autoplay ? 0 : undefined });
  if (cued.repeats !== repeats) setCued({ repeats, index: 0 });

  const isSlow = canListen && repeats > 0;
  const notice = isSlow ? 'Once more, slowly.' : undefined;
  useAlert(notice);
  if (heard.length === 0) return null;

  // Someone who cannot listen gets the English in place of the slower voice.
  const unheard = repeats > 0 ? SHOWN.english : SHOWN.text;
  const shown = Math.max(SHOWN_AT[stage], asked, canListen ? SHOWN.sound : unheard);
  const cueOf = (index: number) => (wasHeard: boolean) =>
    setCued(now => (now === cued ? { repeats, index: wasHeard ? index + 1 : undefined } : now));

  return (
    <Stack gap="xs">
      {heard.map((line, index) => (
        <HeardLine
          key={`${repeats}/${index}`}
          line={line}
          shown={shown}
          slowly={isSlow}
          cue={canListen && index === cued.index ? cueOf(index) : undefined}
        />
      ))}
      {notice !== undefined && (
        <Text role="alert" preset="small" color="muted">
          {notice}
        </Text>
      )}
      <Stack row wrap justify="space-between">
        {canListen && (
          <SmallButton
            label={repeatRequest(script)}
            hint="Asks to hear it again, more slowly"
            icon={Turtle}
            onPress={onRepeat}
          />
        )}
        {shown < SHOWN.english && (
          <SmallButton
            label={shown < SHOWN.text ? 'Show text' : 'Show English'}
            onPress={() => setAsked(shown + 1)}
          />
        )}
      </Stack>
    </Stack>
  );
}
