// Run `tsx scripts/drawIcons.ts` after changing the drawing. Phones and launchers take no SVG.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.ts';

const SIZES = {
  'mobile/assets/icon.png': 1024,
  'mobile/public/icon-512.png': 512,
  'mobile/public/icon-192.png': 192,
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
const drawing = readFileSync('mobile/public/icon.svg', 'utf8');
await page.setContent(`<body style="margin: 0; display: grid">${drawing}`);
for (const [path, size] of Object.entries(SIZES)) {
  await page.setViewportSize({ width: size, height: size });
  await page.screenshot({ path });
}
await browser.close();
