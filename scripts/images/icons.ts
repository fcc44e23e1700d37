import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from '../common/chromium';
import { runCommand } from '../common/command';
import { ROOT } from '../common/paths';

const SQUARE = 'background: #0b1220';
const ROUNDED = `${SQUARE}; border-radius: 22%`;

/** `logoPercent` keeps the logo inside each platform's safe zone. */
const ICONS = [
  { file: 'assets/images/icon.png', size: 1024, logoPercent: 70, css: SQUARE },
  { file: 'assets/images/adaptive-icon.png', size: 1024, logoPercent: 48, css: '' },
  { file: 'assets/images/splash-icon.png', size: 512, logoPercent: 70, css: ROUNDED },
  {
    file: 'assets/images/notification-icon.png',
    size: 96,
    logoPercent: 92,
    css: 'filter: brightness(0) invert(1)',
  },
  { file: 'public/icon-192.png', size: 192, logoPercent: 76, css: ROUNDED },
  { file: 'public/icon-512.png', size: 512, logoPercent: 76, css: ROUNDED },
  { file: 'public/icon-maskable-512.png', size: 512, logoPercent: 64, css: SQUARE },
];

runCommand(async () => {
  const logo = fs.readFileSync(path.join(ROOT, 'assets/images/logo.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  for (const { file, size, logoPercent, css } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>svg { width: ${logoPercent}% }</style>
      <div style="position: fixed; inset: 0; display: grid; place-items: center; ${css}">${logo}</div>`);
    await page.screenshot({ path: path.join(ROOT, file), omitBackground: true });
  }
  await browser.close();
});
