/** One contract for each capability. `x.ts` meets it on phones, and `x.web.ts` in browsers. */

import type { GestureResponderEvent, View } from 'react-native';

import type { Chime } from '../chime/chimes';

export interface Track {
  url: string;
  rate: number;
  startSec?: number;
  /** Episodes and rounds are named on the lock screen and can be controlled from it; clips are not. */
  nowPlaying?: { title: string; artist: string };
  /** The rest of a queue, which the player goes through by itself. Only its last track has `ended`. */
  followedBy?: QueuedTrack[];
  /** Gives the lock screen a Next button, in place of seeking. */
  onNext?: () => void;
}

export type QueuedTrack = Pick<Track, 'url' | 'nowPlaying'>;

export type PlaybackEvent =
  | { type: 'loading' | 'playing' | 'paused' | 'ended' | 'failed' }
  /** Stopped, or replaced by another track. No event follows it. */
  | { type: 'released' }
  /** The queue has moved on to this track. The first is 0. */
  | { type: 'advanced'; index: number }
  | { type: 'progress'; positionSec: number; durationSec: number | null };

/** Controls one track or queue, and does nothing once that has been released. */
export interface Playback {
  pause(): void;
  resume(): void;
  seekTo(positionSec: number): void;
  /** Plays a later track of the queue. */
  skipTo(index: number): void;
  setRate(rate: number): void;
  stop(): void;
}

/** There is one player: starting a track releases the one before. */
export interface AudioPlayer {
  play(track: Track, listener: (event: PlaybackEvent) => void): Playback;
  /**
   * Empties the player, so that the microphone can have the device's audio. `takeBack` is called
   * when the audio is next wanted, by a track or another borrower, and must stop the recording.
   */
  lend(takeBack: () => Promise<void>): Promise<void>;
}

/** A finished recording. It exists only on this device, until it is erased. */
export interface Take {
  url: string;
  erase(): Promise<void>;
}

export interface Capture {
  /** Gives up the microphone. There is no take if no sound had arrived yet. */
  stop(): Promise<Take | undefined>;
}

/** Screens record through `record` in `recording.ts`, which adds the rules that platforms share. */
export interface Microphone {
  /**
   * Shows the system's prompt if it has to, and rejects if the microphone is busy or missing.
   * `onLost` is called if the system takes the microphone away, as for a call.
   */
  start(onLost: () => void): Promise<Capture | 'refused'>;
  /** Erases the takes that a crash left behind. */
  eraseLeftovers(): Promise<void>;
  /** Opens the system's settings, where a refusal can be undone. A web page cannot. */
  openSettings?: () => Promise<void>;
}

export interface ClipFiles {
  /** An address of the stored clip, or undefined if it is not stored. */
  find(audioKey: string): Promise<string | undefined>;
  /** The keys of the stored clips. */
  list(): Promise<string[]>;
  /** Gives the HTTP status. Only a whole reply with status 200 is stored, in place of any old copy. */
  download(audioKey: string, url: string): Promise<number>;
  remove(audioKey: string): Promise<void>;
  removeAllBut(audioKeys: ReadonlySet<string>): Promise<void>;
  /** How much more the device says that it can store. */
  freeBytes(): Promise<number | undefined>;
}

export type PasskeyOptions = { challenge: string };
export type PasskeyCredential = { id: string };

/** Both reject with a `PasskeyError`. */
export interface Passkeys {
  create(options: PasskeyOptions): Promise<PasskeyCredential>;
  get(options: PasskeyOptions): Promise<PasskeyCredential>;
}

/** Hands text to the learner to keep outside the app. */
export interface TextExport {
  /** What its button says. */
  label: string;
  /** Gives a confirmation to show, unless the system shows its own. */
  send(text: string): Promise<string | undefined>;
}

/** Holds the session's tokens. */
export interface Secrets {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** A browser may run the app in several tabs over one disk. A phone runs it once. */
export interface Tabs {
  /** Runs one task of a name at a time. */
  exclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  /** Tells the other tabs that stored data has changed. */
  announce(): void;
  onAnnounce(listener: () => void): () => void;
}

/** A browser's page can be reloaded or closed. A phone gives no such warning. */
export interface Unload {
  /** Has the browser ask first, until the returned function is called. */
  askFirst(): () => void;
}

/** A browser may delete a site's data when the disk is full or the site is unused. A phone does not. */
export interface Storage {
  askToKeep(): void;
}

export interface Taps {
  /** In milliseconds, from any fixed moment. */
  timeOf(press: GestureResponderEvent): number;
  /** False where the system knows that a press is not the second of a double tap. */
  mayBeSecond(press: GestureResponderEvent): boolean;
}

export interface Focus {
  /** Moves the screen reader and the keyboard there, and returns a function that moves them back. */
  moveTo(view: View | null): () => void;
  /** Has the screen reader say a message, without moving it. */
  announce(message: string): void;
}

/** Reminders through Firebase Cloud Messaging. While unavailable, it has no permission and no token. */
export interface Push {
  /** Why this device cannot get reminders, in words for the learner. */
  unavailableReason(): string | undefined;
  /** Shows the system's prompt if it still can, and says whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Rejects if there is none to be had, as when offline. */
  getToken(): Promise<string>;
  deleteToken(): Promise<void>;
  onTokenRefresh(listener: (token: string) => void): () => void;
  /** Opens the system's settings for the app, where a refusal can be undone. */
  openSettings(): Promise<void>;
}

export interface SliderProps {
  label: string;
  /** From 0 to `max`. */
  value: number;
  max: number;
  /** The value as a screen reader should say it. */
  valueText: string;
  /** How far an arrow key or a screen reader's swipe moves it, even past either end. */
  stride: number;
  disabled: boolean;
  height: number;
  color: string;
  trackColor: string;
  /** Follows a drag, which `onSet` ends. */
  onSlide(value: number): void;
  onSet(value: number): void;
}

export interface TimePickerProps {
  label: string;
  /** `HH:mm` */
  value: string;
  onChange(value: string): void;
  tint: string;
  /** The field that shows the time, where the system draws none. */
  style: {
    color: string;
    fontFamily: string;
    fontSize: number;
    padding: number;
    borderColor: string;
    borderRadius: number;
    borderWidth: number;
  };
}

export interface Chimes {
  /** Sounds over whatever is playing, and stops nothing. One that cannot be played is left out. */
  play(chime: Chime): Promise<void>;
}

export interface Haptics {
  /** The tap in the hand that goes with a chime. It obeys the system's own switch. */
  play(chime: Chime): void;
}
