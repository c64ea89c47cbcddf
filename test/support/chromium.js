import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const candidates = process.env.CHROMIUM_PATH
  ? [process.env.CHROMIUM_PATH]
  : NAMES.flatMap((name) =>
      process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
    );

/** Playwright's launch options for this computer's Chromium. Ends the process if there is none. */
export const chromiumOptions = () => {
  const executablePath = candidates.find(existsSync);
  if (executablePath) return { executablePath };
  console.error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program.');
  process.exit(1);
};
