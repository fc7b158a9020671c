import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

/** Keeps the app itself for offline use. The course and its audio are stored by the app, as on phones. */
export const offline = (): Plugin[] =>
  VitePWA({
    injectRegister: false,
    manifest: {
      name: 'Stezhka: Ukrainian for beginners',
      short_name: 'Stezhka',
      description: 'From the alphabet to everyday conversation.',
      theme_color: '#F8F3E8',
      background_color: '#F8F3E8',
      icons: [192, 512].map(side => ({
        src: `/icon-${side}.png`,
        sizes: `${side}x${side}`,
        type: 'image/png',
      })),
    },
    workbox: {
      globPatterns: ['**/*.{html,js,css,woff2,ttf,svg}'],
      navigateFallbackDenylist: [/^\/(\.well-known|auth|content|health|me|media|standin)(\/|$)/],
      inlineWorkboxRuntime: true,
      clientsClaim: true,
    },
  });
