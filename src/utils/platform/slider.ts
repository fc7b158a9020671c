import NativeSlider from '@react-native-community/slider';
import { createElement, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import type { SliderProps } from './types';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The system's slider. A screen reader gets the view around it, which has our steps and wording. */
export function Slider(props: SliderProps): ReactElement {
  const { label, value, max, valueText, stride, disabled, height, color, trackColor } = props;
  const adjust = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
    if (!disabled) props.onSet(value + (actionName === 'increment' ? stride : -stride));
  };
  return createElement(
    View,
    {
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityActions: ACTIONS,
      onAccessibilityAction: adjust,
      'aria-label': label,
      'aria-disabled': disabled,
      'aria-valuetext': valueText,
    },
    createElement(NativeSlider, {
      value,
      disabled,
      maximumValue: max,
      // Without a step Android has 128 places, half a minute apart in an hour's episode.
      step: 1,
      tapToSeek: true,
      importantForAccessibility: 'no-hide-descendants',
      thumbTintColor: color,
      minimumTrackTintColor: color,
      maximumTrackTintColor: trackColor,
      style: { height },
      onValueChange: props.onSlide,
      onSlidingComplete: props.onSet,
    }),
  );
}
