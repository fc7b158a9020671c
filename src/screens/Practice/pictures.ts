import type { Motif } from '../../utils/course/common';

export const CARDS: Motif = [
  '....bbbbbbbbb',
  '....b.......b',
  'bbbbbbbbbbb.b',
  'b.........b.b',
  'b....r....b.b',
  'b...r.r...b.b',
  'b..r.y.r..b.b',
  'b.r.yyy.r.b.b',
  'b..r.y.r..b.b',
  'b...r.r...b.b',
  'b....r....bbb',
  'b.........b..',
  'bbbbbbbbbbb..',
];

export const PORTRAIT: Motif = [
  '.....yyy.....',
  '....yyyyy....',
  '....yyyyy....',
  '....yyyyy....',
  '.....yyy.....',
  '.............',
  '...bbr.rbb...',
  '.bb...r...bb.',
  'b....r.r....b',
  'b.....r.....b',
  'b.r..r.r..r.b',
  'b.....r.....b',
  'bbbbbbbbbbbbb',
];

export const PAIRS: Motif = [
  'rrrrr...bbbbb',
  'rrrrr...bbbbb',
  'rrrrr...bbbbb',
  '.............',
  '.............',
  'bbbbb...yyyyy',
  'bbbbb...yyyyy',
  'bbbbb...yyyyy',
  '.............',
  '.............',
  'yyyyy...rrrrr',
  'yyyyy...rrrrr',
  'yyyyy...rrrrr',
];

export const GRID: Motif = [
  '....bbbbb....',
  '....b...b....',
  '....b.y.b....',
  '....b...b....',
  'bbbbbbbbbbbbb',
  'b...brrrb...b',
  'b.y.brrrb.y.b',
  'b...brrrb...b',
  'bbbbbbbbbbbbb',
  '....b...b....',
  '....b.y.b....',
  '....b...b....',
  '....bbbbb....',
];

export const SPEECH: Motif = [
  '.bbbbbbb.....',
  'b.......b....',
  'b.y.y.y.b....',
  'b.......b....',
  '.bbbbbbb.....',
  '.bb..........',
  '.b...rrrrrrr.',
  '....r.......r',
  '....r.y.y.y.r',
  '....r.......r',
  '.....rrrrrrr.',
  '..........rr.',
  '...........r.',
];
