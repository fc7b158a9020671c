import type { Page } from 'playwright-core';

import { audioPath } from '../../src/utils/contract/content';

/** Resolves once the browser has stored all these clips. */
export async function untilStored(page: Page, audioKeys: string[]): Promise<void> {
  for (const path of audioKeys.map(audioPath)) {
    const isStored = `caches.match(${JSON.stringify(path)}).then(Boolean)`;
    while (!(await page.evaluate(isStored))) await page.waitForTimeout(100);
  }
}
