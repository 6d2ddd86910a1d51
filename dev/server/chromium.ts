import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';
import { environment } from './environment';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
} satisfies BrowserContextOptions;

/** Uses the executable in CHROMIUM_PATH, or `chromium` on PATH. Throws when it does not exist. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const command = environment.CHROMIUM_PATH;
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath)
    throw new Error(`No executable "${command}". Put chromium on PATH or set CHROMIUM_PATH.`);
  return { executablePath, args: ['--disable-gpu'] };
}
