@import './fonts.css';

/* The build rewrites `light-dark()` for older browsers, and that works only with this declared. */
:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* The theme's ground, for the moment before the app has drawn it. */
body {
  overflow: hidden;
  background: light-dark(#f8f3e8, #13171f);
}

#root {
  display: flex;
}

/* The stack gives a covered screen no size, which would make a long list lose its place. */
@supports (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
}

/* A tab that was left only lies behind the current one, and would still take the focus. */
[aria-hidden='true']:not([inert]) main {
  content-visibility: hidden;
}

#announcer {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

/* Headings and dialogs take the focus so that reading starts there. They are not controls. */
[tabindex='-1']:focus {
  outline: none;
}

/* A switch's own input is invisible. */
:focus-visible,
:has(> [role='switch']:focus-visible) {
  outline: 3px solid light-dark(#1a4485, #9fc0f7);
  outline-offset: 1px;
}

/* A text field marks its whole frame instead. */
input[autocapitalize]:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* It grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* These reach the edge of the window or of a scroller, which would cut a ring outside them. */
:is([role='tab'], div[tabindex='0']:not([role])):focus-visible {
  outline-offset: -3px;
}

/* The slider: a thin track, which it paints as its background, and a thumb in its colour. */
input[type='range'] {
  appearance: none;
  width: 100%;
  margin: 0;
  background: transparent center / 100% 4px no-repeat;
  touch-action: none;
}

input[type='range']::-webkit-slider-thumb {
  appearance: none;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: currentColor;
}

input[type='range']::-moz-range-thumb {
  width: 18px;
  height: 18px;
  border: 0;
  border-radius: 50%;
  background: currentColor;
}

/* An underline marks the letters that differ, and must not vanish under the tail of у or р. */
body {
  text-decoration-skip-ink: none;
  text-underline-offset: 0.25em;
}

/* Where there is a mouse there are keys, so options and tiles show their digits. */
@media (hover: hover) and (pointer: fine) and (min-width: 700px) {
  [aria-keyshortcuts]:not(
      [aria-keyshortcuts='Enter'],
      [aria-keyshortcuts='Backspace'],
      [aria-disabled='true']
    )::after {
    content: attr(aria-keyshortcuts) / '';
    position: absolute;
    top: 2px;
    right: 4px;
    font:
      11px / 1 NotoSans-Regular,
      sans-serif;
    color: light-dark(#585d6b, #aeb3be);
  }

  [role='radio'][aria-keyshortcuts]:not([aria-disabled='true'])::after {
    position: static;
    font-size: 14px;
  }
}
