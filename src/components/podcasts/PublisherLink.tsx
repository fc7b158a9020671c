import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';

import { openLink } from '../../utils/platform/links';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  label: string;
  url: string;
  kind?: 'primary' | 'quiet';
}

export function PublisherLink({ label, url, kind = 'quiet' }: Props): ReactElement {
  const [opened, setOpened] = useState(true);
  return (
    <>
      {!opened && <Notice tone="error">{`The page did not open. Its address is ${url}`}</Notice>}
      <Button
        kind={kind}
        icon={ExternalLink}
        label={label}
        onPress={() => void openLink(url).then(setOpened)}
      />
    </>
  );
}
