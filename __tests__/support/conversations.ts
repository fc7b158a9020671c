import type { Conversation, Reply } from '../../src/utils/course/conversation';
import { normalize, splitWords } from '../../src/utils/grading/normalize';
import type { Hands } from './answers';
import { course } from './course';
import { lessonsBefore } from './records';

export function conversationById(id: string): Conversation {
  const conversation = course().conversations.find(each => each.id === id);
  if (!conversation) throw new Error(`The course has no conversation "${id}".`);
  return conversation;
}

/** The results of every lesson up to the end of this unit. */
export function lessonsThrough(unitId: string) {
  const { units } = course();
  const next = units[units.findIndex(({ id }) => id === unitId) + 1];
  return lessonsBefore(next?.lessonIds[0] ?? '');
}

/** The replies of one way through: always the first that is offered, or always the last. */
export function routeThrough({ turns }: Conversation, side: 'first' | 'last') {
  const route: (Reply & { isChoice: boolean })[] = [];
  for (let turn = turns[0]; turn;) {
    const reply = turn.replies.at(side === 'first' ? 0 : -1) as Reply;
    route.push({ ...reply, isChoice: turn.replies.length > 1 });
    turn = turns.find(({ id }) => id === reply.next);
  }
  return route;
}

type Step = Pick<Reply, 'phrase' | 'tiles'> & { isChoice?: boolean };

export async function buildReply(hands: Hands, { phrase, tiles, isChoice }: Step): Promise<void> {
  if (isChoice) await hands.choose(phrase.en);
  for (const word of splitWords(phrase.uk)) {
    await hands.takeTile(tiles.find(tile => normalize(tile) === normalize(word)) ?? word);
  }
  await hands.press('Check');
}

export async function typeReply(hands: Hands, text: string): Promise<void> {
  await hands.type(text);
  await hands.press('Check');
}
