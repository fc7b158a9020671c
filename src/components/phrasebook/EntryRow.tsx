import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { selectGender } from '../../store/aboutYou/learner';
import { useAppSelector } from '../../store/hooks';
import type { SpeakerGender } from '../../utils/course/aboutYou';
import type { Phrase } from '../../utils/course/common';
import type { PhrasebookEntry } from '../../utils/course/phrasebook';
import { saidBy } from '../../utils/phrasebook/entries';
import { countOf } from '../../utils/text/count';
import { SpeakerBadge } from '../audio/SpeakerBadge';
import { AlwaysTransliterated, Transliteration } from '../audio/Transliteration';
import { useClip } from '../audio/useClip';
import { Notice } from '../Notice';
import { singleTap } from '../singleTap';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space, type } from '../theme';
import { useIsCrowded } from '../windowSize';
import { useFittingSize } from '../words/useFittingSize';
import { StarButton, useStar } from './StarButton';

export const SPEAKERS: Record<SpeakerGender, string> = { m: 'A man says', f: 'A woman says' };

function Saying({ phrase, speaker }: { phrase: Phrase; speaker?: string }): ReactElement {
  const clip = useClip(phrase.audioKey);
  const failed = clip.status === 'failed';
  const isCrowded = useIsCrowded();
  const largestScale = Math.max(1, useFittingSize(phrase.uk) / type.ukrainian.fontSize);
  return (
    <Tappable
      accessibilityHint={failed ? 'Retries the audio' : 'Plays the audio'}
      onPress={clip.play}
      style={!isCrowded && styles.saying}
    >
      <Stack grow={!isCrowded}>
        {speaker !== undefined && (
          <Text preset="small" color="muted">
            {speaker}
          </Text>
        )}
        <Text preset="ukrainian" maxFontSizeMultiplier={largestScale}>
          {phrase.uk}
        </Text>
        <Transliteration of={phrase.uk} />
        {failed && (
          <Text preset="small" color="viburnum">
            The audio did not load. Tap to retry.
          </Text>
        )}
      </Stack>
      <SpeakerBadge status={clip.status} size={40} />
    </Tappable>
  );
}

/**
 * A row of a `CardList`: a phrase under its meaning, to hear, enlarge or star. A learner who has
 * not said whether they speak as a man or a woman gets both forms.
 */
export const EntryRow = memo(function EntryRow({
  entry,
}: {
  entry: PhrasebookEntry;
}): ReactElement {
  const navigation = useNavigation();
  const gender = useAppSelector(selectGender);
  const star = useStar(entry.id);
  const replies = entry.replies.length > 0 && countOf(entry.replies.length, 'reply', 'replies');
  return (
    <Stack style={styles.row}>
      <Text>{entry.en}</Text>
      <AlwaysTransliterated value>
        {entry.woman && !gender ? (
          <Stack gap="sm">
            <Saying phrase={entry} speaker={SPEAKERS.m} />
            <Saying phrase={entry.woman} speaker={SPEAKERS.f} />
          </Stack>
        ) : (
          <Saying phrase={saidBy(entry, gender ?? 'm')} />
        )}
      </AlwaysTransliterated>
      <Stack row justify="space-between" style={styles.actions}>
        <Tappable
          aria-label={`Show large${replies ? `, with ${replies}` : ''}: ${entry.en}`}
          onPress={singleTap(() => navigation.navigate('Phrase', { id: entry.id }))}
          style={styles.open}
        >
          <Text preset="label" color="action">
            {replies ? `Show large, with ${replies}` : 'Show large'}
          </Text>
        </Tappable>
        <StarButton entry={entry} star={star} />
      </Stack>
      {star.error !== undefined && <Notice tone="error">{star.error}</Notice>}
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.md },
  saying: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  actions: { marginRight: -2 },
  open: { flex: 1 },
});
