import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { resolveCallerPath } from '../scripts/support/callerPath';
import { LANGUAGES } from '../src/i18n/languages';
import { runScenarios } from './support/runScenarios';

const USAGE =
  'Usage: npm run capture-screenshots -- OUTPUT_DIRECTORY [--only PREFIX] [--device D]… [--theme T]… [--language L]…';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string' },
    device: { type: 'string', multiple: true, default: ['phone'] },
    theme: { type: 'string', multiple: true, default: ['dark', 'light'] },
    language: { type: 'string', multiple: true, default: ['en'] },
  },
});
if (positionals.length !== 1) throw new Error(USAGE);

const outputDirectory = resolveCallerPath(positionals[0]);
const devices = z.array(z.enum(['small', 'phone', 'tablet'])).parse(values.device);
const themes = z.array(z.enum(['light', 'dark'])).parse(values.theme);
const languages = z.array(z.enum(LANGUAGES)).parse(values.language);

void runScenarios({
  namePrefix: values.only,
  variants: devices.flatMap((device) =>
    themes.flatMap((theme) => languages.map((language) => ({ device, theme, language }))),
  ),
  async onCapture(page, captureName, { device, theme, language }) {
    const path = join(outputDirectory, `${device}-${theme}-${language}`, `${captureName}.png`);
    await page.screenshot({ path, style: '#dev-menu { display: none }' });
  },
});
