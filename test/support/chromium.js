import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Starts the Chromium or Chrome that is installed, with a made-up camera and microphone. */
export function launchChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    COMMANDS.map((name) => path.join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? [...onPath, ...USUAL_PLACES].find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found. Install it, or name it in CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--use-fake-device-for-media-stream'] });
}
