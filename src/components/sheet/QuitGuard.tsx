import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  /** "lesson", "quiz" and so on. */
  what: string;
  /** What quitting costs. */
  message?: string;
}

/** While rendered, asks before the screen is left by any means. */
export function QuitGuard({
  what,
  message = 'Your answers so far will not be kept.',
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={`Quit this ${what}?`}
      message={message}
      confirmLabel={`Quit ${what}`}
      cancelLabel="Keep going"
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
