import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDictionary } from '../../store/words/useDictionary';
import { glossAt } from '../../utils/gloss/lookUp';
import type { Passage } from '../../utils/gloss/passage';
import { noteSheet } from '../sheet/openSheets';
import {
  GlossingContext,
  OpenWordContext,
  PassagesContext,
  type GlossActions,
  type Glossing,
  type Tap,
} from './context';
import { GlossBubble } from './GlossBubble';

interface Props {
  /** A whole `Screen`. */
  children: ReactNode;
  actions?: GlossActions;
}

/**
 * Lets the words of every `Glossed` text inside it be tapped, and shows one meaning at a time.
 * Give its screen a `WordListButton` too, which is how keyboards and screen readers get the same.
 */
export function GlossHost({ children, actions }: Props): ReactElement {
  const [tap, setTap] = useState<Tap>();
  const [passages, setPassages] = useState<readonly Passage[]>([]);
  const dictionary = useDictionary({ isWanted: tap !== undefined });

  const [glossing] = useState((): Glossing => ({
    open: setTap,
    add(passage) {
      setPassages(all => [...all, passage]);
      return () => {
        setPassages(all => all.filter(other => other !== passage));
        setTap(open => (open?.passage === passage ? undefined : open));
      };
    },
  }));
  const gloss = useMemo(
    () => tap && dictionary && glossAt(tap.passage, tap.word, dictionary),
    [tap, dictionary],
  );
  const openWord = useMemo(
    () => tap && { passage: tap.passage, at: gloss?.at ?? tap.word },
    [tap, gloss],
  );
  useEffect(() => tap && noteSheet(() => setTap(undefined)), [tap]);

  /** Any touch closes the meaning, and still goes to whatever it was meant for. */
  function close() {
    setTap(undefined);
    return false;
  }

  return (
    <View style={styles.fill}>
      <View onStartShouldSetResponderCapture={close} onWheel={close} style={styles.fill}>
        <GlossingContext value={glossing}>
          <PassagesContext value={passages}>
            <OpenWordContext value={openWord}>{children}</OpenWordContext>
          </PassagesContext>
        </GlossingContext>
      </View>
      {tap && gloss && (
        <GlossBubble locate={tap.locate} gloss={gloss}>
          {actions?.(gloss)}
        </GlossBubble>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
