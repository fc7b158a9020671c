import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Text as Span, View, type GestureResponderEvent } from 'react-native';
import MarkdownDisplay, {
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';

import { openLink } from '../utils/platform/links';
import { GlossedPart, GlossedPassage } from './gloss/Glossed';
import { Gradually } from './Gradually';
import { Stack } from './Stack';
import { tagUkrainian, Text } from './Text';
import { fonts, space, themed } from './theme';

type Styles = ReturnType<typeof useStyles>;

/** The typographer is off because it would curl the apostrophes inside Ukrainian words. */
const parser = MarkdownIt({ typographer: false }).disable([
  'image',
  'table',
  'code',
  'fence',
  'backticks',
]);

/** A stress mark that is cut off from its vowel by the end of a bold run is drawn beside it. */
const keepStressInPlace = (source: string) => source.replace(/(\*+)\u0301/g, '\u0301$1');

/** Opens a word of the course if it has a `wordId`, and otherwise a web page. */
function Link({
  href,
  wordId,
  children,
}: {
  href: string;
  wordId?: string;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  function open(event?: GestureResponderEvent) {
    event?.preventDefault();
    if (wordId) navigation.navigate('WordDetail', { id: wordId });
    else void openLink(href);
  }
  // In a browser the address makes it an anchor, which the keyboard can work.
  return (
    <Span
      role="link"
      {...{ href }}
      accessibilityHint={wordId && 'Opens this word'}
      onPress={open}
      style={useStyles().link}
    >
      {children}
    </Span>
  );
}

const link: RenderRules['link'] = ({ key, attributes }, children) => {
  const href = String(attributes.href);
  const id = /^word:(.+)/.exec(href)?.[1];
  if (id) return <Link key={key} href={`/words/${id}`} wordId={id} children={children} />;
  if (/^https?:\/\//i.test(href)) return <Link key={key} href={href} children={children} />;
  return <Span key={key}>{children}</Span>;
};

const list: RenderRules['bullet_list'] = ({ key }, children) => (
  <Stack key={key} role="list" gap="sm">
    {children}
  </Stack>
);

const plain: RenderRules['paragraph'] = ({ key }, children) => <View key={key}>{children}</View>;

const within = (parents: ASTNode[], kind: string) =>
  parents.some(({ type }) => type.startsWith(kind));

const leavesOf = (node: ASTNode): ASTNode[] =>
  node.children.length > 0 ? node.children.flatMap(leavesOf) : [node];

const plainText = (leaves: ASTNode[]) =>
  leaves.map(({ type, content }) => (type.endsWith('break') ? ' ' : content)).join('');

/** Where a run of text starts in its paragraph. A word may span several, as when its ending is bold. */
function placeOf(node: ASTNode, parents: ASTNode[]): number {
  const group = parents.find(({ type }) => type === 'textgroup');
  const leaves = group ? leavesOf(group) : [];
  return plainText(leaves.slice(0, leaves.indexOf(node))).length;
}

/**
 * Ukrainian is set heavier than English, or Не would read as He, and so bold is in blue.
 * Among links blue has to mean that a word can be tapped, and only bold is heavy.
 */
const rules = (styles: Styles, hasLinks: boolean): RenderRules => ({
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, plain])),
  paragraph: plain,
  bullet_list: list,
  ordered_list: list,
  link,
  body: ({ key }, children) => (
    <Stack key={key} gap="md">
      <Gradually first={8}>{children}</Gradually>
    </Stack>
  ),
  blockquote: ({ key }, children) => (
    <Stack key={key} gap="sm" style={styles.quote}>
      {children}
    </Stack>
  ),
  hr: ({ key }) => <View key={key} style={styles.rule} />,
  list_item: ({ key, index }, children, [parent]) => (
    <Stack key={key} role="listitem" row align="flex-start" gap="xs">
      <Text color="muted" style={styles.marker}>
        {parent?.type === 'ordered_list' ? `${Number(parent.attributes.start ?? 1) + index}.` : '•'}
      </Text>
      <Stack grow gap="sm">
        {children}
      </Stack>
    </Stack>
  ),
  textgroup: (node, children, parents) => (
    <Text
      key={node.key}
      {...(within(parents, 'heading') && { preset: 'title', heading: 2, style: styles.heading })}
    >
      <GlossedPassage text={plainText(leavesOf(node))}>{children}</GlossedPassage>
    </Text>
  ),
  strong: ({ key }, children) => (
    <Span key={key} style={[styles.strong, !hasLinks && styles.accent]}>
      {children}
    </Span>
  ),
  em: ({ key }, children) => (
    <Span key={key} style={styles.italic}>
      {children}
    </Span>
  ),
  text: (node, _children, parents) => {
    const { key, content } = node;
    const isHeavy = within(parents, 'heading') || !(hasLinks || within(parents, 'em'));
    const draw = (text: string) => tagUkrainian(text, isHeavy);
    return (
      <Span key={key}>
        {within(parents, 'link') ? (
          draw(content)
        ) : (
          <GlossedPart text={content} from={placeOf(node, parents)} draw={draw} />
        )}
      </Span>
    );
  },
  softbreak: ({ key }) => <Span key={key}> </Span>,
});

/** A `word:` link opens that word and a web link its page. Any other link, and HTML, is just text. */
export const Markdown = memo(function Markdown({ children }: { children: string }): ReactElement {
  const styles = useStyles();
  return (
    <MarkdownDisplay markdownit={parser} rules={rules(styles, children.includes(']('))}>
      {keepStressInPlace(children)}
    </MarkdownDisplay>
  );
});

const useStyles = themed(colors => ({
  heading: { marginTop: space.md },
  strong: { fontFamily: fonts.strong },
  accent: { color: colors.action },
  italic: { fontFamily: fonts.italic },
  link: { fontFamily: fonts.strong, color: colors.action, textDecorationLine: 'underline' },
  marker: { minWidth: space.lg },
  quote: { borderLeftWidth: 3, borderColor: colors.sunflower, paddingLeft: space.md },
  rule: { height: 1, backgroundColor: colors.line },
}));
