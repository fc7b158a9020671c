import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useRunningRound } from '../../store/course/useRunningRound';
import { unload } from '../../utils/platform/unload';
import { ConfirmSheet } from './ConfirmSheet';
import { closeTopSheet } from './openSheets';

interface Props {
  /** "lesson", "quiz" and so on. */
  what: string;
  /** What quitting costs. */
  message?: string;
  onQuit?: () => void;
}

/** While rendered, asks before the screen is left by any means, and holds back course updates. */
export function QuitGuard({
  what,
  message = 'Your answers so far will not be kept.',
  onQuit,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  // A browser's Back button arrives here even while a sheet is open, and is meant for the sheet.
  usePreventRemove(true, ({ data }) => closeTopSheet() || setLeaving(data.action));
  useEffect(() => unload.askFirst(), []);
  useRunningRound();

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={`Quit this ${what}?`}
      message={message}
      confirmLabel={`Quit ${what}`}
      cancelLabel="Keep going"
      onConfirm={() => {
        onQuit?.();
        navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
