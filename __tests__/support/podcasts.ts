import { act, screen } from '@testing-library/react-native';

import { press } from './app';
import { course } from './course';
import { useEditedCourse } from './editedCourse';
import { device } from './native';

const episodeOf = (id, title, unit, audioUrl) => ({
  id,
  title,
  audioUrl,
  durationSec: audioUrl && 600,
  unitTag: course().units[unit].id,
  keyWordIds: [course().words[0].id],
  notes: `Notes on ${title}.`,
  pageUrl: `https://shows.example/${id}`,
  transcript: [],
});

export const PHRASE = course().words[0].examples[0];

const SHOW = { summary: 'For learners.', level: 'A1', publisher: 'Someone', homeUrl: null };

export const SHOWS = [
  {
    ...SHOW,
    id: 'theirs',
    title: 'Their show',
    synthetic: false,
    episodes: [
      episodeOf('unfed', 'Without an address', 0, null),
      episodeOf('later', 'For later', 1, 'https://audio.example/later.mp3'),
    ],
  },
  {
    ...SHOW,
    id: 'ours',
    title: 'Our show',
    synthetic: true,
    episodes: [
      {
        ...episodeOf('first', 'First steps', 0, '/media/audio/0123456789abcdef.mp3'),
        transcript: [{ ...PHRASE, speaker: 'Том' }],
      },
    ],
  },
];

/** Gives a test file the real course with these two shows. Pass the result to `usePhone`. */
export function useShows() {
  const { publish, settings } = useEditedCourse();
  beforeEach(() => publish({ podcasts: SHOWS }));
  return settings;
}

export const listenFor = seconds => act(() => device.player.advance(seconds));

export async function openPodcasts() {
  await press('All podcasts');
  await screen.findByText('Suggested for you');
}
