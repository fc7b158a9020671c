import { dayNumber } from '../../utils/calendar/clock';
import { seededRandom } from '../../utils/chance/random';
import { clipsIn } from '../../utils/course/clips';
import type { CuedPhrase } from '../../utils/course/handsFree';
import { choosePool, drawFrom, type Pool } from '../../utils/handsFree/choose';
import { FEWEST_PHRASES, type Minutes, planTurns } from '../../utils/handsFree/plan';
import { type Round, startRound } from '../../utils/handsFree/round';
import { readPart } from '../course/usePart';
import { selectToday } from '../device';
import { selectLessonStates } from '../progress/selectors';
import { selectDueWords } from '../review/selectors';
import type { RootState, Thunk } from '../types';
import { type CanPlay, obtainClips } from './clips';

/** The phrases of the lessons that are done. */
export function selectKnownPhrases(state: RootState, phrases: CuedPhrase[]): CuedPhrase[] {
  const states = selectLessonStates(state);
  return phrases.filter(({ lessonId }) => states.get(lessonId) === 'done');
}

/** The same learner has the same pool all day, so that its clips can be fetched ahead. */
function selectPool(state: RootState, known: CuedPhrase[]): Pool {
  const { recent, overdue } = selectDueWords(state);
  return choosePool(known, [...recent, ...overdue], seededRandom(dayNumber(selectToday(state))));
}

const readCues = (): Thunk<[CuedPhrase[], Round['silences']]> => async dispatch => [
  (await dispatch(readPart('cuedPhrases'))) ?? [],
  (await dispatch(readPart('silences'))) ?? [],
];

/** The clips of today's rounds, and of the lessons in these units, which may be done while offline. */
export const handsFreeClips =
  (unitIds: string[]): Thunk<string[]> =>
  async (dispatch, getState) => {
    const [phrases, silences] = await dispatch(readCues());
    const state = getState();
    const units = state.course.outline.units.filter(({ id }) => unitIds.includes(id));
    const lessonIds = new Set(units.flatMap(unit => unit.lessonIds));
    const coming = phrases.filter(({ lessonId }) => lessonIds.has(lessonId));
    return clipsIn([silences, selectPool(state, selectKnownPhrases(state, phrases)), coming]);
  };

/** Plans a round from clips that are on the device, once it has tried to fetch those it would like. */
export const dealRound =
  (runId: string, minutes: Minutes): Thunk<Round> =>
  async (dispatch, getState) => {
    const [phrases, silences] = await dispatch(readCues());
    const known = selectKnownPhrases(getState(), phrases);
    const playable = (canPlay: CanPlay) =>
      known.filter(({ audioKey, cueAudioKey }) => canPlay(audioKey) && canPlay(cueAudioKey));
    const isEnough = (canPlay: CanPlay) =>
      clipsIn(silences).every(canPlay) && playable(canPlay).length >= FEWEST_PHRASES[minutes];

    const wanted = clipsIn([silences, selectPool(getState(), known)]);
    const canPlay = await dispatch(obtainClips(wanted, { isEnough }));
    if (!isEnough(canPlay)) {
      throw new Error('The sound for this round is not on this device yet. Connect and try again.');
    }
    const drawn = drawFrom(selectPool(getState(), playable(canPlay)), Math.random);
    return startRound(runId, planTurns(drawn, silences, minutes), silences);
  };
