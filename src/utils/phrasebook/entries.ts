import type { SpeakerGender } from '../course/aboutYou';
import { clipsIn } from '../course/clips';
import type { Phrase } from '../course/common';
import type { PhrasebookEntry, Situation } from '../course/phrasebook';

export const entriesOf = (situations: readonly Situation[]): PhrasebookEntry[] =>
  situations.flatMap(({ phrases, announcements }) => [...phrases, ...announcements]);

/** The clips that every device keeps: those of emergencies, air alerts and the pharmacy. */
export const urgentClipsOf = (situations: readonly Situation[]): string[] =>
  situations.flatMap(situation => (situation.group === 'urgent' ? clipsIn(situation) : []));

export const saidBy = (entry: PhrasebookEntry, gender: SpeakerGender): Phrase =>
  (gender === 'f' && entry.woman) || entry;
