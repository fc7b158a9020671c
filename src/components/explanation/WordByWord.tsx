import type { ReactElement } from 'react';

import type { Gloss } from '../../utils/diagnosis/gloss';
import { GlossList } from '../gloss/GlossList';
import { Section } from '../Section';

export function WordByWord({ glosses }: { glosses: Gloss[] }): ReactElement | null {
  if (!glosses.some(({ meaning }) => meaning)) return null;
  return (
    <Section title="Word by word">
      <GlossList glosses={glosses} />
    </Section>
  );
}
