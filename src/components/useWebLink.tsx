import { useState, type ReactElement } from 'react';

import { openLink } from '../utils/platform/links';
import { Notice } from './Notice';

/** Opens web pages. `failure` is the notice to show when one would not open. */
export function useWebLink(): { open: (url: string) => void; failure: ReactElement | null } {
  const [failed, setFailed] = useState<string>();
  return {
    open: url => void openLink(url).then(opened => setFailed(opened ? undefined : url)),
    failure: failed ? (
      <Notice tone="error">{`The page did not open. Its address is ${failed}`}</Notice>
    ) : null,
  };
}
