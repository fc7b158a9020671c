import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AudioButtons } from '../../components/audio/AudioButtons';
import { PhraseList } from '../../components/audio/PhraseList';
import { AlwaysTransliterated } from '../../components/audio/Transliteration';
import { useClip } from '../../components/audio/useClip';
import { Card } from '../../components/Card';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Notice } from '../../components/Notice';
import { SPEAKERS } from '../../components/phrasebook/EntryRow';
import { StarButton, useStar } from '../../components/phrasebook/StarButton';
import { Picker } from '../../components/Picker';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { TopBar } from '../../components/TopBar';
import { Headword } from '../../components/words/Headword';
import type { ScreenProps } from '../../navigation/routes';
import { selectGender } from '../../store/aboutYou/learner';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { SPEAKER_GENDERS, type SpeakerGender } from '../../utils/course/aboutYou';
import type { PhrasebookEntry } from '../../utils/course/phrasebook';
import { entriesOf, saidBy } from '../../utils/phrasebook/entries';

const SPEAKER_OPTIONS = SPEAKER_GENDERS.map(value => ({ value, label: SPEAKERS[value] }));

/** It never plays unasked: the learner may be in a shelter at night. */
function LargeView({ entry }: { entry: PhrasebookEntry }): ReactElement {
  const ownGender = useAppSelector(selectGender);
  const [chosen, setChosen] = useState<SpeakerGender>();
  const gender = chosen ?? ownGender ?? 'm';
  const { uk, audioKey } = saidBy(entry, gender);
  const clip = useClip(audioKey);
  const star = useStar(entry.id);

  const header = (
    <TopBar>
      <Stack grow row gap="sm" justify="flex-end">
        {entry.woman && (
          <Picker label="Speaker" options={SPEAKER_OPTIONS} value={gender} onChange={setChosen} />
        )}
      </Stack>
      <StarButton entry={entry} star={star} />
    </TopBar>
  );
  return (
    <Screen header={header} footer={<AudioButtons clip={clip} />}>
      {star.error !== undefined && <Notice tone="error">{star.error}</Notice>}
      <Card style={styles.card}>
        <Tappable accessibilityHint="Plays the audio" onPress={clip.play}>
          <Headword>{uk}</Headword>
        </Tappable>
        <Text preset="lead" heading={1} center>
          {entry.en}
        </Text>
      </Card>
      {clip.status === 'failed' && (
        <Notice tone="error">The audio did not load. You can still show the phrase.</Notice>
      )}
      {entry.note !== undefined && <Notice>{entry.note}</Notice>}
      {entry.replies.length > 0 && (
        <Section title="Likely replies">
          <PhraseList phrases={entry.replies} />
        </Section>
      )}
    </Screen>
  );
}

/** One phrase, large enough to show to someone, with the replies that they can point at. */
export function Phrase({ route }: ScreenProps<'Phrase'>): ReactElement {
  const situations = usePart('phrasebook');
  if (!situations) return <Loading />;
  const entry = entriesOf(situations).find(({ id }) => id === route.params.id);
  if (!entry) return <Missing what="phrase" />;
  return (
    <AlwaysTransliterated value>
      <LargeView key={entry.id} entry={entry} />
    </AlwaysTransliterated>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xl },
});
