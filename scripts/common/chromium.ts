import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { InputError } from './command';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Options for launching the installed Chromium, found through CHROMIUM_PATH or PATH. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new InputError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
  };
}

export const BROWSER_PERMISSIONS = ['notifications', 'clipboard-read', 'clipboard-write'];
