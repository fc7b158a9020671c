import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { widestWord } from '../../utils/text/width';
import { Transliteration } from '../audio/Transliteration';
import { paneWidth } from '../windowSize';
import { Text } from '../Text';
import { size, space, type } from '../theme';

const LINE_HEIGHT = 1.46;
/** What the screen's gutters and a card's padding take from the line. */
const MARGINS = 2 * (size.gutter + space.lg);
/** With large text, anything larger would push the meaning out of sight. */
const LARGEST = 60;

/** A word as large as it can be without breaking, with its sounds beneath. */
export function Headword({ children }: { children: string }): ReactElement {
  const window = useWindowDimensions();
  const fitting = Math.min((paneWidth(window) - MARGINS) / widestWord(children), LARGEST);
  const fontSize = Math.min(Math.floor(fitting / window.fontScale), type.ukrainianHero.fontSize);
  return (
    <>
      <Text preset="ukrainianHero" center style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}>
        {children}
      </Text>
      <Transliteration of={children} center />
    </>
  );
}
