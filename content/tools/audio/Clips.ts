import type { Level } from '../../../src/utils/course/common';
import { digest } from '../files';
import type { Field } from '../source/Field';
import { ENGLISH_VOICE, toSpokenEnglish } from './english';
import { FOCUS, removeFocus } from './focus';
import type { Recording } from './recordings';
import { BRISK, CUE_FORMAT, type Format, FORMATS, LEAN_FORMATS, PACE, RISE } from './settings';
import { type Speech, toIntoned, toSpoken, type Voice } from './speech';

export interface Utterance {
  /** As the voice is given it, with a focus mark wherever a question rises. */
  text: string;
  voice: Voice | typeof ENGLISH_VOICE;
  /** An editor's recording, which is used in place of the synthesizer. */
  recording?: Recording;
}

export interface Clip {
  key: string;
  /** A `clip` is a Ukrainian word or phrase, and a `cue` an English one. */
  kind: 'clip' | 'episode' | 'cue' | 'silence';
  /** Where the course first asks for it. */
  field: Field;
  utterances: Utterance[];
  format: Format;
  /** It is spoken at nearly natural speed. */
  isBrisk?: boolean;
  /** How long a `silence` lasts. It has no utterances. */
  silentSec?: number;
}

/** Percent of the voice's natural speed. */
export function rateOf({ kind, isBrisk }: Clip, voice: Voice): number {
  if (kind === 'episode') return isBrisk ? BRISK.episodeRates[voice] : PACE.episodeRate;
  return isBrisk ? BRISK.rates[voice] : PACE.rate;
}

/** A word on its own that starts with a voiceless consonant: his парк sounds like "хварк". */
const BLURRED_BY_ANATOL = /^[кпстфхцчшщ]\S*$/i;

/** The widest band that any of the voices has. */
function bandOf(utterances: Utterance[]): keyof typeof FORMATS {
  if (utterances.some(({ recording }) => recording)) return 'recorded';
  return utterances.some(({ voice }) => voice === 'natalia') ? 'wide' : 'narrow';
}

function identify({ text, voice, recording }: Utterance): string {
  if (recording) return recording.digest;
  return `${voice} ${text}${text.includes(FOCUS) ? JSON.stringify(RISE) : ''}`;
}

/** The clips that a course needs, each named after what is heard in it. */
export class Clips {
  private readonly byKey = new Map<string, Clip>();
  private readonly recordings: Map<string, Recording>;
  private readonly played = new Set<Recording>();
  private isBrisk = false;

  constructor(recordings: Recording[]) {
    this.recordings = new Map(recordings.map(each => [`${each.voice} ${each.text}`, each]));
  }

  get all(): Clip[] {
    return [...this.byKey.values()];
  }

  get(key: string): Clip | undefined {
    return this.byKey.get(key);
  }

  isPlayed(recording: Recording): boolean {
    return this.played.has(recording);
  }

  /** Natalia reads the words that Anatol blurs, unless a recording has taken his place. */
  voiceForHeadword(text: string): Voice {
    const spoken = toSpoken(text);
    const isRecorded = this.recordings.has(`anatol ${spoken}`);
    return BLURRED_BY_ANATOL.test(spoken) && !isRecorded ? 'natalia' : 'anatol';
  }

  /** The Ukrainian that `read` adds is spoken at the pace of that level. Any other is at A1's. */
  atLevel<Result>(level: Level | undefined, read: () => Result): Result {
    const before = this.isBrisk;
    this.isBrisk = level !== undefined && level !== 'A1';
    const result = read();
    this.isBrisk = before;
    return result;
  }

  add(field: Field, speech: Speech): string {
    return this.register('clip', field, [this.utter(speech)]).key;
  }

  addCue(field: Field, english: string): string {
    const text = toSpokenEnglish(english);
    return this.register('cue', field, [{ text, voice: ENGLISH_VOICE }]).key;
  }

  addSilence(field: Field, silentSec: number): string {
    const format = FORMATS.narrow;
    const key = `${digest(JSON.stringify(format), 'silence', String(silentSec))}.mp3`;
    this.byKey.set(key, { key, kind: 'silence', field, utterances: [], format, silentSec });
    return key;
  }

  addEpisode(field: Field, lines: Speech[]): Clip {
    const utterances = lines.map(line => this.utter(line));
    return this.register('episode', field, utterances);
  }

  private utter(speech: Speech): Utterance {
    const text = toIntoned(speech);
    const recording = this.recordings.get(`${speech.voice} ${removeFocus(text)}`);
    if (recording) this.played.add(recording);
    return { text, voice: speech.voice, recording };
  }

  private register(kind: Clip['kind'], field: Field, utterances: Utterance[]): Clip {
    const { isBrisk } = this;
    const formats = isBrisk || kind === 'episode' ? LEAN_FORMATS : FORMATS;
    const format = kind === 'cue' ? CUE_FORMAT : formats[bandOf(utterances)];
    const settings = JSON.stringify({ ...PACE, ...(isBrisk && BRISK), ...format });
    const key = `${digest(settings, kind, ...utterances.map(identify))}.mp3`;
    const clip = this.byKey.get(key) ?? { key, kind, field, utterances, format, isBrisk };
    this.byKey.set(key, clip);
    return clip;
  }
}
