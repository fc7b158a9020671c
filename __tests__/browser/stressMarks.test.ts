import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { fonts } from '../../src/components/theme/tokens';
import { ALPHABET, STRESS, VOWELS } from '../../src/utils/text/script';
import { transliterate } from '../../src/utils/text/transliterate';
import { useSite } from '../support/site';

const site = useSite();

/** The serif face is never given Ukrainian, which the tour of every screen checks. */
const FACES = [fonts.regular, fonts.strong, fonts.italic];
const EVERY_VOWEL = [...VOWELS, ...VOWELS.toUpperCase()];

/** Draws each vowel with and without its mark, and lists those whose mark is not over them. */
function misplacedMarks({ family, vowels }) {
  const [SIDE, BASELINE, X_HEIGHT] = [300, 200, 66];
  const pen = new OffscreenCanvas(SIDE, SIDE).getContext('2d', { willReadFrequently: true });
  pen.font = `120px "${family}"`;
  function inkOf(text) {
    pen.clearRect(0, 0, SIDE, SIDE);
    pen.fillText(text, 60, BASELINE);
    const { data } = pen.getImageData(0, 0, SIDE, SIDE);
    return Array.from({ length: SIDE * SIDE }, (_, at) => at).filter(at => data[at * 4 + 3] > 128);
  }
  return vowels.filter(vowel => {
    const letter = inkOf(vowel);
    const plain = new Set(letter);
    const stressed = inkOf(`${vowel}\u0301`);
    const mark = stressed.filter(at => !plain.has(at) && at / SIDE < BASELINE - X_HEIGHT);
    const across = letter.map(at => at % SIDE);
    const middle = mark.reduce((sum, at) => sum + (at % SIDE), 0) / mark.length;
    // An acute leans to the right, and further in italics.
    const isOver = middle > Math.min(...across) && middle < Math.max(...across) + 18;
    // On і it takes the place of the dot.
    const isAbove = vowel === 'і' || stressed[0] < letter[0];
    const addsWidth = pen.measureText(`${vowel}\u0301`).width > pen.measureText(vowel).width + 1;
    return !isOver || !isAbove || addsWidth;
  });
}

test.each(FACES)('%s has every letter, and sets each stress mark on its vowel', async face => {
  const { page, cdp } = await site.open();
  await page.goto('/');
  const stressed = EVERY_VOWEL.map(vowel => vowel + STRESS).join(' ');
  const sample = `${ALPHABET} ${ALPHABET.toUpperCase()} '’«»— ${stressed} ${transliterate(stressed)}`;
  const phoneFile = readFileSync(resolve(__dirname, `../../assets/fonts/${face}.ttf`), 'base64');
  await page.evaluate(
    async ([family, text, file]) => {
      const bytes = Uint8Array.from(atob(file), byte => byte.charCodeAt(0));
      document.fonts.add(await new FontFace('phone', bytes).load());
      await document.fonts.load(`1em "${family}"`, text);
      for (const name of [family, 'phone']) {
        const line = Object.assign(document.createElement('p'), { textContent: text, lang: 'uk' });
        line.style.fontFamily = name;
        document.body.prepend(line);
      }
      await new Promise(requestAnimationFrame);
    },
    [face, sample, phoneFile],
  );

  await cdp.send('DOM.enable');
  await cdp.send('CSS.enable');
  const { root } = await cdp.send('DOM.getDocument');
  const { nodeIds } = await cdp.send('DOM.querySelectorAll', {
    nodeId: root.nodeId,
    selector: 'body > p',
  });
  expect(nodeIds).toHaveLength(2);
  for (const nodeId of nodeIds) {
    const used = await cdp.send('CSS.getPlatformFontsForNode', { nodeId });
    expect(new Set(used.fonts.map(font => font.isCustomFont))).toEqual(new Set([true]));
  }
  for (const family of [face, 'phone'])
    expect(await page.evaluate(misplacedMarks, { family, vowels: EVERY_VOWEL })).toEqual([]);
});
