import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StepHeading } from '../../components/exercise/StepHeading';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import type { Task } from '../../components/useTask';
import type { Learner, TopicAnswer } from '../../utils/aboutYou/introduction';

export interface FormProps {
  learner: Learner;
  save: Task<[TopicAnswer]>;
}

interface Props extends Pick<FormProps, 'save'> {
  title: string;
  help: string;
  /** Left out while there is nothing to save. */
  onSave: (() => void) | undefined;
  isRequired?: boolean;
  /** Stands above the buttons. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen around one question about the learner. */
export function Form({
  title,
  help,
  save,
  onSave,
  isRequired,
  footer,
  children,
}: Props): ReactElement {
  const actions = (
    <>
      {footer}
      {save.error !== undefined && <Notice tone="error">{save.error}</Notice>}
      <Stack row wrap gap="md">
        {!isRequired && (
          <Button kind="quiet" label="Leave this out" onPress={() => save.run({ choices: [] })} />
        )}
        <Button
          label="Save"
          disabled={!onSave}
          busy={save.busy}
          onPress={() => onSave?.()}
          style={GROW}
        />
      </Stack>
    </>
  );
  return (
    <Screen header={<TopBar />} footer={actions} tallFooter>
      <Stack gap="xs">
        <StepHeading overline="About you" title={title} />
        <Text color="muted">{help}</Text>
      </Stack>
      {children}
    </Screen>
  );
}

const GROW = { flexGrow: 1 };
