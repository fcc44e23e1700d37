import fs from 'node:fs';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { setDeviceTime } from '@/scripts/browser/deviceTime';
import { startStaticServer, type StaticServer } from '@/scripts/web/staticServer';
import { BUILD_DIRECTORIES } from './builds';

/** 09:00 in the browser's time zone. */
export const START_TIME = Date.parse('2027-01-12T14:00:00Z');

interface Fixtures {
  build: keyof typeof BUILD_DIRECTORIES;
  /** The test's own copy of the build, which it may modify. */
  siteDirectory: string;
  server: StaticServer;
}

export const test = baseTest.extend<Fixtures>({
  build: ['production', { option: true }],

  siteDirectory: async ({ build }, provide, testInfo) => {
    const directory = testInfo.outputPath('site');
    fs.cpSync(BUILD_DIRECTORIES[build], directory, { recursive: true });
    await provide(directory);
    fs.rmSync(directory, { recursive: true });
  },

  server: async ({ siteDirectory }, provide) => {
    const server = await startStaticServer(siteDirectory);
    await provide(server);
    server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  // Every test fails on a console error, an uncaught error or a request to another origin.
  context: async ({ context, server }, provide) => {
    const violations: string[] = [];
    context.on('weberror', (error) => violations.push(`Uncaught: ${error.error().message}`));
    context.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console: ${message.text()}`);
    });
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== server.url)
        violations.push(`Request: ${request.url()}`);
    });
    await provide(context);
    expect(violations).toEqual([]);
  },

  page: async ({ page }, provide) => {
    await setDeviceTime(page, START_TIME);
    await provide(page);
  },
});

/** The service worker takes control only after it has precached every file. */
export const waitForOfflineCache = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);
