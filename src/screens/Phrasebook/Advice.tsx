import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';

import { Markdown } from '../../components/Markdown';
import { Sheet } from '../../components/sheet/Sheet';
import { TopBarAction } from '../../components/TopBarAction';

/** Waits in the top bar, so that a situation opens at its first phrase. */
export function Advice({ title, text }: { title: string; text: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <TopBarAction label="Advice" glyph={Info} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Markdown>{text}</Markdown>
        </Sheet>
      )}
    </>
  );
}
