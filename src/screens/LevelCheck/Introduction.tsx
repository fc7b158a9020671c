import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { PicturedHeading } from '../../components/PicturedHeading';
import { Points, type Point } from '../../components/Points';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { FOOTPATH } from '../../components/stitch/patterns';
import { TopBar } from '../../components/TopBar';
import type { CourseLevel } from '../../utils/course/level';

interface Props {
  level: CourseLevel;
  onStart: () => void;
}

export function Introduction({ level, onStart }: Props): ReactElement {
  return (
    <Screen header={<TopBar />} footer={<Button label="Start the check" onPress={onStart} />}>
      <PicturedHeading
        picture={FOOTPATH}
        title={`The ${level.level} check`}
        message="Three questions on each of these show what you can do. No lesson waits for the result."
      />
      <Section title="Can you…">
        <Points points={level.abilities.map(({ text }): Point => [CircleDashed, `${text}?`])} />
      </Section>
    </Screen>
  );
}
