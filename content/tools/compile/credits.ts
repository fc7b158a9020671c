import type { ContentPack } from '../../../src/utils/course/pack';
import type { Recording } from '../audio/recordings';

const VOICES = {
  title: 'Voices',
  text: 'The voices are synthetic: Anatol and Natalia, of the RHVoice speech synthesizer. Debian lists both under the GNU LGPL 2.1.',
};

export const listCredits = (recordings: Recording[]): ContentPack['credits'] => [
  VOICES,
  ...[...new Set(recordings.map(({ credit }) => credit))].map(text => ({
    title: 'Recordings',
    text,
  })),
];
