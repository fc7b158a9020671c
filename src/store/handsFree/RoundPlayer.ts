import { locateClip } from '../../utils/api/clips';
import { clipsIn } from '../../utils/course/clips';
import { isOver, pays, type Round, turnsLeft } from '../../utils/handsFree/round';
import { clipsOfTurn, type Step, STEPS } from '../../utils/handsFree/turn';
import { audio } from '../../utils/platform/audio';
import type { Playback, PlaybackEvent } from '../../utils/platform/types';
import { finishPractice, type Reward } from '../progress/finish';
import type { AppDispatch } from '../types';
import type { Unfinished } from '../unfinished/useUnfinished';
import { type CanPlay, obtainClips } from './clips';

/** The name under which an unfinished round is kept. */
export const HANDS_FREE = 'hands-free';

/** A turn that fails is passed over. This many in a row mean that no clip is to blame. */
const FAILURES_IN_A_ROW = 3;

export interface RoundState {
  round: Round;
  step: Step;
  status: 'loading' | 'playing' | 'paused' | 'failed';
}

/**
 * Plays a round as one queue. It keeps its place and pays straight from the player's events, so
 * that it needs neither a timer nor a redraw while the screen is locked.
 */
export class RoundPlayer {
  private state: RoundState;
  private readonly listeners = new Set<() => void>();
  /** Absent until it starts, and whenever another sound has taken the app's one player. */
  private queue?: { playback: Playback; firstTurn: number };
  private urls = new Map<string, string>();
  private failures = 0;
  /** Counts starts and pauses, so that a start which was slow cannot undo a later pause. */
  private latestRequest = 0;
  private payment?: Promise<Reward>;

  constructor(
    round: Round,
    private readonly dispatch: AppDispatch,
    private readonly kept: Pick<Unfinished<Round>, 'keep' | 'discard'>,
  ) {
    this.state = { round, step: 'cue', status: 'paused' };
  }

  getState = (): RoundState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  resume = async (): Promise<void> => {
    if (this.queue) return this.queue.playback.resume();
    const { round, status } = this.state;
    const request = ++this.latestRequest;
    this.update({ status: 'loading' });

    const keys = clipsIn([round.silences, turnsLeft(round)]);
    const isEnough = (canPlay: CanPlay) => keys.every(canPlay);
    await this.dispatch(obtainClips(keys, { isEnough, replace: status === 'failed' }));
    const urls = await Promise.all(keys.map(async key => [key, await locateClip(key)] as const));
    if (request !== this.latestRequest) return;
    this.urls = new Map(urls);
    this.playQueue();
  };

  pause = (): void => {
    this.latestRequest++;
    this.queue?.playback.pause();
    this.update({ status: 'paused' });
  };

  /** Goes on with the next turn. One whose answer has been played to its end counts as heard. */
  next = (): void => {
    this.endTurn(this.state.step === 'repeat' ? 'heard' : 'skipped');
    const { round } = this.state;
    if (isOver(round)) return;
    if (!this.queue) return void this.resume();
    this.queue.playback.skipTo((round.at - this.queue.firstTurn) * STEPS.length);
  };

  /** Gives up the player. The round stays on the device. */
  close = (): void => {
    this.latestRequest++;
    const { queue } = this;
    this.queue = undefined;
    queue?.playback.stop();
  };

  /** Pays once. After a failure, it tries again. */
  pay = (): Promise<Reward> =>
    (this.payment ??= this.dispatch(
      finishPractice({ runId: this.state.round.runId, name: HANDS_FREE }),
    ).catch((error: unknown) => {
      this.payment = undefined;
      throw error;
    }));

  private update(change: Partial<RoundState>): void {
    this.state = { ...this.state, ...change };
    if (change.round) this.kept.keep(change.round);
    this.listeners.forEach(listener => listener());
  }

  private playQueue(): void {
    const { round } = this.state;
    const [first, ...followedBy] = turnsLeft(round).flatMap(phrase =>
      clipsOfTurn(phrase, round.silences).map(({ audioKey }) => ({
        url: this.urls.get(audioKey) ?? '',
        nowPlaying: { title: phrase.en, artist: 'Hands-free' },
      })),
    );
    if (!first) return;
    this.update({ step: 'cue' });
    const track = { ...first, rate: 1, followedBy, onNext: this.next };
    this.queue = { playback: audio.play(track, event => this.follow(event)), firstTurn: round.at };
  }

  private follow(event: PlaybackEvent): void {
    if (!this.queue) return;
    switch (event.type) {
      case 'advanced':
        return this.reach(this.queue.firstTurn * STEPS.length + event.index);
      case 'ended':
        return this.endTurn('heard');
      case 'failed':
        return this.recover();
      case 'released':
        this.queue = undefined;
        return this.update({ status: 'paused' });
      case 'playing':
      case 'paused':
        return this.update({ status: event.type });
      case 'loading':
      case 'progress':
        // Each clip loads for a moment, which the screen need not show.
        return;
    }
  }

  /** Follows the player to a clip, counted from the round's first. */
  private reach(clip: number): void {
    const turn = Math.floor(clip / STEPS.length);
    // The player may still report a clip of a turn that has just been skipped.
    if (turn < this.state.round.at) return;
    while (this.state.round.at < turn) this.endTurn('heard');
    this.update({ step: STEPS[clip % STEPS.length] ?? 'cue' });
  }

  private recover(): void {
    this.close();
    const { round } = this.state;
    if (this.failures + 1 < FAILURES_IN_A_ROW) {
      this.endTurn('failed');
      return this.playQueue();
    }
    const at = round.at - this.failures;
    this.failures = 0;
    this.update({ round: { ...round, at }, step: 'cue', status: 'failed' });
  }

  private endTurn(outcome: 'heard' | 'skipped' | 'failed'): void {
    if (isOver(this.state.round)) return;
    const round = { ...this.state.round, at: this.state.round.at + 1 };
    if (outcome !== 'failed') round[outcome]++;
    this.failures = outcome === 'failed' ? this.failures + 1 : 0;
    this.update({ round, step: 'cue' });
    if (!isOver(round)) return;

    this.close();
    if (!pays(round)) return this.kept.discard();
    // The summary asks again, and tells of a failure.
    this.pay().catch(() => undefined);
  }
}
