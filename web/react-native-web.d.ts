declare module 'react-native-web/dist/exports/createElement' {
  import type { ReactElement } from 'react';

  /** Makes a DOM element that takes React Native's styles. */
  export default function createElement(type: string, props: object): ReactElement;
}
