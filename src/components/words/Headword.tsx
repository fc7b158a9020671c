import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Transliteration } from '../audio/Transliteration';
import { Text } from '../Text';
import { type } from '../theme';
import { useFittingSize } from './useFittingSize';

const LINE_HEIGHT = 1.46;
/** With large text, anything larger would push the meaning out of sight. */
const LARGEST = 60;

/** A word as large as it can be without breaking, with its sounds beneath. */
export function Headword({ children }: { children: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fitting = Math.min(useFittingSize(children), LARGEST);
  const fontSize = Math.min(Math.floor(fitting / fontScale), type.ukrainianHero.fontSize);
  return (
    <>
      <Text preset="ukrainianHero" center style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}>
        {children}
      </Text>
      <Transliteration of={children} center />
    </>
  );
}
