import { asksToRepeat } from '../../../src/utils/conversation/repeat';
import type { Reply } from '../../../src/utils/course/conversation';
import { idSchema } from '../../../src/utils/course/id';
import { grade, type Twins } from '../../../src/utils/grading/grade';
import type { Field } from '../source/Field';
import { didYouMean } from '../source/suggest';

export interface ReadReply {
  field: Field;
  reply: Reply;
}

export interface ReadTurn {
  id: string;
  key: Field;
  replies: ReadReply[];
}

/** Whatever the learner says, the app must be able to tell which reply it is. */
function verifyRepliesDiffer({ replies }: ReadTurn, twins: Twins): void {
  for (const [index, { field, reply }] of replies.entries()) {
    const request = reply.accepted.find(answer => asksToRepeat(answer, twins));
    if (request) field.report(`"${request}" always gets the line again. Choose another answer.`);

    for (const earlier of replies.slice(0, index)) {
      const where = `the reply on line ${earlier.field.place().line}`;
      const shared = reply.accepted.find(answer => grade(earlier.reply, answer, twins).correct);
      if (shared) field.report(`"${shared}" is also accepted by ${where}. Keep it in one of them.`);
      if (reply.phrase.en && reply.phrase.en === earlier.reply.phrase.en) {
        field.get('en').report(`This is also the cue of ${where}. Make them differ.`);
      }
    }
  }
}

function verifyLeadsOn({ field, reply }: ReadReply, names: string[]): void {
  if (!field.has('next') && !field.has('ending')) {
    field.reportShape('This reply is a dead end. Add "next" with a turn, or an "ending".');
  } else if (field.has('next') && field.has('ending')) {
    field.report('A reply has either "next" or "ending". Remove one.');
  } else if (reply.next && !names.includes(reply.next)) {
    const fix = didYouMean(reply.next, names) || ' Add it, or correct the name.';
    field.get('next').report(`There is no turn "${reply.next}".${fix}`);
  }
}

/** Every turn can be reached from the first, and no path comes back to a turn that it has passed. */
function verifyPaths(turns: ReadTurn[]): void {
  const reached = new Set<ReadTurn>();
  function visit(turn: ReadTurn, path: ReadTurn[]) {
    reached.add(turn);
    for (const { field, reply } of turn.replies) {
      const next = turns.find(({ id }) => id === reply.next);
      if (next && path.includes(next)) {
        const message = `This leads back to "${next.id}", so it might never end. Lead to a later turn.`;
        field.get('next').report(message);
      } else if (next && !reached.has(next)) visit(next, [...path, next]);
    }
  }
  if (turns[0]) visit(turns[0], [turns[0]]);
  for (const { id, key } of turns.filter(turn => !reached.has(turn))) {
    key.report(`The learner can never reach "${id}". Name it in a "next", or remove it.`);
  }
}

/** Reports whatever could leave a learner stuck in a conversation, or on the wrong branch. */
export function verifyTurns(map: Field, turns: ReadTurn[], twins: Twins): void {
  if (map.isMap && turns.length === 0) map.report('A conversation needs at least one turn.');
  const names = turns.map(({ id }) => id);
  for (const turn of turns) {
    if (!idSchema.safeParse(turn.id).success) {
      turn.key.report(`"${turn.id}" cannot name a turn. Use a-z, 0-9 and hyphens.`);
    }
    verifyRepliesDiffer(turn, twins);
    turn.replies.forEach(reply => verifyLeadsOn(reply, names));
  }
  verifyPaths(turns);
}
