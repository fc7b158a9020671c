import { createElement, useRef, type ComponentProps, type ReactElement } from 'react';

import type { SliderProps } from './types';

const DIRECTIONS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

/** The browser's own range input, drawn by `page.css`. */
export function Slider(props: SliderProps): ReactElement {
  const { label, value, max, valueText, stride, disabled, height, color, trackColor } = props;
  const gesture = useRef<'none' | 'held' | 'moved'>('none');
  const filled = `${(100 * value) / max}%`;

  function letGo(input: HTMLInputElement) {
    if (gesture.current === 'moved') props.onSet(input.valueAsNumber);
    gesture.current = 'none';
  }

  const input: ComponentProps<'input'> = {
    type: 'range',
    'aria-label': label,
    'aria-valuetext': valueText,
    value,
    max,
    disabled,
    style: {
      height,
      color,
      backgroundImage: `linear-gradient(to right, ${color} ${filled}, ${trackColor} ${filled})`,
    },
    onPointerDown: () => (gesture.current = 'held'),
    onPointerUp: ({ currentTarget }) => letGo(currentTarget),
    onPointerCancel: ({ currentTarget }) => letGo(currentTarget),
    onChange({ currentTarget: { valueAsNumber } }) {
      if (gesture.current === 'none') return props.onSet(valueAsNumber);
      gesture.current = 'moved';
      props.onSlide(valueAsNumber);
    },
    onKeyDown(event) {
      const direction = DIRECTIONS[event.key];
      if (!direction || event.altKey || event.metaKey) return;
      event.preventDefault();
      props.onSet(value + direction * stride);
    },
  };
  return createElement('input', input);
}
