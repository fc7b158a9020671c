import { useWindowDimensions } from 'react-native';

import { widestWord } from '../../utils/text/width';
import { size, space } from '../theme';
import { paneWidth } from '../windowSize';

/** What the screen's gutters and a card's padding take from the line. */
const MARGINS = 2 * (size.gutter + space.lg);

/** The largest type that breaks no word of some Ukrainian, in a card as wide as the screen. */
export const useFittingSize = (text: string): number =>
  (paneWidth(useWindowDimensions()) - MARGINS) / widestWord(text);
