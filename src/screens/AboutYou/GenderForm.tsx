import { useState, type ReactElement } from 'react';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { genderOf } from '../../utils/aboutYou/introduction';
import { Form, type FormProps } from './Form';
import { GENDER_OPTIONS } from './wording';

export function GenderForm({ learner, save }: FormProps): ReactElement {
  const [gender, setGender] = useState(genderOf(learner));
  return (
    <Form
      title="Which forms do you use?"
      help="In Ukrainian, many words about yourself are either masculine or feminine. Your choice also picks the voice that reads your sentences, and you can change it at any time."
      isRequired
      save={save}
      onSave={gender && (() => save.run({ choices: [gender] }))}
    >
      <ChoiceGroup
        label="Word forms"
        options={GENDER_OPTIONS}
        value={gender}
        onChange={setGender}
      />
    </Form>
  );
}
