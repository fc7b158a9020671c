import { useState, type ReactElement } from 'react';

import { MAX_DECK_NAME_UNITS } from '../../utils/progress/records';
import { Button } from '../Button';
import { CyrillicKeyboard } from '../keyboard/CyrillicKeyboard';
import { SwitchingField } from '../keyboard/SwitchingField';
import { useTyping } from '../keyboard/useTyping';
import { useTask } from '../useTask';

interface Props {
  initial?: string;
  action: string;
  /** Fails with what to tell the learner. */
  onSubmit: (name: string) => Promise<unknown>;
}

/** The body of a sheet that names a deck. */
export function DeckNameForm({ initial, action, onSubmit }: Props): ReactElement {
  // One past the limit, so that a long paste is refused and never quietly cut to fit.
  const typing = useTyping(MAX_DECK_NAME_UNITS + 1, initial);
  const [usesAppKeyboard, setUsesAppKeyboard] = useState(false);
  const [submitted, setSubmitted] = useState<string>();
  const saving = useTask(onSubmit);
  const submit = () => {
    setSubmitted(typing.text);
    saving.run(typing.text);
  };

  return (
    <>
      <SwitchingField
        label="Deck name"
        autoFocus
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
        error={submitted === typing.text ? saving.error : undefined}
        usesAppKeyboard={usesAppKeyboard}
        onSwitch={setUsesAppKeyboard}
        {...typing.field}
      />
      {usesAppKeyboard && <CyrillicKeyboard {...typing.keys} />}
      <Button label={action} busy={saving.busy} onPress={submit} />
    </>
  );
}
