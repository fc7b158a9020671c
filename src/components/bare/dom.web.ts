import { StyleSheet, type AccessibilityProps } from 'react-native';

/** What React Native and the DOM name alike. The rest is for phones. */
const SHARED = /^(aria-|(children|inert|lang|ref|role)$)/;

/** In a browser, StyleSheet is also the function that sorts styles into classes and the rest. */
const resolve = StyleSheet as unknown as (style: unknown) => [classes: string, inline?: object];

/** The props of a DOM element that has a class from `page.css`, and React Native's styles. */
export function domProps(base: string, props: { style?: unknown }): object {
  const [classes, style] = resolve(props.style);
  const shared = Object.entries(props).filter(([name]) => SHARED.test(name));
  return { ...Object.fromEntries(shared), className: `${base} ${classes}`, style };
}

export function tagOf(props: AccessibilityProps & { 'aria-level'?: number }): string {
  if (props.role === 'heading') return `h${props['aria-level'] ?? 1}`;
  return props.role === 'main' ? 'main' : 'div';
}
