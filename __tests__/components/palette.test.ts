import { PALETTES } from '../../src/components/theme/tokens';

/** As WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dim, bright] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (bright + 0.05) / (dim + 0.05);
}

const INKS = ['ink', 'muted', 'action', 'sunflowerInk', 'correct', 'viburnum'];
const FILLS = [
  'ground',
  'surface',
  'sunken',
  'actionSoft',
  'sunflowerSoft',
  'correctSoft',
  'viburnumSoft',
];

const PAIRS = [
  ...INKS.flatMap(ink => FILLS.map(fill => [ink, fill, 4.5])),
  ['onAction', 'action', 4.5],
  ...['ground', 'surface', 'sunken'].map(fill => ['edge', fill, 3]),
];

test.each(Object.entries(PALETTES))(
  'in the %s theme any ink is legible on any fill, and a control has a visible edge',
  (_, colors) => {
    const weak = PAIRS.filter(([ink, fill, least]) => contrast(colors[ink], colors[fill]) < least);
    expect(weak).toEqual([]);
  },
);
