import { execSync } from 'node:child_process';

/** Playwright options for the installed Chromium: `CHROMIUM_PATH`, or `chromium` on PATH. */
export const chromiumOptions = {
  launchOptions: {
    executablePath:
      process.env.CHROMIUM_PATH ??
      execSync('command -v chromium').toString().trim(),
  },
};
