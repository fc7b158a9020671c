import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { selectOnline } from '../../store/device';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { fileReport } from '../../store/reports/outbox';
import { MAX_NOTE_LENGTH, PROBLEMS, type Problem } from '../../utils/contract/reports';
import { PROBLEM_LABELS } from '../../utils/reports/problems';
import type { Subject } from '../../utils/reports/subject';
import { Button } from '../Button';
import { ChoiceGroup } from '../ChoiceGroup';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { useTask } from '../useTask';

interface Draft {
  problem?: Problem;
  note: string;
}

export const EMPTY_DRAFT: Draft = { note: '' };

interface Props {
  subject: Subject;
  initial: Draft;
  onChange: (draft: Draft) => void;
  onDone: () => void;
}

function Thanks({ onDone }: Pick<Props, 'onDone'>): ReactElement {
  const isOnline = useAppSelector(selectOnline);
  return (
    <>
      <Notice tone="success">
        {isOnline
          ? 'Thank you. Your report is on its way to the editors.'
          : 'Thank you. Your report will be sent when you are online.'}
      </Notice>
      <Button label="Done" onPress={onDone} />
    </>
  );
}

export function ReportForm({ subject, initial, onChange, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(initial);
  const [isFiled, setFiled] = useState(false);
  const { quoted, wasRefused } = subject;
  const { problem } = draft;
  const note = draft.note.trim();
  const excess = note.length - MAX_NOTE_LENGTH;

  const filing = useTask(async () => {
    if (!problem) return;
    await dispatch(fileReport({ ...quoted, problem, note }));
    onChange(EMPTY_DRAFT);
    setFiled(true);
  });
  function change(fields: Partial<Draft>) {
    setDraft({ ...draft, ...fields });
    onChange({ ...draft, ...fields });
  }

  if (isFiled) return <Thanks onDone={onDone} />;
  const options = PROBLEMS.filter(value => wasRefused || value !== 'answerWasRight').map(value => ({
    value,
    label: PROBLEM_LABELS[value],
  }));
  return (
    <>
      <ChoiceGroup
        label="What is wrong?"
        options={options}
        value={problem}
        onChange={chosen => change({ problem: chosen })}
      />
      <Stack gap="xs">
        <TextField
          label="Note (optional)"
          multiline
          value={draft.note}
          onChangeText={text => change({ note: text })}
          error={excess > 0 ? `A note can have up to ${MAX_NOTE_LENGTH} characters.` : undefined}
          style={styles.note}
        />
        <Text preset="small" color="muted">
          {`Editors see the exercise${quoted.answer ? ', your answer' : ''} and your note.`}
        </Text>
      </Stack>
      {filing.error !== undefined && <Notice tone="error">{filing.error}</Notice>}
      <Button
        label="Send report"
        disabled={!problem || excess > 0}
        busy={filing.busy}
        onPress={filing.run}
      />
    </>
  );
}

const styles = StyleSheet.create({ note: { maxHeight: 160, textAlignVertical: 'top' } });
