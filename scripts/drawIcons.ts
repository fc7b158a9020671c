/** Draws every app icon from the theme's star. Run it after changing the star or its colours. */

import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

import { crosses, type Cell } from '../src/components/stitch/crosses';
import { STAR } from '../src/components/stitch/patterns';
import { PALETTES } from '../src/components/theme/tokens';

const { ground, viburnum, action, sunflower } = PALETTES.light;
const THREADS = { r: viburnum, b: action, y: sunflower };

/** Thicker than on screen, so that the star is still red on a home screen. */
const THREAD = 0.42;

/** Canvas sizes, in cells. The star is 21 across, and Android shows only the middle two thirds. */
const CANVAS = { plain: 27, adaptive: 43, tiny: 23 };

const cellsOf = (thread: string, canvas: number): Cell[] => {
  const margin = (canvas - STAR.length) / 2;
  return STAR.flatMap((row, y) =>
    [...row].flatMap((stitch, x): Cell[] => (stitch === thread ? [[x + margin, y + margin]] : [])),
  );
};

const stitched = (canvas: number) =>
  Object.entries(THREADS).map(([thread, color]) => ({
    color,
    outline: crosses(cellsOf(thread, canvas)),
  }));

/** Whole cells, for sizes at which a cross would blur. */
const filled = (thread: string, canvas: number) =>
  cellsOf(thread, canvas)
    .map(([x, y]) => `M${x} ${y}h1v1h-1z`)
    .join('');

const svg = (canvas: number, corner: number, paths: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${canvas} ${canvas}">
  <rect width="${canvas}" height="${canvas}" rx="${corner}" fill="${ground}"/>
  ${paths.join('\n  ')}
</svg>
`;

const vectorDrawable = (dp: number, canvas: number, paths: string[]) =>
  `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${canvas}" android:viewportHeight="${canvas}">
    ${paths.map(attributes => `<path ${attributes} />`).join('\n    ')}
</vector>
`;

const silhouette = (dp: number, canvas: number) =>
  vectorDrawable(dp, canvas, [
    `android:fillColor="#FFFFFF" android:pathData="${filled('r', canvas)}${filled('y', canvas)}"`,
  ]);

const ICON = svg(
  CANVAS.plain,
  0,
  stitched(CANVAS.plain).map(
    ({ color, outline }) =>
      `<path stroke="${color}" stroke-width="${THREAD}" stroke-linecap="round" d="${outline}"/>`,
  ),
);

const DRAWABLES = 'android/app/src/main/res/drawable';

const VECTORS = {
  'web/public/icon.svg': svg(CANVAS.tiny, 4, [
    `<path fill="${viburnum}" d="${filled('r', CANVAS.tiny)}"/>`,
    `<path fill="${sunflower}" d="${filled('y', CANVAS.tiny)}"/>`,
  ]),
  [`${DRAWABLES}/ic_launcher_foreground.xml`]: vectorDrawable(
    108,
    CANVAS.adaptive,
    stitched(CANVAS.adaptive).map(
      ({ color, outline }) =>
        `android:strokeColor="${color}" android:strokeWidth="${THREAD}" android:strokeLineCap="round" android:pathData="${outline}"`,
    ),
  ),
  [`${DRAWABLES}/ic_launcher_monochrome.xml`]: silhouette(108, CANVAS.adaptive),
  [`${DRAWABLES}/ic_notification.xml`]: silhouette(24, CANVAS.tiny),
};

const BITMAP_SIZES = {
  'web/public/icon-192.png': 192,
  'web/public/icon-512.png': 512,
  'ios/Stezhka/Images.xcassets/AppIcon.appiconset/icon.png': 1024,
};

function save(file: string, content: string | Buffer): void {
  const target = path.join(__dirname, '..', file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, content);
}

async function main(): Promise<void> {
  for (const [file, content] of Object.entries(VECTORS)) save(file, content);

  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    for (const [file, size] of Object.entries(BITMAP_SIZES)) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.goto(`data:image/svg+xml,${encodeURIComponent(ICON)}`);
      save(file, await page.screenshot());
    }
  } finally {
    await browser.close();
  }
}

void main();
