import type { Page } from 'playwright-core';

export interface InputFile {
  name: string;
  content: string | Uint8Array;
}

/** Calls `openChooser` and selects `file` in the file chooser that it opens. */
export async function chooseFile(page: Page, file: InputFile, openChooser: () => Promise<void>): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  await chooser.setFiles({ name: file.name, mimeType: '', buffer: Buffer.from(file.content) });
}
