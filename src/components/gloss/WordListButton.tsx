import WholeWord from 'lucide-react-native/icons/whole-word';
import { use, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useDictionary } from '../../store/words/useDictionary';
import { useJobResult } from '../../store/words/useJobResult';
import { listGlosses } from '../../utils/gloss/lookUp';
import type { Passage } from '../../utils/gloss/passage';
import { Job } from '../../utils/steps/Job';
import { IconButton } from '../IconButton';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';
import { useColors } from '../theme';
import { PassagesContext, type GlossActions } from './context';
import { GlossList } from './GlossList';

const TITLE = 'Words on this screen';

interface Props {
  actions?: GlossActions;
}

function Words({ passages, actions }: Props & { passages: readonly Passage[] }): ReactElement {
  const colors = useColors();
  const dictionary = useDictionary();
  const glosses = useJobResult(
    useMemo(() => dictionary && new Job(listGlosses(passages, dictionary)), [passages, dictionary]),
  );
  if (!glosses) return <ActivityIndicator aria-label="Loading" color={colors.action} />;
  return <GlossList glosses={glosses} actions={actions} />;
}

/** Lists every word that can be tapped in its `GlossHost`: one stop, where a stop for each would be dozens. */
export function WordListButton({ actions }: Props): ReactElement {
  const passages = use(PassagesContext);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        glyph={WholeWord}
        label={TITLE}
        color="action"
        disabled={passages.length === 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          <Text color="muted">You can also tap a word where it stands.</Text>
          <Words passages={passages} actions={actions} />
        </Sheet>
      )}
    </>
  );
}
