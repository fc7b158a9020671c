import {
  createContext,
  Fragment,
  use,
  useEffect,
  useMemo,
  type ReactNode,
  type RefObject,
} from 'react';
import { Text as Span, type StyleProp, type TextStyle, type View } from 'react-native';

import { overlaps, wordsOf, type Passage, type Range } from '../../utils/gloss/passage';
import { themed } from '../theme';
import { GlossingContext, OpenWordContext } from './context';

const WordsContext = createContext<{ passage: Passage; words: Range[] } | undefined>(undefined);

interface PartProps {
  /** A piece of the enclosing passage's text, and where in that text it starts. */
  text: string;
  from?: number;
  /** Also called when a word is tapped, since that tap reaches nothing around the text. */
  onTap?: () => void;
  /** A view around the text, if `onTap` may move it. The meaning then moves with it. */
  anchor?: RefObject<View | null>;
  /** Marks words, given their places in the passage. */
  wordStyle?: (word: Range) => StyleProp<TextStyle>;
  /** Draws a run of the text, whether or not it is a word. */
  draw?: (text: string) => ReactNode;
}

/** Makes a passage of what it holds, for a text that is drawn in several `GlossedPart`s. */
export function GlossedPassage({
  text,
  english,
  hidden,
  children,
}: Passage & { children: ReactNode }): ReactNode {
  const glossing = use(GlossingContext);
  const found = useMemo(() => {
    const passage = { text, english, hidden };
    const words = glossing ? wordsOf(passage) : [];
    return words.length > 0 ? { passage, words } : undefined;
  }, [glossing, text, english, hidden]);
  useEffect(() => found && glossing?.add(found.passage), [glossing, found]);
  return <WordsContext value={found}>{children}</WordsContext>;
}

export function GlossedPart({
  text,
  from = 0,
  onTap,
  anchor,
  wordStyle,
  draw = piece => piece,
}: PartProps): ReactNode {
  const styles = useStyles();
  const glossing = use(GlossingContext);
  const open = use(OpenWordContext);
  const found = use(WordsContext);
  if (!found) return draw(text);

  const { passage } = found;
  const words = found.words.filter(word => overlaps(word, [from, from + text.length]));
  const top = () => anchor?.current?.getBoundingClientRect?.().top ?? 0;
  const piece = (start = from, end = Infinity) =>
    draw(text.slice(Math.max(0, start - from), Math.max(0, end - from)));
  return (
    <>
      {words.map((word, index) => (
        <Fragment key={word[0]}>
          {piece(words[index - 1]?.[1], word[0])}
          <Span
            // Without a role a phone makes it a link, and a screen reader would stop at every word.
            role="none"
            onPress={press => {
              const { pageX: x = 0, pageY: y = 0 } = press?.nativeEvent ?? {};
              const before = top();
              glossing?.open({ passage, word, locate: () => ({ x, y: y + top() - before }) });
              onTap?.();
            }}
            style={[
              wordStyle?.(word),
              open?.passage === passage && overlaps(word, open.at) && styles.open,
            ]}
          >
            {piece(...word)}
          </Span>
        </Fragment>
      ))}
      {piece(words.at(-1)?.[1])}
    </>
  );
}

/**
 * Goes inside a `Text`. Under a `GlossHost`, each of its Ukrainian words can be tapped for its
 * meaning and form. Elsewhere it is plain text. Give a long text one for each sentence.
 */
export function Glossed({
  english,
  ...part
}: Omit<PartProps, 'from'> & Pick<Passage, 'english'>): ReactNode {
  return (
    <GlossedPassage text={part.text} english={english}>
      <GlossedPart {...part} />
    </GlossedPassage>
  );
}

const useStyles = themed(colors => ({
  open: { color: colors.action, textDecorationLine: 'underline' },
}));
