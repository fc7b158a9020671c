/* The families are named as on phones: see `fonts` in the theme. */
@font-face {
  font-family: NotoSans-Regular;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-latin-400-normal.woff2');
  unicode-range: U+0000-00FF, U+02BB-02BC, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-family: NotoSans-Regular;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-cyrillic-400-normal.woff2');
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+2116;
}
@font-face {
  font-family: NotoSans-SemiBold;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-latin-600-normal.woff2');
  unicode-range: U+0000-00FF, U+02BB-02BC, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-family: NotoSans-SemiBold;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-cyrillic-600-normal.woff2');
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+2116;
}
@font-face {
  font-family: NotoSans-Italic;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-latin-400-italic.woff2');
  unicode-range: U+0000-00FF, U+02BB-02BC, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-family: NotoSans-Italic;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-cyrillic-400-italic.woff2');
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+2116;
}
@font-face {
  font-family: NotoSerif-SemiBold;
  font-display: swap;
  src: url('@fontsource/noto-serif/files/noto-serif-latin-600-normal.woff2');
  unicode-range: U+0000-00FF, U+02BB-02BC, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-family: MarckScript-Regular;
  font-display: swap;
  src: url('../assets/fonts/MarckScript-Regular.ttf');
}
