import type { ReactElement } from 'react';

import { Loading } from '../components/Loading';
import { Screen } from '../components/Screen';
import { Stack } from '../components/Stack';
import { Border } from '../components/stitch/Border';
import { Text } from '../components/Text';
import { TopBar } from '../components/TopBar';
import { usePart } from '../store/course/usePart';

const WRITING = {
  title: 'The course',
  text: 'The lessons, words, grammar and notes were written and reviewed by language models. No native speaker has reviewed them, so expect the odd mistake.',
};

const MATERIALS = [
  {
    title: 'Texts, podcasts and pictures',
    text: 'Each quoted text, podcast and museum picture is credited where it appears.',
  },
  {
    title: 'Fonts',
    text: 'Noto Sans and Noto Serif, by the Noto Project Authors, and Marck Script, by Denis Masharov and Marck Fogel, all under the SIL Open Font License 1.1.',
  },
  {
    title: 'Icons',
    text: 'Lucide, under the ISC licence. The cross-stitch pictures were made for Stezhka.',
  },
];

export function Credits(): ReactElement {
  const credits = usePart('credits');
  return (
    <Screen header={<TopBar title="Credits" />}>
      <Border />
      {credits ? (
        [WRITING, ...credits, ...MATERIALS].map(({ title, text }, index) => (
          <Stack key={index} gap="xs">
            <Text preset="title" heading={2}>
              {title}
            </Text>
            <Text selectable>{text}</Text>
          </Stack>
        ))
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
