import type { TextExport } from './types';

export const textExport: TextExport = {
  label: 'Copy',
  async send(text) {
    await navigator.clipboard.writeText(text).catch((cause: unknown) => {
      throw new Error('This browser would not copy it. Select it, or write it down.', { cause });
    });
    return 'Copied.';
  },
};
