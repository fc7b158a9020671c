import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { PhraseRow } from '../../components/audio/PhraseRow';
import { CardList } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { Gradually } from '../../components/Gradually';
import { Stack } from '../../components/Stack';
import { chosenOptions, linesOf } from '../../utils/aboutYou/introduction';
import type { Topic } from '../../utils/course/aboutYou';
import { Form, type FormProps } from './Form';

const OPTIONS_IN_VIEW = 12;
/** A long sentence scrolls, rather than push the list off a small screen. */
const PREVIEW_SHARE = 0.28;

/** A list to choose from. The latest choice is shown in Ukrainian, and spoken. */
export function OptionsForm({ topic, learner, save }: FormProps & { topic: Topic }): ReactElement {
  const { id, prompt, options, most } = topic;
  const [choices, setChoices] = useState(() =>
    chosenOptions(topic, learner.answers[id]?.choices).map(option => option.id),
  );
  const [wasJustChosen, setJustChosen] = useState(false);
  const latest = linesOf(topic, { choices }, learner).at(-1);
  const { height } = useWindowDimensions();
  const isMultiple = most > 1;

  function toggle(optionId: string) {
    const others = choices.filter(each => each !== optionId);
    const isRemoved = isMultiple && choices.includes(optionId);
    setChoices(isRemoved ? others : [...others, optionId].slice(-most));
    setJustChosen(!isRemoved);
  }

  return (
    <Form
      title={prompt}
      help={
        isMultiple
          ? `Choose up to ${most}. One more takes the place of the first.`
          : 'Choose one to hear how you say it.'
      }
      save={save}
      onSave={choices.length > 0 ? () => save.run({ choices }) : undefined}
      footer={
        latest && (
          <ScrollView style={{ maxHeight: height * PREVIEW_SHARE }}>
            <CardList>
              <PhraseRow key={latest.id} phrase={latest.phrase} autoplay={wasJustChosen} />
            </CardList>
          </ScrollView>
        )
      }
    >
      <Stack role={isMultiple ? 'group' : 'radiogroup'} aria-label={prompt} gap="sm">
        <Gradually first={OPTIONS_IN_VIEW}>
          {options.map(option => (
            <Choice
              key={option.id}
              label={option.label}
              multiple={isMultiple}
              selected={choices.includes(option.id)}
              onSelect={() => toggle(option.id)}
            />
          ))}
        </Gradually>
      </Stack>
    </Form>
  );
}
