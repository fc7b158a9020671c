import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import createElement from 'react-native-web/dist/exports/createElement';

import type { SmallKeyProps } from './SmallKey';

/** The browser's own button, without a Pressable's hooks and listeners. `page.css` shows it pressed. */
export function SmallKey({ onPress, style, tabIndex = 0, ...props }: SmallKeyProps): ReactElement {
  return createElement('button', {
    role: 'button',
    type: 'button',
    'aria-label': props['aria-label'],
    'data-key': true,
    tabIndex,
    onClick: onPress,
    style: [styles.key, style],
    children: props.children,
  });
}

const styles = StyleSheet.create({
  key: {
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'stretch',
    flexShrink: 0,
    minWidth: 0,
    padding: 0,
    borderWidth: 0,
    borderStyle: 'solid',
    backgroundColor: 'transparent',
  },
});
