import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headphones from 'lucide-react-native/icons/headphones';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/settings/Row';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Stack } from '../../components/Stack';
import { StitchBar } from '../../components/stitch/StitchBar';
import { Tappable } from '../../components/Tappable';
import { space } from '../../components/theme';
import { useTask } from '../../components/useTask';
import { bytesLeft, countAudio, removeExtraAudio } from '../../store/course/allAudio';
import type { AudioCount } from '../../store/course/slice';
import { usePart } from '../../store/course/usePart';
import { selectOnline } from '../../store/device';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settings';

const FAILURES = {
  interrupted: 'The download was cut off. Stezhka will keep trying.',
  full: 'This device has no room for the rest. Free some space, and the download will go on.',
  unavailable: 'Some of the audio is not on the server, or cannot be stored here.',
};

const megabytes = (bytes: number) => `${Math.ceil(bytes / 1e6)} MB`;

function Downloading({ count, left }: { count: AudioCount; left: number }): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectOnline);
  const outcome = useAppSelector(state => state.course.allAudio);
  const failure = outcome && outcome !== 'complete' && FAILURES[outcome];
  const percent = Math.floor((100 * count.stored) / count.total);
  return (
    <>
      <Row
        icon={Headphones}
        title="Downloading all audio"
        detail={`${percent}% done${left > 0 ? `, about ${megabytes(left)} to go` : ''}`}
      />
      <Stack gap="md" style={INSET}>
        <StitchBar label="Audio downloaded" value={percent} max={100} />
        {!isOnline && <Notice>You are offline. The download will go on when you reconnect.</Notice>}
        {isOnline && failure && <Notice tone="error">{failure}</Notice>}
        <Button
          label="Stop"
          spokenLabel="Stop downloading"
          kind="secondary"
          onPress={() => dispatch(settingsChanged({ allAudio: false }))}
        />
      </Stack>
    </>
  );
}

function Downloaded({ bytes }: { bytes: number }): ReactElement {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const removal = useTask(() => dispatch(removeExtraAudio()));
  return (
    <>
      <Tappable onPress={() => setAsking(true)}>
        <Row
          icon={CircleCheck}
          title="All audio is downloaded"
          detail={`${bytes > 0 ? `${megabytes(bytes)}, kept` : 'Kept'} up to date. Tap to remove it.`}
        />
      </Tappable>
      {isAsking && (
        <ConfirmSheet
          title="Remove the downloaded audio?"
          message="Emergency and starred phrases, this unit and the next will still play offline."
          confirmLabel="Remove"
          cancelLabel="Keep it"
          onConfirm={removal.run}
          onCancel={() => setAsking(false)}
          busy={removal.busy}
          error={removal.error}
        />
      )}
    </>
  );
}

/** Offers the whole course's audio for offline use, and follows its download. */
export function AllAudio(): ReactElement {
  const dispatch = useAppDispatch();
  const audio = usePart('audio') ?? { bytes: 0 };
  const isOn = useAppSelector(state => state.settings.allAudio);
  const count = useAppSelector(state => state.course.audioCount);
  const slot = useAppSelector(state => state.course.slot);
  const fetched = useAppSelector(state => state.course.audio);
  // A part that cannot be read is downloaded again, and then counted.
  useEffect(() => void dispatch(countAudio()).catch(() => undefined), [dispatch, slot, fetched]);

  const left = count ? bytesLeft(count, audio) : 0;
  if (isOn && count) {
    return count.stored < count.total ? (
      <Downloading count={count} left={left} />
    ) : (
      <Downloaded bytes={audio.bytes} />
    );
  }
  return (
    <Tappable onPress={() => dispatch(settingsChanged({ allAudio: true }))}>
      <Row
        icon={Headphones}
        title="Download all audio"
        detail={`${left > 0 ? `About ${megabytes(left)}. ` : ''}Every lesson and phrase then plays offline.`}
      />
    </Tappable>
  );
}

const INSET = { paddingHorizontal: space.lg, paddingBottom: space.lg };
