import type { TFunction } from 'i18next';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';
import { chooseFile, type InputFile } from './fileChooser';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox'] as const;
const AUTOSAVE_WAIT_MS = 2000;

/** Operates the browser preview as a user does: by role and accessible name. */
export interface AppDriver {
  page: Page;
  /** Translates into the language of this run. */
  t: TFunction;
  /** Returns the topmost visible control with that name. */
  getControl(name: string | RegExp): Locator;
  press(name: string | RegExp): Promise<void>;
  fill(fieldName: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  runDevCommand(title: string): Promise<void>;
  /** Presses a control that opens the file picker, and picks `file`. */
  pickFile(controlName: string | RegExp, file: InputFile): Promise<void>;
  /** Presses a control that prints or shares, and returns the file. */
  receiveFile(controlName: string | RegExp): Promise<{ name: string; bytes: Uint8Array }>;
  /** Closes the app once it has saved, and starts it again. */
  restart(): Promise<void>;
  /** Marks a state of the screen. `capture-screenshots` saves a screenshot of it. */
  capture(stateName: string): Promise<void>;
}

/** Starts from a fresh installation. */
export type Scenario = (app: AppDriver) => Promise<unknown>;

export function createAppDriver(page: Page, t: TFunction, capture: AppDriver['capture']): AppDriver {
  function getControl(name: string | RegExp): Locator {
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((controls, control) => controls.or(control))
      .last();
  }

  async function press(name: string | RegExp): Promise<void> {
    await getControl(name).click();
  }

  return {
    page,
    t,
    getControl,
    press,
    capture,
    async fill(fieldName, text) {
      const field = page.getByRole('textbox', { name: fieldName, exact: true }).last();
      // A click waits until the field has stopped moving with its sheet.
      await field.click();
      await field.fill(text);
    },
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    runDevCommand: async (title) => void (await page.selectOption('#dev-menu', title)),
    async restart() {
      await page.waitForTimeout(AUTOSAVE_WAIT_MS);
      await page.reload();
      await page.getByRole('tablist').waitFor();
    },
    pickFile: (controlName, file) => chooseFile(page, file, () => press(controlName)),
    async receiveFile(controlName) {
      const [download] = await Promise.all([page.waitForEvent('download'), press(controlName)]);
      return { name: download.suggestedFilename(), bytes: new Uint8Array(await readFile(await download.path())) };
    },
  };
}
