import type { ContentPack } from '../../../src/utils/course/pack';
import type { Clip } from '../audio/Clips';
import type { Recording } from '../audio/recordings';

const VOICES = {
  title: 'Voices',
  text: 'The voices are synthetic: Anatol and Natalia, of the RHVoice speech synthesizer. They are made from the voices of Anatoliy Podorozhko and Natalia Chekhal, and licensed under the GNU LGPL 2.1.',
};

const ENGLISH_VOICE = {
  title: 'English voice',
  text: 'The English cues are synthetic: the Piper voice ljspeech, trained by Bryce Beattie on the public-domain LJ Speech recordings of Linda Johnson.',
};

export const listCredits = (clips: Clip[], recordings: Recording[]): ContentPack['credits'] => [
  VOICES,
  ...(clips.some(({ kind }) => kind === 'cue') ? [ENGLISH_VOICE] : []),
  ...[...new Set(recordings.map(({ credit }) => credit))].map(text => ({
    title: 'Recordings',
    text,
  })),
];
