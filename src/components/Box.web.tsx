import { createElement, type ReactElement } from 'react';

import { domProps, tagOf } from './bare/dom.web';
import type { BoxProps } from './Box';

/** One element, without a View's dozen hooks. `page.css` gives it a View's defaults. */
export const Box = (props: BoxProps): ReactElement =>
  createElement(tagOf(props), domProps('box', props));
