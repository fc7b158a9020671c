import { createElement, type ReactElement } from 'react';

import type { BoxProps } from './Box';
import { domProps } from './domProps.web';

function tagOf({ role, 'aria-level': level = 1 }: BoxProps & { 'aria-level'?: number }): string {
  if (role === 'heading') return `h${level}`;
  return role === 'main' ? 'main' : 'div';
}

/** One element, without a View's dozen hooks. `page.css` gives it a View's defaults. */
export const Box = (props: BoxProps): ReactElement =>
  createElement(tagOf(props), domProps('box', props));
