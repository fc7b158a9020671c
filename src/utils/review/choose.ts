import type { LocalDate } from '../calendar/localDate';
import { daysUntilDue } from '../cards/schedule';
import { shuffled, type Random } from '../chance/random';
import type { Sentence } from '../course/sentence';
import type { Steps } from '../steps/Job';
import { dueWords, withPresumedCards, type Cards, type Memory } from './due';
import { stageOf, STAGES, stagesFor, type Stage } from './stage';
import { tasksFor, type Task } from './tasks';

export interface Learner extends Memory {
  /** When an exercise or a review's sentence was last answered, as text that sorts by time. */
  answeredAt: (id: string) => string | undefined;
}

/** A common word has hundreds of sentences, and a sample of them does as well as all. */
const MOST_CONSIDERED = 40;

/** What asking for a word is worth, where a word of today's round is worth 1. */
const WORTH = { waiting: 0.4, nearlyDue: 0.4, atOtherStage: 0.85 };
/** What it costs to repeat the sentence or the form in which a word was last asked. */
const COST = { sameSentence: 0.7, sameForm: 0.1 };

type SentencesByWord = Map<string, Sentence[]>;

function* indexByWord(sentences: readonly Sentence[]): Steps<SentencesByWord> {
  const byWord: SentencesByWord = new Map();
  for (const sentence of sentences) {
    for (const { id } of sentence.words) {
      const own = byWord.get(id);
      if (!own) byWord.set(id, [sentence]);
      else if (own.at(-1) !== sentence) own.push(sentence);
    }
    yield;
  }
  return byWord;
}

/** A word past the middle of its interval is worth a little, as asking now saves a later turn. */
function* weighNearlyDue({ learned, cards }: Memory, today: LocalDate): Steps<Map<string, number>> {
  const worth = new Map<string, number>();
  for (const id of learned) {
    const card = cards[id];
    if (!card || card.dueDate <= today) continue;
    const share = 1 - (2 * daysUntilDue(card, today)) / card.intervalDays;
    if (share > 0) worth.set(id, WORTH.nearlyDue * share);
    yield;
  }
  return worth;
}

const rankOf = (cards: Cards, wordId: string) => STAGES.indexOf(stageOf(cards[wordId]));

function formIn({ phrase, words }: Sentence, wordId: string): string | undefined {
  const word = words.find(({ id }) => id === wordId);
  return word && phrase.uk.slice(...word.at).toLowerCase();
}

/** A round in the making. */
class Round {
  readonly tasks: Task[] = [];

  constructor(
    private readonly learner: Learner,
    /** What each word that no task has yet would add. */
    private readonly worth: Map<string, number>,
    private readonly random: Random,
  ) {}

  /** Adds the best task that has this word, unless an earlier task has it. Alone, it is a last resort. */
  *cover(wordId: string, sentences: readonly Sentence[]): Steps<void> {
    if (!this.worth.has(wordId)) return;
    const last = this.lastAsked(sentences);
    const taken = new Set(this.tasks.map(({ sentence }) => sentence.phrase.uk));
    const isAlone = ({ words }: Sentence) => words.every(({ id }) => id === wordId);
    const unused = sentences.filter(({ phrase }) => !taken.has(phrase.uk));
    const inCompany = unused.filter(sentence => !isAlone(sentence));
    const pools = [
      shuffled(inCompany, this.random).slice(0, MOST_CONSIDERED),
      unused.filter(isAlone),
    ];
    yield;

    for (const pool of pools) {
      for (const stages of stagesFor(this.learner.cards[wordId])) {
        const task = yield* this.bestTask(wordId, pool, stages, last);
        if (task) return this.add(task);
      }
    }
  }

  private *bestTask(
    wordId: string,
    sentences: readonly Sentence[],
    stages: readonly Stage[],
    last: Sentence | undefined,
  ): Steps<Task | undefined> {
    const lastForm = last && formIn(last, wordId);
    let best: { task?: Task; score: number } = { score: -Infinity };
    for (const sentence of sentences) {
      const cost =
        (sentence.phrase.uk === last?.phrase.uk ? COST.sameSentence : 0) +
        (formIn(sentence, wordId) === lastForm ? COST.sameForm : 0);
      for (const stage of stages) {
        const worthOf = (id: string) => this.worthAt(stage, id);
        const others = sentence.words
          .map(({ id }) => id)
          .filter(id => id !== wordId && worthOf(id) > 0)
          .sort((a, b) => worthOf(b) - worthOf(a));
        for (const task of tasksFor(sentence, stage, [wordId, ...others])) {
          const score = task.wordIds.reduce((sum, id) => sum + worthOf(id), -cost);
          if (task.wordIds.includes(wordId) && score > best.score) best = { task, score };
        }
      }
      yield;
    }
    return best.task;
  }

  private add(task: Task): void {
    this.tasks.push(task);
    for (const id of task.wordIds) if (this.worthAt(task.stage, id) > 0) this.worth.delete(id);
  }

  /** Understanding shows too little of a stronger word, and a new one is not ready to be written. */
  private worthAt(stage: Stage, wordId: string): number {
    const harderBy = STAGES.indexOf(stage) - rankOf(this.learner.cards, wordId);
    if (stage === 'understand' ? harderBy < 0 : harderBy > 1) return 0;
    return (this.worth.get(wordId) ?? 0) * (harderBy === 0 ? 1 : WORTH.atOtherStage);
  }

  private lastAsked(sentences: readonly Sentence[]): Sentence | undefined {
    let last: { sentence?: Sentence; at: string } = { at: '' };
    for (const sentence of sentences) {
      for (const id of [sentence.id, sentence.builtIn, sentence.writtenIn]) {
        const at = id && this.learner.answeredAt(id);
        if (at && at > last.at) last = { sentence, at };
      }
    }
    return last.sentence;
  }
}

/** Today's review: a few of these sentences that between them have all its words, the easier first. */
export function* chooseTasks(
  sentences: readonly Sentence[],
  learner: Learner,
  today: LocalDate,
  random: Random,
): Steps<Task[]> {
  const byWord = yield* indexByWord(sentences);
  const usesOf = (id: string) => byWord.get(id)?.length ?? 0;
  const mostUsedFirst = (ids: string[]) => ids.sort((a, b) => usesOf(b) - usesOf(a));
  const { recent, overdue, presumed, limit, presumedLimit, isAfterBreak } = dueWords(
    learner,
    today,
  );
  yield;
  const due = isAfterBreak
    ? mostUsedFirst([...recent, ...overdue])
    : [...mostUsedFirst(recent), ...mostUsedFirst(overdue)];
  const first = (count: number, ids: string[]) => ids.filter(id => byWord.has(id)).slice(0, count);
  const wordIds = [
    ...first(limit - presumedLimit, due),
    ...first(presumedLimit, mostUsedFirst(presumed)),
  ];
  yield;

  const worth = yield* weighNearlyDue(learner, today);
  for (const id of due) worth.set(id, WORTH.waiting);
  for (const id of wordIds) worth.set(id, 1);

  // Rare words go first, as the common ones come along with them.
  const round = new Round({ ...learner, cards: withPresumedCards(learner, today) }, worth, random);
  wordIds.sort((a, b) => usesOf(a) - usesOf(b));
  for (const id of wordIds) yield* round.cover(id, byWord.get(id) ?? []);
  return shuffled(round.tasks, random).sort(
    (a, b) => STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage),
  );
}
