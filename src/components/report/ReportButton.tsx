import Flag from 'lucide-react-native/icons/flag';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Subject } from '../../utils/reports/subject';
import { IconButton } from '../IconButton';
import { Sheet } from '../sheet/Sheet';
import { size, space } from '../theme';
import { EMPTY_DRAFT, ReportForm } from './ReportForm';

const TITLE = 'Report a problem';

/** The flag at the end of an exercise's top bar. A note outlasts its sheet, until the exercise is left. */
export function ReportButton({ subject }: { subject: Subject | undefined }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const draft = useRef(EMPTY_DRAFT);
  const close = () => setOpen(false);
  return (
    // It keeps its room on a card, so that the progress bar keeps its length.
    <View style={styles.place}>
      {subject && (
        <IconButton glyph={Flag} label={TITLE} color="muted" onPress={() => setOpen(true)} />
      )}
      {subject && isOpen && (
        <Sheet title={TITLE} onClose={close}>
          <ReportForm
            subject={subject}
            initial={draft.current}
            onChange={changed => (draft.current = changed)}
            onDone={close}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { width: size.target, marginLeft: -space.sm, marginRight: -space.md },
});
