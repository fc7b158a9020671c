/** Waits until the screen has its heading and fonts, shows no spinner, and has been still for a moment. */
export async function settled(page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState();
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(resolve => {
      let timer = setTimeout(resolve, 150);
      new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(resolve, 150);
      }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
    });
  });
  const spinner = page.getByRole('progressbar', { name: 'Loading' }).first();
  if (!(await spinner.isVisible())) return;
  await spinner.waitFor({ state: 'hidden' });
  await settled(page);
}

/** The exercise that the page asks, read from React's tree, or undefined at the round's summary. */
export async function exerciseOn(page) {
  const found = await page.waitForFunction(() => {
    const heading = document.querySelector('h1:not([aria-hidden=true] *)') ?? {};
    const key = Object.keys(heading).find(name => name.startsWith('__reactFiber'));
    for (let fiber = heading[key]; fiber; fiber = fiber.return) {
      const { exercise, reward } = fiber.memoizedProps ?? {};
      if (exercise || reward) return { exercise };
    }
    return undefined;
  });
  return (await found.jsonValue()).exercise;
}

/**
 * Scales text as a phone's setting does: the app is told the scale, and each text grows by it
 * unless its props set a limit. It needs service workers to be blocked.
 */
export async function scaleText(page, scale) {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale:1\b/g, `fontScale:${scale}`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(wanted => {
    function scaleOf(element) {
      const key = Object.keys(element).find(name => name.startsWith('__reactFiber'));
      for (let fiber = element[key]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier)
          return Math.min(wanted, fiber.memoizedProps.maxFontSizeMultiplier);
      }
      return wanted;
    }
    const done = new WeakSet();
    new MutationObserver(() => {
      const fresh = [...document.querySelectorAll('#root :is([dir=auto], [lang], input, textarea)')]
        .filter(
          text => !done.has(text) && !text.parentElement.closest('#root :is([dir=auto], [lang])'),
        )
        .map(text => {
          const { fontSize, lineHeight } = getComputedStyle(text);
          return [text, parseFloat(fontSize), parseFloat(lineHeight)];
        });
      for (const [text, fontSize, lineHeight] of fresh) {
        done.add(text);
        text.style.fontSize = `${fontSize * scaleOf(text)}px`;
        if (lineHeight) text.style.lineHeight = `${lineHeight * scaleOf(text)}px`;
      }
    }).observe(document, { subtree: true, childList: true });
  }, scale);
}

/** What is wrong with the layout and the lettering of the page, in words. */
export const faultsOn = page =>
  page.evaluate(() => {
    const SLACK = 2;
    const faults = new Set();
    const report = (fault, node) =>
      faults.add(`${fault}: ${(node.ariaLabel ?? node.textContent).slice(0, 40)}`);
    const isShown = element =>
      element.checkVisibility({ opacityProperty: true }) &&
      !element.closest('[aria-hidden=true], [inert], #announcer');

    function checkFit(node, box) {
      let scrolls = false;
      for (let at = node.parentElement; at; at = at.parentElement) {
        const { overflowX, overflowY, textOverflow } = getComputedStyle(at);
        // A title that is shortened on purpose, or a shelf of cards that slides sideways.
        if (textOverflow === 'ellipsis' || (overflowX === 'auto' && overflowY === 'hidden')) return;
        const frame = at.getBoundingClientRect();
        const isControl = at.matches('button, [role=radio], [role=cell]');
        if (overflowX === 'visible' && !isControl) continue;
        if (box.left < frame.left - SLACK || box.right > frame.right + SLACK)
          return report('cut at the side', node);
        if (overflowY === 'auto' && frame.height < Math.min(80, at.scrollHeight - SLACK))
          return report('no room to scroll', at);
        scrolls ||= overflowY === 'auto';
        const middle = (box.top + box.bottom) / 2;
        const reach = box.height / 4;
        if (!scrolls && (middle - reach < frame.top || middle + reach > frame.bottom))
          return report('cut above or below', node);
      }
    }

    // A body may pass under a footer, so only words that scroll together are compared.
    const words = new Map();
    function checkOverlap(node, box) {
      let scroller = node.parentElement;
      if (getComputedStyle(scroller).textOverflow === 'ellipsis') return;
      while (scroller && getComputedStyle(scroller).overflowY !== 'auto')
        scroller = scroller.parentElement;
      const others = words.get(scroller) ?? [];
      const overlaps = other =>
        Math.min(box.right, other.right) - Math.max(box.left, other.left) > SLACK &&
        Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) > box.height / 2;
      if (others.some(overlaps)) report('overlaps other text', node);
      words.set(scroller, [...others, box]);
    }

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const { parentElement: parent, data } = node;
      // A textarea draws its value itself, and the copy that it holds as text has no box.
      if (!data.trim() || !isShown(parent) || parent.matches('textarea')) continue;
      const range = new Range();
      // Word by word, because a space may hang past the end of a line.
      for (const { index, 0: word } of data.matchAll(/\S+/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        checkFit(node, range.getBoundingClientRect());
        for (const line of range.getClientRects()) checkOverlap(node, line);
      }

      if (/^\u0301/.test(data)) report('stress mark parted from its letter', parent.parentElement);
      if (!/[\u0400-\u04ff]|\u0301/.test(data)) continue;
      if (parent.closest('[lang]').lang !== 'uk') report('not tagged as Ukrainian', node);
      if (!getComputedStyle(parent).fontFamily.startsWith('NotoSans')) report('wrong font', node);
    }

    const controls = 'button, input, textarea, [role=radio], [role=checkbox], [role=tab]';
    // Keys and squares are as narrow as their number makes them, and a switch's whole row is its target.
    const exempt = '[role=toolbar] *, [aria-label=Grid] *, [role=switch]';
    for (const control of document.querySelectorAll(controls)) {
      if (!isShown(control) || control.matches(exempt)) continue;
      const box = control.getBoundingClientRect();
      checkFit(control, box);
      if (Math.min(box.width, box.height) < 43.5) report('smaller than 44 pt', control);
    }
    return [...faults];
  });
