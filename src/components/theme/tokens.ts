import type { TextStyle } from 'react-native';

const light = {
  ground: '#F8F3E8',
  surface: '#FFFDF8',
  sunken: '#EFE8D8',
  line: '#DFD5C0',
  /** The edge of a control, at 3:1 against the ground. */
  edge: '#8C8470',
  ink: '#1D2330',
  muted: '#585D6B',
  action: '#1A4485',
  onAction: '#FFFDF8',
  actionSoft: '#E3EAF5',
  sunflower: '#E9AC12',
  sunflowerInk: '#745100',
  sunflowerSoft: '#FBEDC2',
  correct: '#22613C',
  correctSoft: '#E1EFDF',
  viburnum: '#AE222C',
  viburnumSoft: '#FAE5E0',
  scrim: 'rgba(20, 24, 32, 0.5)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#13171F',
  surface: '#1C222C',
  sunken: '#272E3A',
  line: '#343C4A',
  edge: '#737C8D',
  ink: '#F2ECDE',
  muted: '#AEB3BE',
  action: '#9FC0F7',
  onAction: '#0F1A2E',
  actionSoft: '#1F2F4A',
  sunflower: '#F2BE35',
  sunflowerInk: '#F5CD62',
  sunflowerSoft: '#38300F',
  correct: '#8ED2A2',
  correctSoft: '#183024',
  viburnum: '#F5948F',
  viburnumSoft: '#3C1D21',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 10, lg: 18, round: 999 } as const;

export const size = {
  /** The smallest thing that a thumb can hit. */
  target: 44,
  control: 52,
  gutter: 20,
  /** Lines get no longer than this on a tablet. */
  column: 600,
} as const;

/** Each face is its own family, named as its file is, which Android, iOS and the web all accept. */
export const fonts = {
  regular: 'NotoSans-Regular',
  strong: 'NotoSans-SemiBold',
  italic: 'NotoSans-Italic',
  serif: 'NotoSerif-SemiBold',
  /** Ukrainian as it is written by hand. It has no stress mark. */
  handwriting: 'MarckScript-Regular',
} as const;

const face = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle & { fontSize: number } => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight: 'normal',
});

/** The Ukrainian sizes leave room above capitals for a stress mark. */
export const type = {
  display: face(fonts.serif, 30, 38),
  title: face(fonts.serif, 22, 30),
  heading: face(fonts.strong, 17, 24),
  lead: face(fonts.regular, 19, 28),
  body: face(fonts.regular, 16, 25),
  small: face(fonts.regular, 14, 21),
  label: face(fonts.strong, 14, 21),
  overline: { ...face(fonts.strong, 12, 18), letterSpacing: 1.1, textTransform: 'uppercase' },
  ukrainianHero: face(fonts.strong, 48, 70),
  ukrainianLarge: face(fonts.strong, 28, 42),
  ukrainianByHand: face(fonts.handwriting, 34, 48),
  ukrainian: face(fonts.strong, 21, 32),
  ukrainianProse: face(fonts.regular, 19, 31),
} satisfies Record<string, TextStyle>;

export type TypePreset = keyof typeof type;

/** Text that is large already grows less with the phone's setting, as the system's own titles do. */
export const maxScale: Partial<Record<TypePreset, number>> = {
  display: 1.4,
  title: 1.6,
  ukrainianLarge: 1.5,
  ukrainianByHand: 1.4,
};
