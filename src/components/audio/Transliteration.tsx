import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectShowsTransliteration } from '../../store/progress/selectors';
import { transliterate } from '../../utils/text/transliterate';
import { Text } from '../Text';
import { fonts } from '../theme';

/** The sounds of some Ukrainian in Latin letters, while the learner still needs them. */
export function Transliteration({
  of,
  center,
}: {
  of: string;
  center?: boolean;
}): ReactElement | null {
  if (!useAppSelector(selectShowsTransliteration)) return null;
  return (
    <Text aria-hidden preset="small" color="muted" center={center} style={ITALIC}>
      {transliterate(of)}
    </Text>
  );
}

const ITALIC = { fontFamily: fonts.italic };
