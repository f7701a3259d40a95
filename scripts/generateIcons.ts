/** Draws the app icon and its variants as SVG and writes them to `assets/` as PNG files. */
import { chromium } from '@playwright/test';
import which from 'which';

import { colors } from '../constants/theme';

const CANVAS_SIZE = 1024;
const PIN_PATH =
  'M512 176a236 236 0 0 1 236 236c0 122-106 228-210 328q-26 24-52 0c-104-100-210-206-210-328a236 236 0 0 1 236-236z';
const HORIZON_PATH = 'M300 850q212-76 424 0';
const BAR_HEIGHTS = [96, 164, 232];

/** A map pin with signal bars cut out of it, above a horizon. */
function drawMark(horizonColor: string, scale: number): string {
  const bars = BAR_HEIGHTS.map(
    (height, index) =>
      `<rect x="${386 + index * 88}" y="${516 - height}" width="60" height="${height}" rx="22"/>`,
  );
  return `
    <mask id="bars"><rect width="1024" height="1024" fill="white"/>${bars.join('')}</mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -522)">
      <path d="${PIN_PATH}" fill="${colors.inverse}" mask="url(#bars)"/>
      <path d="${HORIZON_PATH}" fill="none" stroke="${horizonColor}" stroke-width="48"
        stroke-linecap="round"/>
    </g>`;
}

const BACKGROUND = `
  <linearGradient id="background" x2="0.4" y2="1">
    <stop stop-color="${colors['brand-fill']}"/><stop offset="1" stop-color="${colors.brand}"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#background)"/>`;

/** Keeps the mark inside the central circle of 66/108 that every Android mask leaves visible. */
const ADAPTIVE_SCALE = 0.68;

const images = [
  { name: 'icon', size: CANVAS_SIZE, markup: BACKGROUND + drawMark(colors.highlight, 1) },
  { name: 'adaptive-icon', size: CANVAS_SIZE, markup: drawMark(colors.highlight, ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', size: CANVAS_SIZE, markup: drawMark(colors.inverse, ADAPTIVE_SCALE) },
  { name: 'notification-icon', size: 96, markup: drawMark(colors.inverse, 1.32) },
  { name: 'logo', size: 192, markup: BACKGROUND + drawMark(colors.highlight, 1) },
];

async function main(): Promise<void> {
  const executablePath = which.sync('chromium', { nothrow: true }) ?? undefined;
  const browser = await chromium.launch({ executablePath });
  for (const { name, size, markup } of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${markup}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
