import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { FOOTPATH } from '../../components/stitch/patterns';
import { TopBar } from '../../components/TopBar';
import type { Unit } from '../../utils/course/lesson';
import { PicturedHeading } from '../../components/PicturedHeading';
import { Points, type Point } from '../../components/Points';

const POINTS: Point[] = [
  [Clock, 'It takes about five minutes, and often less.'],
  [MessageCircle, 'Some questions may be too hard. “I don’t know” tells more than a guess.'],
  [EyeOff, 'Answers are not marked as you go, and no result can set you back.'],
];

interface Props {
  /** The unit that the learner wants to test into. */
  aim: Unit | undefined;
  onStart: () => void;
}

export function Introduction({ aim, onStart }: Props): ReactElement {
  return (
    <Screen
      centered
      header={<TopBar />}
      footer={<Button label="Start the test" onPress={onStart} />}
    >
      {aim ? (
        <PicturedHeading
          picture={aim.motif}
          title={`Test into unit ${aim.order}`}
          message={`Show that you know what comes before “${aim.title}”, and go straight there.`}
        />
      ) : (
        <PicturedHeading
          picture={FOOTPATH}
          title="Find your place"
          message="Answer a few questions from the course, and skip what you already know."
        />
      )}
      <Points points={POINTS} />
    </Screen>
  );
}
