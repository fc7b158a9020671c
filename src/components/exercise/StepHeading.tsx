import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { useFocusOnArrival } from '../useFocusOnArrival';

interface Props {
  title: string;
  overline?: string;
  large?: boolean;
}

/** Opens a step, and takes the focus so that screen readers and keyboards start from it. */
export function StepHeading({ title, overline, large }: Props): ReactElement {
  const view = useFocusOnArrival();
  return (
    <View ref={view} accessible role="heading" aria-level={1} style={styles.heading}>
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

const styles = StyleSheet.create({ heading: { maxWidth: '100%' } });
