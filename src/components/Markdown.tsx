import { memo, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import MarkdownDisplay, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { tagUkrainian, Text } from './Text';
import { fonts, space, themed, type } from './theme';

interface Props {
  children: string;
  /** Called with a link's target. Nothing opens by itself. */
  onLink?: (target: string) => void;
}

/** The typographer is off because it would curl the apostrophes inside Ukrainian words. */
const parser = MarkdownIt({ typographer: false }).disable(['image', 'table', 'code', 'fence']);

const subheading: RenderRules['heading1'] = node => (
  <Text key={node.key} preset="title" heading={2}>
    {node.children[0]?.children.map(child => child.content).join('')}
  </Text>
);

const rules = (onLink: Props['onLink']): RenderRules => ({
  heading1: subheading,
  heading2: subheading,
  heading3: subheading,
  text: (node, _children, _parents, _styles, inherited: object) => (
    <NativeText key={node.key} style={inherited}>
      {tagUkrainian(node.content)}
    </NativeText>
  ),
  softbreak: node => <NativeText key={node.key}> </NativeText>,
  link: (node, children, _parents, styles) => (
    <NativeText
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => onLink?.(String(node.attributes.href))}
    >
      {children}
    </NativeText>
  ),
});

export const Markdown = memo(function Markdown({ children, onLink }: Props): ReactElement {
  const styles = useStyles();
  return (
    <MarkdownDisplay markdownit={parser} rules={rules(onLink)} style={styles}>
      {children}
    </MarkdownDisplay>
  );
});

const useStyles = themed(colors => ({
  body: { ...type.body, color: colors.ink, gap: space.md },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: { fontFamily: fonts.strong, fontWeight: 'normal', color: colors.action },
  em: { fontFamily: fonts.italic, fontStyle: 'normal' },
  link: { fontFamily: fonts.strong, color: colors.action, textDecorationLine: 'underline' },
  bullet_list: { gap: space.xs },
  ordered_list: { gap: space.xs },
  blockquote: {
    backgroundColor: 'transparent',
    borderColor: colors.sunflower,
    paddingLeft: space.md,
  },
}));
