import type { Plugin } from 'vite';

const STYLESHEET = /<link rel="stylesheet"[^>]* href="\/([^"]+)">/;

/** Puts the page's few styles into it, since its script would wait for a file of them. */
export const inlineStyles = (): Plugin => ({
  name: 'inline-styles',
  transformIndexHtml: {
    order: 'post',
    handler: (html, { bundle }) =>
      html.replace(STYLESHEET, (link, file: string) => {
        const sheet = bundle?.[file];
        return sheet?.type === 'asset' ? `<style>${String(sheet.source)}</style>` : link;
      }),
  },
});
