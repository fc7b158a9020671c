import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { useWebLink } from '../useWebLink';

interface Props {
  label: string;
  url: string;
  kind?: 'primary' | 'quiet';
}

export function PublisherLink({ label, url, kind = 'quiet' }: Props): ReactElement {
  const { open, failure } = useWebLink();
  return (
    <>
      {failure}
      <Button kind={kind} icon={ExternalLink} label={label} onPress={() => open(url)} />
    </>
  );
}
