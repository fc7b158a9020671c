import { createContext, use, type ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectShowsTransliteration } from '../../store/progress/selectors';
import { transliterate } from '../../utils/text/transliterate';
import { Text } from '../Text';
import { fonts } from '../theme';

/** True around Ukrainian that a learner must be able to say at once, however far they have come. */
export const AlwaysTransliterated = createContext(false);

/** The sounds of some Ukrainian in Latin letters, while the learner still needs them. */
export function Transliteration({
  of,
  center,
}: {
  of: string;
  center?: boolean;
}): ReactElement | null {
  const isNeeded = useAppSelector(selectShowsTransliteration);
  if (!isNeeded && !use(AlwaysTransliterated)) return null;
  return (
    <Text aria-hidden preset="small" color="muted" center={center} style={ITALIC}>
      {transliterate(of)}
    </Text>
  );
}

const ITALIC = { fontFamily: fonts.italic };
