import { digest } from '../files';
import type { Field } from '../source/Field';
import type { Recording } from './recordings';
import { SETTINGS } from './settings';
import { type Speech, toSpoken } from './speech';

export interface Utterance extends Speech {
  /** The file of an editor's recording, which is used in place of the synthesizer. */
  recording?: string;
}

export interface Clip {
  key: string;
  /** Where the course first asks for it. */
  field: Field;
  utterances: Utterance[];
  isEpisode: boolean;
}

const keyOf = (...parts: string[]): string => `${digest(JSON.stringify(SETTINGS), ...parts)}.mp3`;

/** The clips that a course needs, each named after what is heard in it. */
export class Clips {
  private readonly byKey = new Map<string, Clip>();
  private readonly recordings: Map<string, Recording>;
  private readonly played = new Set<Recording>();

  constructor(recordings: Recording[]) {
    this.recordings = new Map(recordings.map(each => [`${each.voice} ${each.text}`, each]));
  }

  get all(): Clip[] {
    return [...this.byKey.values()];
  }

  isPlayed(recording: Recording): boolean {
    return this.played.has(recording);
  }

  add(field: Field, speech: Speech): string {
    return this.register(field, [speech], false);
  }

  addEpisode(field: Field, lines: Speech[]): string {
    return this.register(field, lines, true);
  }

  private register(field: Field, lines: Speech[], isEpisode: boolean): string {
    const heard = lines.map(({ text, voice }) => {
      const spoken = toSpoken(text);
      const recording = this.recordings.get(`${voice} ${spoken}`);
      if (recording) this.played.add(recording);
      return {
        utterance: { text: spoken, voice, recording: recording?.file },
        identity: recording?.digest ?? `${voice} ${spoken}`,
      };
    });
    const key = keyOf(isEpisode ? 'episode' : 'clip', ...heard.map(each => each.identity));
    if (!this.byKey.has(key)) {
      this.byKey.set(key, { key, field, utterances: heard.map(each => each.utterance), isEpisode });
    }
    return key;
  }
}
