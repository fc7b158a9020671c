import Bookmark from 'lucide-react-native/icons/bookmark';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import type { Source } from '../../store/words/sources';
import { LinkRow } from '../LinkRow';
import { Motif } from '../stitch/Motif';
import { useSourceSummary } from './useSourceSummary';

export function SourceRow({
  source,
  onPress,
}: {
  source: Source;
  onPress: () => void;
}): ReactElement {
  return (
    <LinkRow
      title={source.title}
      detail={useSourceSummary(source)}
      icon={source.kind === 'saved' ? Bookmark : Layers}
      picture={source.motif && <Motif rows={source.motif} size={48} />}
      onPress={onPress}
    />
  );
}
