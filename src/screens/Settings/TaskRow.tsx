import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Notice } from '../../components/Notice';
import { Row, type RowProps } from '../../components/settings/Row';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { space, useColors } from '../../components/theme';
import type { Task } from '../../components/useTask';

interface Props extends RowProps {
  task: Task<[]>;
  /** What to say once it has succeeded. */
  outcome?: string;
}

/** A row that does something slow, and then says how it went. */
export function TaskRow({ task, outcome, ...row }: Props): ReactElement {
  const colors = useColors();
  const message = task.busy ? undefined : (task.error ?? outcome);
  return (
    <>
      <Tappable aria-busy={task.busy} onPress={() => task.run()}>
        <Row {...row}>{task.busy && <ActivityIndicator aria-hidden color={colors.action} />}</Row>
      </Tappable>
      {message !== undefined && (
        <Stack style={INSET}>
          <Notice tone={task.error === undefined ? 'success' : 'error'}>{message}</Notice>
        </Stack>
      )}
    </>
  );
}

const INSET = { paddingHorizontal: space.md, paddingBottom: space.md };
