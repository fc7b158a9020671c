import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { selectBetter } from '../../store/course/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Exercise } from '../../utils/course/lesson';
import { isDontKnow, type Verdict } from '../../utils/grading/grade';
import { hintFor } from '../../utils/grading/hint';
import { SpeakerBadge } from '../audio/SpeakerBadge';
import { useClip } from '../audio/useClip';
import { Button } from '../Button';
import { Glossed } from '../gloss/Glossed';
import { Icon, type Glyph } from '../Icon';
import { isSideways } from '../windowSize';
import { SayIt } from '../speaking/SayIt';
import { useLastTapped } from '../speaking/useLastTapped';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space, type ColorName } from '../theme';
import { useFocusOnArrival } from '../useFocusOnArrival';

interface Props {
  exercise: Exercise;
  verdict: Verdict;
  /** The character whose line the answer differs from, where that does not make it wrong. */
  comparedWith?: string;
  onExplain: () => void;
  onContinue: () => void;
}

interface Look {
  glyph: Glyph;
  tone: ColorName;
  title: string;
  note?: string;
}

function lookOf(verdict: Verdict, comparedWith?: string): Look {
  if (verdict.correct) return { glyph: CircleCheck, tone: 'correct', title: 'Correct' };
  if (isDontKnow(verdict)) return { glyph: Eye, tone: 'ink', title: 'Here is the answer' };
  if (comparedWith === undefined) return { glyph: CircleX, tone: 'viburnum', title: 'Not quite' };
  const title = `${comparedWith} said it this way`;
  return {
    glyph: MessageCircle,
    tone: 'ink',
    title,
    note: 'Yours may be right too. Compare them.',
  };
}

/** The banner under a checked answer. It takes the focus, which reads the result out. */
export function Feedback({
  exercise,
  verdict,
  comparedWith,
  onExplain,
  onContinue,
}: Props): ReactElement {
  const { glyph, tone, title, note } = lookOf(verdict, comparedWith);
  const better = useAppSelector(selectBetter);
  const hint = hintFor(exercise, verdict, better) ?? note;
  const { phrase, audioKey } = exercise;
  const clip = useClip(phrase.audioKey, { autoplay: audioKey === null });
  const [isLastTapped, noteTap] = useLastTapped();
  const window = useWindowDimensions();
  const maxHeight = window.height * (isSideways(window) ? 0.55 : 0.35);
  const result = useFocusOnArrival();
  const speak = () => {
    clip.play();
    noteTap();
  };

  return (
    <>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.summary}>
        <Stack ref={result} accessible gap="xs">
          <Stack row gap="sm">
            <Icon glyph={glyph} color={tone} size={26} />
            <Text preset="title" color={tone} style={styles.title}>
              {title}
            </Text>
          </Stack>
          {hint !== undefined && <Text>{hint}</Text>}
        </Stack>
        <Tappable
          accessibilityHint="Plays the audio, and offers to record you"
          onPress={speak}
          style={styles.phrase}
        >
          <Stack grow>
            <Text preset="ukrainian">
              <Glossed text={phrase.uk} english={phrase.en} onTap={speak} />
            </Text>
            <Text preset="small" color="muted">
              {phrase.en}
            </Text>
          </Stack>
          <SpeakerBadge status={clip.status} size={40} />
        </Tappable>
        {isLastTapped && <SayIt audioKey={phrase.audioKey} />}
      </ScrollView>
      <Stack row wrap gap="md">
        <Button
          label="Explain"
          kind="secondary"
          icon={Lightbulb}
          onPress={onExplain}
          style={styles.action}
        />
        <Button label="Continue" shortcut="Enter" onPress={onContinue} style={styles.action} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingTop: space.xs },
  phrase: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flexShrink: 1 },
  action: { flexGrow: 1 },
});
