import { createElement, type ReactElement } from 'react';

import type { BareButtonProps } from './BareButton';
import { domProps } from './dom.web';

/** The browser's own button, without a Pressable's hooks and listeners. `page.css` shows it pressed. */
export function BareButton(props: BareButtonProps): ReactElement {
  const { role = 'button', disabled, tabIndex = disabled ? -1 : 0, onPress } = props;
  return createElement('button', {
    ...domProps('box pressable', props),
    type: 'button',
    role,
    tabIndex,
    'aria-disabled': disabled || undefined,
    // An option keeps the focus when its question is marked.
    disabled: disabled && role === 'button',
    onClick: disabled ? undefined : onPress,
  });
}
