const MAX_PRESSES = 60;

const named = name => ({ name, exact: true });

/** Hands that have only Tab, the arrows, Enter and Space, and that check the focus at each step. */
export function keyboardHands(page) {
  const { keyboard } = page;
  const hasFocus = target => target.evaluate(element => element.contains(document.activeElement));

  /** Waits until the focus is on something that can be seen. */
  const focusHeld = () =>
    page.waitForFunction(() => {
      const { activeElement: active, body } = document;
      return (
        active !== body &&
        active.checkVisibility() &&
        !active.matches(':disabled, [aria-disabled=true], [aria-hidden=true] *, [inert] *')
      );
    });

  async function reach(target, key) {
    for (let count = 0; count < MAX_PRESSES; count++) {
      if (await hasFocus(target)) return count;
      await keyboard.press(key);
    }
    throw new Error(`${key} never reaches ${target}`);
  }

  /** Returns how many presses it took. */
  async function tabTo(target) {
    const isBehind = await target.evaluate(
      element => element.compareDocumentPosition(document.activeElement) === 4,
    );
    const count = await reach(target, isBehind ? 'Shift+Tab' : 'Tab');
    await focusHeld();
    if (count > 0) expect(await page.locator(':focus-visible').evaluate(hasRing)).toBe(true);
    return count;
  }

  async function activate(target, key) {
    await tabTo(target);
    await keyboard.press(key);
    await focusHeld();
  }

  return {
    tabTo,
    activate,
    press: label => activate(page.getByRole('button', named(label)).last(), 'Enter'),
    takeTile: word =>
      activate(
        page.getByRole('group', { name: 'Tiles' }).getByRole('button', named(word)).first(),
        'Space',
      ),
    async choose(option) {
      await tabTo(page.getByRole('radiogroup'));
      await reach(page.getByRole('radio', named(option)), 'ArrowDown');
      await keyboard.press('Space');
    },
    /** On the on-screen keys, as someone with no Ukrainian layout would. */
    async type(text) {
      const keys = page.getByRole('toolbar');
      const names = await keys.getByRole('button').allTextContents();
      await tabTo(keys);
      let at = 0;
      for (const letter of text) {
        const wanted = names.indexOf(letter === ' ' ? 'space' : letter);
        for (; at < wanted; at++) await keyboard.press('ArrowRight');
        for (; at > wanted; at--) await keyboard.press('ArrowLeft');
        await keyboard.press('Space');
      }
      // All the keys are one stop. "I don't know" comes before Check, and in a dictation one more.
      const between = await page.getByRole('button', named("Can't listen now")).count();
      expect(await tabTo(page.getByRole('button', named('Check')))).toBe(2 + between);
    },
  };
}

const hasRing = element => getComputedStyle(element).outlineStyle === 'solid';
