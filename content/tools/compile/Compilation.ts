import { statSync } from 'node:fs';
import { join } from 'node:path';

import { type Phrase, webUrlSchema, type Written } from '../../../src/utils/course/common';
import { hasCyrillic } from '../../../src/utils/text/script';
import type { Clips } from '../audio/Clips';
import { findMarkedWords, FOCUS } from '../audio/focus';
import { type Speech, splitVoice, toIntoned, type Voice } from '../audio/speech';
import { audioDirOf } from '../paths';
import type { Field } from '../source/Field';
import type { SourceFolder } from '../source/SourceFolder';
import { Ids } from './Ids';
import type { StatedRules } from './rules';

/** Running text, kept for the checks of its Ukrainian. */
export interface Passage {
  field: Field;
  text: string;
  language: 'uk' | 'en';
  /** A foreseen mistake or a piece of a word, which need not be spelled or stressed as a word is. */
  isRough?: boolean;
  /** A line that the course gives as a model, unlike a further answer or a wrong option. */
  isModel?: boolean;
}

/** A claim that the learner has met `text` in a lesson. */
export interface Recall {
  field: Field;
  lessonId: string;
  text: string;
}

const RECALL = /\[([^\][]+)\]\(lesson:([^)]*)\)/g;
const UNSPEAKABLE = /[\d()<>|/~_*^=[\]]/;
const LINK = /\]\(([^)]*)\)/g;

/** What every part of the compiler shares, and the readers of the kinds of text that all parts have. */
export class Compilation {
  readonly ids = new Ids();
  readonly passages: Passage[] = [];
  readonly recalls: Recall[] = [];
  readonly statedRules: StatedRules[] = [];

  constructor(
    readonly source: SourceFolder,
    readonly clips: Clips,
  ) {}

  /** English, which may quote Ukrainian. Of `[ка́ву](lesson:coffee)`, learners see only ка́ву. */
  prose(field: Field, written = field.text()): string {
    const text = written.replace(RECALL, (_, recalled: string, id: string) => {
      this.recalls.push({ field, lessonId: this.ids.refer('lesson', field, id), text: recalled });
      return recalled;
    });
    this.passages.push({ field, text, language: 'en' });
    return text;
  }

  markdown(field: Field): string {
    const text = this.prose(field);
    for (const [, target = ''] of text.matchAll(LINK)) {
      if (target.startsWith('word:')) this.ids.refer('word', field, target.slice('word:'.length));
      else this.url(field, target);
    }
    return text;
  }

  ukrainian(field: Field, text = field.text()): string {
    this.passages.push({ field, text, language: 'uk' });
    return text;
  }

  rough(field: Field, text = field.text()): string {
    this.passages.push({ field, text, language: 'en', isRough: true });
    return text;
  }

  url(field: Field, text = field.text()): string {
    if (text && !webUrlSchema.safeParse(text).success) {
      field.report(`"${text}" is not a web address. Start it with https://.`);
    }
    return text;
  }

  /** Ukrainian that is shown and heard. Returns the key of its clip. */
  speak(field: Field, { text, voice }: Speech): string {
    if (text === '') return '';
    if (!hasCyrillic(text)) {
      field.report(`"${text}" has no Ukrainian in it. Write the Ukrainian first, in Cyrillic.`);
      return '';
    }
    this.passages.push({ field, text, language: 'uk', isModel: true });
    return this.clips.add(field, this.readAloud(field, { text, voice }));
  }

  /** Reports what a voice could not say, and adds the words that the field asks about. */
  readAloud(field: Field, { text, voice }: Speech): Speech {
    const [symbol] = UNSPEAKABLE.exec(text) ?? [];
    if (symbol) {
      field.report(`"${symbol}" cannot be read aloud. Write plain words, and spell numbers out.`);
    }
    const speech = { text, voice, focus: field.focus };
    const rising = speech.focus.length > 0 ? findMarkedWords(toIntoned(speech)) : [];
    if (speech.focus.some(word => !rising.includes(word))) {
      field.report(`Put "${FOCUS}" before one word of a question, and nowhere else.`);
    }
    return speech;
  }

  /** Syllables or a letter's name, which need not be words. Returns the key of their clip. */
  speakRough(field: Field): string {
    const { text, voice } = splitVoice(field.text());
    return this.clips.add(field, { text: this.rough(field, text), voice });
  }

  /** English that is heard. Returns the key of its clip. */
  cue(field: Field, text = field.text()): string {
    if (text === '') return '';
    if (hasCyrillic(text)) {
      field.report(`The English voice cannot read "${text}". Write it without Cyrillic.`);
    }
    return this.clips.addCue(field, text);
  }

  /** How long a clip lasts, once it has been made. */
  secondsOf(key: string): number | undefined {
    const clip = this.clips.get(key);
    const bytes = this.bytesOf(key);
    return clip && bytes !== undefined ? (bytes * 8) / clip.format.bitsPerSec : undefined;
  }

  /** The size of a clip, once it has been made. */
  bytesOf(key: string): number | undefined {
    return statSync(join(audioDirOf(this.source.dir), key), { throwIfNoEntry: false })?.size;
  }

  /** `Ukrainian = English`. */
  phrase(field: Field, line = field.text(), usualVoice?: Voice): Phrase {
    const { text, voice } = splitVoice(line, usualVoice);
    const { uk, en } = this.split(field, text);
    return { uk, en, audioKey: this.speak(field, { text: uk, voice }) };
  }

  /** `Ukrainian = English`, with no clip. */
  written(field: Field, line = field.text()): Written {
    const { uk, en } = this.split(field, line);
    this.passages.push({ field, text: uk, language: 'uk', isModel: true });
    return { uk, en };
  }

  phrases(fields: Field[]): Phrase[] {
    return fields.map(field => this.phrase(field));
  }

  private split(field: Field, line: string): Written {
    const [, uk = '', en = ''] = /^(.+?)\s+=\s+(.+)$/s.exec(line) ?? [];
    if (line && !uk) field.reportShape('Write a phrase as "Ukrainian = English".');
    return { uk, en: this.prose(field, en) };
  }
}
