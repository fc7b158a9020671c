import { useCallback, useState, type ReactElement } from 'react';

import { CyrillicKeyboard } from '../../components/keyboard/CyrillicKeyboard';
import { SwitchingField } from '../../components/keyboard/SwitchingField';
import { useDraft, useField } from '../../components/keyboard/useTyping';
import { QuitGuard } from '../../components/sheet/QuitGuard';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUsesAppKeyboard } from '../../store/settings';
import { inNameCase, problemWithName, readBack, tidyName } from '../../utils/aboutYou/name';
import type { Topic } from '../../utils/course/aboutYou';
import { MAX_OWN_TEXT_UNITS } from '../../utils/progress/records';
import { Form, type FormProps } from './Form';
import { SoundKey } from './SoundKey';

interface Props extends FormProps {
  topic: Topic;
  isSaved: boolean;
}

export function NameForm({ topic, learner, save, isSaved }: Props): ReactElement {
  const stored = learner.answers[topic.id]?.text ?? '';
  const draft = useDraft(MAX_OWN_TEXT_UNITS, stored);
  const field = useField(draft);
  const [usesAppKeyboard, setUsesAppKeyboard] = useState(useAppSelector(selectUsesAppKeyboard));
  const [wasRefused, setRefused] = useState(false);
  const name = tidyName(field.value ?? '');
  const problem = problemWithName(name);
  const reading = readBack(name);

  function submit() {
    setRefused(problem !== undefined);
    if (!problem) save.run({ choices: topic.options.map(({ id }) => id), text: name });
  }

  const type = useCallback(
    (letter: string) => {
      const { text, selection } = draft.read();
      draft.keys.onType(inNameCase(letter, text.slice(0, selection.start)));
    },
    [draft],
  );

  return (
    <Form
      title={topic.prompt}
      help="Any alphabet will do. In Cyrillic, write it as it sounds, not as it is spelled."
      save={save}
      onSave={submit}
      footer={usesAppKeyboard && <CyrillicKeyboard {...draft.keys} onType={type} />}
    >
      <Stack gap="xs">
        <SwitchingField
          {...field}
          label="Your name"
          preset="ukrainian"
          error={wasRefused ? problem : undefined}
          autoCapitalize="words"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="done"
          onSubmitEditing={submit}
          usesAppKeyboard={usesAppKeyboard}
          onSwitch={setUsesAppKeyboard}
        />
        {reading !== undefined && (
          <Text preset="small" color="muted">{`A Ukrainian will read this as “${reading}”.`}</Text>
        )}
      </Stack>
      <SoundKey />
      {!isSaved && name !== stored && (
        <QuitGuard what="edit" message="The name that you typed will not be saved." />
      )}
    </Form>
  );
}
