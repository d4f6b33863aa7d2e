import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(delimiter);
  return directories.flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name))).find(existsSync);
}

export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable();
  if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return chromium.launch({ executablePath, args: ['--disable-quic', '--font-render-hinting=none'] });
}
