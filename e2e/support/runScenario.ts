import type { Browser, Page } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/languages';
import { createAppDriver, type Scenario } from './appDriver';

export const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 50, bottom: 28 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

const BROWSER_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
  ja: 'ja-JP',
  fr: 'fr-FR',
  de: 'de-DE',
};
/** The first request waits for a cold Metro bundle. */
const LOAD_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 45_000;

export const FAILED_STEP_PREFIX = 'Failed step: ';

export interface ScenarioOptions {
  url: string;
  device: keyof typeof DEVICES;
  theme: 'light' | 'dark';
  language: Language;
  /** Called for each marked state, and with the name `failure` when the scenario throws. */
  onCapture(page: Page, stateName: string): Promise<void>;
}

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return protocol.startsWith('http') && !['localhost', '127.0.0.1'].includes(hostname);
}

/** Returns the run's problems: a failed step, console errors, uncaught exceptions and requests outside localhost. */
export async function runScenario(browser: Browser, scenario: Scenario, options: ScenarioOptions): Promise<string[]> {
  const { viewport, insets } = DEVICES[options.device];
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    colorScheme: options.theme,
    locale: BROWSER_LOCALES[options.language],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const problems: string[] = [];
  context.on('weberror', (webError) => problems.push(`Uncaught exception: ${webError.error().stack}`));
  context.on('console', (message) => message.type() === 'error' && problems.push(`Console error: ${message.text()}`));
  await context.route(isExternalUrl, (route) => {
    problems.push(`Request outside localhost: ${route.request().url()}`);
    return route.abort();
  });
  // Without its sockets, the page does not reload when a source file changes during the run.
  await context.routeWebSocket(/./, () => undefined);

  const page = await context.newPage();
  // Interception starts asynchronously with the first listener, so a later `waitForEvent` alone could miss the chooser.
  page.on('filechooser', () => undefined);
  try {
    await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto(options.url, { timeout: LOAD_TIMEOUT_MS });
    if (problems.length > 0) return problems;
    await page.getByRole('tablist').waitFor();
    await scenario(
      createAppDriver(page, createI18n().getFixedT(options.language), (stateName) =>
        options.onCapture(page, stateName),
      ),
    );
  } catch (error) {
    problems.push(FAILED_STEP_PREFIX + (error instanceof Error ? error.stack : String(error)));
    await options.onCapture(page, 'failure');
  } finally {
    await context.close();
  }
  return problems;
}
