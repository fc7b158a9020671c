declare module 'react-native-web/dist/exports/StyleSheet/compiler' {
  export type Classes = object;
  export type Compile = (style: object, name?: string) => [classes: Classes, rules: unknown[]];

  export const atomic: Compile;
  export const classic: Compile;
  export const inline: unknown;
}

declare module 'react-native-web/dist/exports/StyleSheet/dom' {
  export interface Sheet {
    id: string;
    getTextContent(): string;
    insert(rule: string, group: number): void;
  }

  export function createSheet(root?: Node, id?: string): Sheet;
}

declare module 'react-native-web/dist/exports/Text/TextAncestorContext' {
  import type { Context } from 'react';

  const TextAncestorContext: Context<boolean>;
  export default TextAncestorContext;
}
