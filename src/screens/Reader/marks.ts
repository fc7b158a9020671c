import { fonts, themed } from '../../components/theme';

/** A word that the course knows is heavy. The others differ in weight and line, as well as colour. */
export const useMarks = themed(colors => ({
  plain: { fontFamily: fonts.regular },
  unknown: {
    fontFamily: fonts.regular,
    color: colors.muted,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  russian: { fontFamily: fonts.italic, color: colors.muted },
}));
