import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from './Button';
import type { Glyph } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  /** Stands for the label where there is no room for it. */
  glyph: Glyph;
  onPress: () => void;
}

/** What a title and a label need side by side, at the usual size of text. */
const ROOM_FOR_LABEL = 350;

/** An action beside a screen's title that an icon alone would not explain. */
export function TopBarAction({ glyph, ...button }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_LABEL ? (
    <IconButton {...button} glyph={glyph} color="action" />
  ) : (
    <Button {...button} kind="quiet" />
  );
}
