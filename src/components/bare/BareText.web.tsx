import { createElement, use, type ReactElement } from 'react';
import { Text } from 'react-native';
import InsideText from 'react-native-web/dist/exports/Text/TextAncestorContext';

import type { BareTextProps } from './BareText';
import { domProps, tagOf } from './dom.web';

/** A whole paragraph is one element, with its defaults in `page.css`. The rest needs a real Text. */
export function BareText(props: BareTextProps): ReactElement {
  if (use(InsideText) || props.numberOfLines) return <Text {...props} />;
  return (
    <InsideText value>
      {createElement(tagOf(props), { ...domProps('text', props), dir: 'auto' })}
    </InsideText>
  );
}
