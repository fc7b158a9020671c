import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { focus } from '../../utils/platform/focus';
import { Text } from '../Text';

interface Props {
  title: string;
  overline?: string;
  large?: boolean;
}

/** Opens a step, and takes the focus so that screen readers and keyboards start from it. */
export function StepHeading({ title, overline, large }: Props): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => void focus.moveTo(view.current), []);
  return (
    <View ref={view} accessible role="heading" aria-level={1}>
      {overline !== undefined && (
        <Text preset="overline" color="sunflowerInk">
          {overline}
        </Text>
      )}
      <Text preset={large ? 'display' : 'title'} center={large}>
        {title}
      </Text>
    </View>
  );
}
