import type {
  Ceremony,
  CeremonyAnswer,
  CeremonyMode,
  Session,
  SignOutRequest,
} from '../../src/utils/contract/auth';
import type { RecoveryKeys } from './RecoveryKeys';

/** A signed-in device. */
export interface Caller {
  userId: string;
  sessionId: string;
}

/** Finds out who someone is. Each step throws an `HttpError` when it refuses. */
export interface Ceremonies {
  begin(mode: CeremonyMode): Promise<Ceremony>;
  /** Gives the user's id, having made the account if the ceremony was to create one. */
  finish(answer: CeremonyAnswer): Promise<string>;
  beginAdding(userId: string): Promise<Ceremony>;
  finishAdding(userId: string, answer: CeremonyAnswer): Promise<void>;
}

/** Keeps a user's devices signed in. */
export interface Sessions {
  start(userId: string): Promise<Session>;
  refresh(refreshToken: string): Promise<Session>;
  end(request: SignOutRequest): Promise<void>;
  authenticate(accessToken: string): Promise<Caller>;
}

/** The one part in which the stand-in differs from the real server. */
export interface Identity {
  ceremonies: Ceremonies;
  keys: RecoveryKeys;
  sessions: Sessions;
}
