import * as z from 'zod';

import {
  type CuedPhrase,
  cuedPhraseSchema,
  type Silence,
  silenceSchema,
} from '../course/handsFree';
import { secondsOfTurn } from './turn';

/** A round as it is kept on the device. It has its own copy of what it plays. */
export const roundSchema = z.object({
  runId: z.string(),
  phrases: z.array(cuedPhraseSchema),
  silences: z.array(silenceSchema).min(1),
  /** For each turn, an index into `phrases`. */
  turns: z.array(z.int().min(0)),
  /** The current turn. It is past the last one once the round is over. */
  at: z.int().min(0),
  /** A turn whose sound failed is in neither count. */
  heard: z.int().min(0),
  skipped: z.int().min(0),
});
export type Round = z.infer<typeof roundSchema>;

export function startRound(runId: string, planned: CuedPhrase[], silences: Silence[]): Round {
  const phrases = [...new Set(planned)];
  const turns = planned.map(phrase => phrases.indexOf(phrase));
  return { runId, phrases, silences, turns, at: 0, heard: 0, skipped: 0 };
}

/** The phrases of the current turn and of each one after it. */
export const turnsLeft = ({ phrases, turns, at }: Round): CuedPhrase[] =>
  turns.slice(at).flatMap(index => phrases[index] ?? []);

export const isOver = (round: Round): boolean => turnsLeft(round).length === 0;

export function minutesLeft(round: Round): number {
  const seconds = turnsLeft(round).map(phrase => secondsOfTurn(phrase, round.silences));
  return Math.max(1, Math.round(seconds.reduce((sum, each) => sum + each, 0) / 60));
}

/** Skipping what one knows is fine, but a round pays only if at least half of it was heard. */
export const pays = ({ heard, skipped }: Round): boolean => heard > 0 && heard >= skipped;
