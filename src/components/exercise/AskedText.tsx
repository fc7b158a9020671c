import type { ComponentProps, ReactNode } from 'react';

import { Glossed } from '../gloss/Glossed';

type Props = ComponentProps<typeof Glossed> & { isAnswered: boolean };

/** The Ukrainian that an exercise asks about. Its words can be looked up only once it is answered. */
export function AskedText({ isAnswered, ...glossed }: Props): ReactNode {
  return isAnswered ? <Glossed {...glossed} /> : glossed.text;
}
