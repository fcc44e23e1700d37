import fs from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { visitScreens } from '../browser/visitScreens';
import { BROWSER_PERMISSIONS, getChromiumOptions } from '../common/chromium';
import { runCommand } from '../common/command';
import { BUILD_DIR, DIST_DIR, ROOT } from '../common/paths';
import { startStaticServer } from '../web/staticServer';

const OUTPUT_DIRECTORY = path.join(BUILD_DIR, 'screenshots');
const ANIMATION_TIMEOUT_MS = 450;

const PROFILES = {
  light: { width: 390, height: 844, colorScheme: 'light', fontSize: 16 },
  dark: { width: 390, height: 844, colorScheme: 'dark', fontSize: 16 },
  small: { width: 320, height: 568, colorScheme: 'light', fontSize: 16 },
  tablet: { width: 1180, height: 820, colorScheme: 'dark', fontSize: 16 },
  'large-text': { width: 390, height: 844, colorScheme: 'light', fontSize: 32 },
} as const;

const README_IMAGES = [
  'light/calculator',
  'light/result',
  'dark/clock-green',
  'dark/clock-amber',
  'light/viewer',
];

async function captureProfile(browser: Browser, baseURL: string, name: keyof typeof PROFILES) {
  const { width, height, colorScheme, fontSize } = PROFILES[name];
  const context = await browser.newContext({
    baseURL,
    colorScheme,
    viewport: { width, height },
    deviceScaleFactor: 1.5,
    timezoneId: 'America/New_York',
    permissions: BROWSER_PERMISSIONS,
  });
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
  await visitScreens(page, async (screenName) => {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${screenName}.png`) });
  });
}

runCommand(async () => {
  const server = await startStaticServer(DIST_DIR);
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const names = Object.keys(PROFILES) as (keyof typeof PROFILES)[];
    await Promise.all(names.map((name) => captureProfile(browser, server.url, name)));
  } finally {
    await browser.close();
    server.stop();
  }
  for (const image of README_IMAGES) {
    fs.cpSync(
      path.join(OUTPUT_DIRECTORY, `${image}.png`),
      path.join(ROOT, 'docs/images', `${path.basename(image)}.png`),
    );
  }
  console.log(`Screenshots written to ${path.relative(ROOT, OUTPUT_DIRECTORY)}`);
});
