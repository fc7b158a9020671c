import { useCallback, type ComponentProps, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUsesAppKeyboard, settingsChanged } from '../../store/settings';
import { IN_UKRAINIAN } from '../Text';
import type { TextField } from '../TextField';
import { SwitchingField } from './SwitchingField';

/** A field for Ukrainian alone. It remembers which keyboard the learner prefers. */
export function UkrainianField(props: ComponentProps<typeof TextField>): ReactElement {
  const dispatch = useAppDispatch();
  const onSwitch = useCallback(
    (toApp: boolean) => dispatch(settingsChanged({ keyboard: toApp ? 'app' : 'system' })),
    [dispatch],
  );
  return (
    <SwitchingField
      preset="ukrainian"
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      usesAppKeyboard={useAppSelector(selectUsesAppKeyboard)}
      onSwitch={onSwitch}
      {...IN_UKRAINIAN}
      {...props}
    />
  );
}
