import { useState, type ReactElement } from 'react';

import { PutOffButton } from '../../components/exercise/PutOffButton';
import { StepActions } from '../../components/exercise/StepActions';
import { Screen } from '../../components/Screen';
import { SpokenTurn } from '../../components/speaking/SpokenTurn';
import { Stack } from '../../components/Stack';
import { Cues } from './Cues';
import { SmallButton } from './SmallButton';
import { onlyOption, type TurnProps } from './turn';

/** A turn that is spoken. The app cannot hear which reply it is, so the learner picks it first. */
export function AloudTurn({ talk, options, send, header, children }: TurnProps): ReactElement {
  const [picked, setPicked] = useState(onlyOption(options));
  const [hasSpoken, setSpoken] = useState(false);
  const option = picked === undefined ? undefined : options[picked];
  const step = talk.path.length;

  const footer = (
    <StepActions
      label={hasSpoken ? 'Continue' : 'Skip this turn'}
      kind={hasSpoken ? 'primary' : 'secondary'}
      onPress={() => send({ type: hasSpoken ? 'spoken' : 'skipped', option: picked ?? 0, step })}
    >
      {!hasSpoken && (
        <PutOffButton skill="speaking" onPutOff={skill => send({ type: 'putOff', skill })} />
      )}
    </StepActions>
  );

  return (
    <Screen header={header} footer={footer}>
      <Stack gap="md">
        {children}
        {option ? (
          <SpokenTurn key={picked} phrase={option.phrase} recall onSpoken={() => setSpoken(true)} />
        ) : (
          <Cues options={options} onPick={setPicked} />
        )}
        {option && options.length > 1 && !hasSpoken && (
          <SmallButton label="Choose another reply" onPress={() => setPicked(undefined)} />
        )}
      </Stack>
    </Screen>
  );
}
