import { basename } from 'node:path';

import type { Conversation, Reply } from '../../../src/utils/course/conversation';
import type { Unit } from '../../../src/utils/course/lesson';
import { normalize } from '../../../src/utils/grading/normalize';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Field } from '../source/Field';
import { cutIntoTiles, type StartsProper, tidyReadings } from '../text/readings';
import type { Compilation } from './Compilation';
import { readLine } from './dialogue';
import { outlineAfter, type Use } from './outline';
import { readSides, readTranslation } from './questions';
import { shuffleTiles } from './shuffle';
import { type ReadReply, type ReadTurn, verifyTurns } from './turns';
import { readExplained, verifyWrongAnswers } from './wrongAnswers';

const REPLY_KEYS = [
  'say',
  'also',
  'en',
  'why',
  'mistakes',
  'grammar',
  'response',
  'next',
  'ending',
];

const EXTRA_TILES = 2;

/** The model answer's tiles, and those that its other sides add, such as a woman's forms. */
function cutEachSide(say: Field, startsProper: StartsProper): string[] {
  const [model = [], ...others] = readSides(say).map(([reading = '']) =>
    cutIntoTiles(tidyReadings([reading], startsProper).join(), startsProper),
  );
  return [...model, ...new Set(others.flat().filter(tile => !model.includes(tile)))];
}

function readReply(field: Field, course: Compilation, lexicon: Lexicon): ReadReply {
  const main = field.allow(REPLY_KEYS).get('say');
  const { startsProper } = lexicon.vocabulary;
  const { accepted, phrase } = readTranslation({ step: field, main, course, startsProper });
  const mistakes = field.has('mistakes') ? readExplained(field.get('mistakes'), course) : [];
  mistakes.forEach(mistake => course.rough(mistake.field));
  verifyWrongAnswers({ accepted }, mistakes, lexicon.swaps);

  const reply: Reply = {
    phrase,
    accepted,
    explanations: [
      ...mistakes.map(({ text, explanation = '' }) => ({
        match: normalize(text),
        text: explanation,
      })),
      { match: '*', text: course.prose(field.get('why')) },
    ],
    grammarId: field.has('grammar') ? course.ids.refer('grammar', field.get('grammar')) : null,
    tiles: cutEachSide(main, startsProper),
    response: readLine(field.get('response'), course, lexicon).line,
    next: field.optional('next')?.token(),
    ending: field.has('ending') ? course.prose(field.get('ending')) : undefined,
  };
  return { field, reply };
}

/** Tops up each reply's tiles with words from the turn's other replies. */
function dealTiles({ id, replies }: ReadTurn, conversationId: string): Reply[] {
  const all = replies.flatMap(({ reply }) => reply.tiles);
  return replies.map(({ reply }) => {
    const own = new Set(reply.tiles.map(normalize));
    const extra = [...new Set(all.filter(tile => !own.has(normalize(tile))))].slice(-EXTRA_TILES);
    return { ...reply, tiles: shuffleTiles(reply.tiles, extra, `${conversationId}.${id}`) };
  });
}

const usesOf = ({ field, reply }: ReadReply): Use[] => [
  { field: field.get('say'), text: reply.phrase.uk, as: 'phrases' },
  { field: field.get('response'), text: reply.response.uk, as: 'phrases' },
];

function readConversation(path: string, units: Unit[], course: Compilation, lexicon: Lexicon) {
  const root = course.source.yaml(path);
  root.allow(['unit', 'title', 'situation', 'informal', 'opening', 'turns']);
  const id = basename(path, '.yaml');
  course.ids.declare('conversation', id, root);
  const unitId = course.ids.refer('unit', root.get('unit'));
  const level = units.find(unit => unit.id === unitId)?.level;
  const { opening, turns } = course.clips.atLevel(level, () => ({
    opening: readLine(root.get('opening'), course, lexicon),
    turns: root
      .get('turns')
      .entries()
      .map(([key, list]) => ({
        id: key.token(),
        key,
        replies: list.items().map(field => readReply(field, course, lexicon)),
      })),
  }));
  if (!course.source.damaged.has(path)) verifyTurns(root.get('turns'), turns, lexicon.swaps);

  const conversation: Conversation = {
    id,
    unitId,
    title: course.prose(root.get('title')),
    situation: course.prose(root.get('situation')),
    informal: root.flag('informal'),
    opening: opening.line,
    turns: turns.map(turn => ({ id: turn.id, replies: dealTiles(turn, id) })),
  };
  const uses: Use[] = [
    { field: opening.field, text: opening.line.uk, as: 'phrases' },
    ...turns.flatMap(({ replies }) => replies.flatMap(usesOf)),
  ];
  return { conversation, outline: outlineAfter(conversation, root, uses, units) };
}

/** The conversations in the order of their units, and the Ukrainian that each expects to be known. */
export function readConversations(units: Unit[], course: Compilation, lexicon: Lexicon) {
  const read = course.source
    .yamlIn('conversations')
    .map(path => readConversation(path, units, course, lexicon))
    .sort((a, b) => a.outline.unitOrder - b.outline.unitOrder);
  return {
    conversations: read.map(({ conversation }) => conversation),
    conversationOutlines: read.map(({ outline }) => outline),
  };
}
