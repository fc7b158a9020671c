import { useWindowDimensions, type ScaledSize } from 'react-native';

import { size } from './theme';

/** A phone on its side or a zoomed browser, where a tall footer has to stand beside the body. */
export const isSideways = ({ width, height }: ScaledSize): boolean => height < 480 && width >= 560;

/** The width of the body and of the footer, on a screen whose footer is tall. */
export const paneWidth = (window: ScaledSize): number =>
  Math.min(isSideways(window) ? window.width / 2 : window.width, size.column);

/** The text is so large for the window that a picture beside it would break its words. */
export function useIsCrowded(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 240;
}
