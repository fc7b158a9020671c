type Prefixer = (style: object) => object;

/** Stands in for react-native-web's prefixer, to leave it unevaluated until a style is compiled. */
export default function prefixStyles(style: object): object {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import cannot wait.
  const prefixer = require('react-native-web/dist/modules/prefixStyles') as { default: Prefixer };
  return prefixer.default(style);
}
