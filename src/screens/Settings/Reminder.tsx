import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Row } from '../../components/settings/Row';
import { SwitchRow } from '../../components/settings/SwitchRow';
import { fonts, radius, space, useColors } from '../../components/theme';
import { useTask } from '../../components/useTask';
import { profileChanged } from '../../store/account/slice';
import { selectOnline } from '../../store/device';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { ReminderProblem } from '../../store/reminders/slice';
import { selectReminderTime, switchReminders } from '../../store/reminders/switchReminders';
import { push } from '../../utils/platform/push';
import { TimePicker } from '../../utils/platform/timePicker';
import { useSaving } from './useSaving';

const HINTS = {
  permission:
    'Stezhka is not allowed to notify you. Allow notifications in system settings, then turn the reminder on.',
  token:
    'This device could not be registered. Check your connection, allow notifications in system settings, and try again.',
};

const NOT_REGISTERED =
  'This device could not be registered, so reminders may not arrive. Stezhka keeps trying.';
const NOT_REMOVED = 'Reminders could not be turned off yet. Stezhka keeps trying.';

function Problem({ problem }: { problem: ReminderProblem }): ReactElement {
  const opening = useTask(push.openSettings);
  if (problem.kind === 'server') return <Notice tone="error">{problem.reason}</Notice>;
  return (
    <>
      <Notice tone="error">{HINTS[problem.kind]}</Notice>
      <Button label="Open system settings" kind="secondary" onPress={opening.run} />
    </>
  );
}

export function Reminder(): ReactElement {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { on, unsent, problem, isFailing } = useAppSelector(state => state.reminders);
  const time = useAppSelector(selectReminderTime);
  const isOnline = useAppSelector(selectOnline);
  const [wanted, setWanted] = useState(on);
  const switching = useTask((value: boolean) => {
    setWanted(value);
    return dispatch(switchReminders(value));
  });
  const saving = useSaving();
  const error = switching.error ?? saving.error;
  const unavailable = push.unavailableReason();
  const isWaiting = on && unsent > 0;

  return (
    <Section title="Reminder">
      <CardList>
        <SwitchRow
          icon={Bell}
          title="Daily reminder"
          detail={
            unavailable ??
            (isWaiting ? 'Not active yet' : 'On this device, on days when you have not studied yet')
          }
          value={(switching.busy ? wanted : on) && !unavailable}
          disabled={unavailable !== undefined}
          onChange={switching.run}
        />
        <Row icon={Clock} title="Time" detail="For all your devices">
          <TimePicker
            label="Reminder time"
            value={time}
            onChange={reminderTime => saving.save(profileChanged({ reminderTime }))}
            tint={colors.action}
            style={{
              color: colors.action,
              fontFamily: fonts.strong,
              fontSize: 16,
              padding: space.md,
              borderColor: colors.edge,
              borderRadius: radius.md,
              borderWidth: 1,
            }}
          />
        </Row>
      </CardList>
      {problem && !switching.busy && <Problem problem={problem} />}
      {!problem && unsent > 0 && !isOnline && (
        <Notice>This takes effect once you are online.</Notice>
      )}
      {!problem && isFailing && isOnline && (on || unsent > 0) && (
        <Notice tone="error">{on ? NOT_REGISTERED : NOT_REMOVED}</Notice>
      )}
      {error !== undefined && <Notice tone="error">{error}</Notice>}
    </Section>
  );
}
