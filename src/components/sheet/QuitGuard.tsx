import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** While rendered, asks before the screen is left by any means. `what` is "lesson", "quiz" and so on. */
export function QuitGuard({ what }: { what: string }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={`Quit this ${what}?`}
      message="Your answers so far will not be kept."
      confirmLabel={`Quit ${what}`}
      cancelLabel="Keep going"
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
