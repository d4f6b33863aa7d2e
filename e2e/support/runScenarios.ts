import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Browser, Page } from 'playwright-core';
import type { Scenario } from './appDriver';
import { launchChromium } from './chromium';
import { startDevServer } from './devServer';
import { FAILED_STEP_PREFIX, runScenario, type ScenarioOptions } from './runScenario';

type Variant = Pick<ScenarioOptions, 'device' | 'theme' | 'language'>;

interface SuiteOptions {
  /** Runs only the scenarios whose name starts with it. */
  namePrefix?: string;
  variants: readonly Variant[];
  onCapture(page: Page, captureName: string, variant: Variant): Promise<void>;
}

const ANIMATION_SETTLE_MS = 600;
const SCENARIO_DIRECTORY = join(__dirname, '../scenarios');

/** Each file of the scenario directory exports `scenarios`, by name. A scenario's full name is `FILE-NAME`. */
async function loadScenarios(namePrefix: string): Promise<[string, Scenario][]> {
  const entries: [string, Scenario][] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY).filter((name) => name.startsWith(namePrefix.split('-')[0]))) {
    const { scenarios }: { scenarios: Record<string, Scenario> } = await import(join(SCENARIO_DIRECTORY, fileName));
    for (const [name, scenario] of Object.entries(scenarios))
      entries.push([fileName.replace('.ts', `-${name}`), scenario]);
  }
  return entries.filter(([name]) => name.startsWith(namePrefix));
}

/** A step can time out on a busy machine, so it gets a second run. A console error or an external request never does. */
async function runWithRetry(browser: Browser, scenario: Scenario, options: ScenarioOptions): Promise<string[]> {
  const problems = await runScenario(browser, scenario, options);
  if (problems.length !== 1 || !problems[0].startsWith(FAILED_STEP_PREFIX)) return problems;
  console.warn(`Running the scenario again. ${problems[0]}`);
  return runScenario(browser, scenario, options);
}

/** Runs the scenarios in the browser preview, prints each result and sets the exit code. */
export async function runScenarios({ namePrefix = '', variants, onCapture }: SuiteOptions): Promise<void> {
  const scenarios = await loadScenarios(namePrefix);
  if (scenarios.length === 0) throw new Error(`No scenario name starts with "${namePrefix}"`);
  const browser = await launchChromium();
  const server = await startDevServer();
  let failureCount = 0;
  try {
    for (const variant of variants) {
      for (const [name, scenario] of scenarios) {
        const problems = await runWithRetry(browser, scenario, {
          ...variant,
          url: server.url,
          async onCapture(page, stateName) {
            await page.waitForTimeout(ANIMATION_SETTLE_MS);
            await onCapture(page, `${name}-${stateName}`, variant);
          },
        });
        console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name} (${Object.values(variant).join(', ')})`);
        new Set(problems).forEach((problem) => console.error(problem));
        if (problems.length > 0) failureCount++;
      }
    }
  } finally {
    server.stop();
    await browser.close();
  }
  console.log(`${scenarios.length * variants.length - failureCount} passed, ${failureCount} failed`);
  if (failureCount > 0) process.exitCode = 1;
}
