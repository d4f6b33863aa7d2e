import { getTemplate } from '../../src/catalog/templates/catalog';
import type { TemplateId } from '../../src/catalog/templates/template';
import { createTemplateDocument } from '../../src/catalog/templates/templateDocument';
import { COLLAGE_LAYOUTS } from '../../src/components/collageLayouts';
import { SCHEMA_VERSION, type LabelDocument } from '../../src/engine/document/schema';
import { createSuccessor, EMPTY_RECORD } from '../../src/services/documents/documentRecord';
import type { AppDriver, Scenario } from '../support/appDriver';
import { waitForImages } from '../support/images';

/** The minutes since each label's last edit. */
const LABEL_AGES: [TemplateId, number][] = [
  ['jamSeal', 25],
  ['coffeeBag', 70],
  ['shelfEdge', 1500],
  ['weddingFavor', 4400],
  ['japaneseTea', 20_000],
  ['nameBadge', 40_000],
];

function buildLabel(app: AppDriver, templateId: TemplateId, ageMinutes: number): LabelDocument {
  return createTemplateDocument(getTemplate(templateId), {
    id: templateId,
    name: app.t(`templateNames.${templateId}`),
    now: new Date(Date.now() - ageMinutes * 60_000),
    unit: 'mm',
    paper: 'a4',
    createId: () => crypto.randomUUID(),
    translateLayerName: (name) => name,
  });
}

/** Writes `documents` into the browser's file store without validating them, and restarts the app. */
async function storeDocuments({ page }: AppDriver, documents: { id: string }[]): Promise<void> {
  const files = documents.map((document) => ({
    path: `documents/${document.id}/record.1.json`,
    text: JSON.stringify({ ...createSuccessor(EMPTY_RECORD, null), document, rowsFile: null }),
  }));
  await page.evaluate(async (recordFiles) => {
    const request = indexedDB.open('peelpress-files');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    for (const { path, text } of recordFiles)
      transaction.objectStore('files').put(new TextEncoder().encode(text), path);
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  }, files);
  await page.reload();
}

/** Returns the name of the first label. */
async function fillLibrary(
  app: AppDriver,
  labelCount: number,
  unreadableDocuments: { id: string }[] = [],
): Promise<string> {
  const labels = LABEL_AGES.slice(0, labelCount).map(([templateId, age]) => buildLabel(app, templateId, age));
  await app.waitForText(app.t('library.empty.title'));
  await storeDocuments(app, [...labels, ...unreadableDocuments]);
  // The smallest screen shows four cards.
  await waitForImages(app, Math.min(labelCount, 4));
  return labels[0].name;
}

async function enableSync(app: AppDriver, labelCount: number): Promise<void> {
  await app.press(app.t('common.tabs.settings'));
  await app.press(app.t('sync.toggle'));
  await app.waitForText(app.t('sync.status.upToDate', { count: labelCount }));
}

async function renameLabel(app: AppDriver, name: string, newName: string): Promise<void> {
  await app.press(app.t('library.moreActions', { name }));
  await app.press(app.t('common.rename'));
  await app.fill(app.t('common.name'), newName);
  await app.press(app.t('common.save'));
}

export const scenarios: Record<string, Scenario> = {
  async empty(app) {
    await waitForImages(app, COLLAGE_LAYOUTS.library.labels.length);
    await app.capture('empty');
    await app.pickFile(app.t('library.openFile'), { name: 'Notes.txt', content: 'Not a label' });
    await app.waitForText(app.t('library.fileErrors.damaged'));
    await app.capture('damaged-file');

    await app.page.addInitScript('IDBObjectStore.prototype.getAllKeys = () => { throw new Error("Read failed") }');
    await app.page.reload();
    await app.waitForText(app.t('library.loadError.title'));
    await app.capture('load-error');
    await app.press(app.t('common.tabs.scan'));
    await app.waitForText(app.t('scan.title'));
    await app.getControl(app.t('common.tryAgain')).hover();
    await app.capture('scan-load-error');

    // A request that never completes holds the loading state.
    await app.page.addInitScript('IDBObjectStore.prototype.getAllKeys = () => ({})');
    await app.page.reload();
    await app.page.getByRole('progressbar', { name: app.t('common.loading') }).waitFor();
    await app.capture('loading');
  },

  async grid(app) {
    const name = await fillLibrary(app, LABEL_AGES.length);
    await app.capture('labels');
    await app.press(app.t('library.moreActions', { name }));
    await app.capture('menu');
    await app.press(app.t('common.delete'));
    await app.capture('delete');
    await app.press(app.t('common.cancel'));
    await app.fill(app.t('library.search', { count: LABEL_AGES.length }), 'Quince');
    await app.capture('no-results');
  },

  async storage(app) {
    const damagedDocument = { id: 'damaged', name: 'Elderflower' };
    const newerDocument = { id: 'newer', name: 'Rhubarb', schemaVersion: SCHEMA_VERSION + 1 };
    const name = await fillLibrary(app, 2, [damagedDocument, newerDocument]);
    await app.capture('unreadable');

    await app.press(name);
    await app.page.evaluate(
      'void (IDBObjectStore.prototype.put = () => { throw new DOMException("", "QuotaExceededError") })',
    );
    await app.press(app.t('layers.insert.text'));
    await app.waitForText(app.t('editor.saveFailure.full'));
    await app.capture('editor-disk-full');
    await app.page
      .getByRole('button', { name: app.t('common.back'), exact: true })
      .first()
      .click();
    await app.waitForText(app.t('library.unsaved.full', { name }));
    await app.capture('disk-full');
  },

  async badges(app) {
    const name = await fillLibrary(app, 4);
    await enableSync(app, 4);
    await app.press(app.t('common.tabs.library'));
    await app.runDevCommand('Drive: edit on another device');
    await renameLabel(app, name, 'Morello');
    const conflictName = app.t('sync.conflictName', { name: 'Morello' });
    await app.getControl(conflictName).locator('img').waitFor();

    await app.runDevCommand('Drive: full');
    await renameLabel(app, name, 'Sour cherry and vanilla, small jars');
    await app.waitForText(app.t('sync.failures.full'));
    await app.capture('drive-full');
    await app.press(app.t('library.moreActions', { name: conflictName }));
    await app.capture('conflict-menu');
  },

  async sync(app) {
    await fillLibrary(app, 2);
    await app.runDevCommand('Drive: add a damaged file');
    await enableSync(app, 2);
    // The browser preview fetches the collage's fonts, which would fail offline.
    await waitForImages(app, COLLAGE_LAYOUTS.proCard.labels.length);
    await app.page.context().setOffline(true);
    await app.page
      .getByText(app.t('sync.failures.offline'))
      .evaluate((notice) => notice.scrollIntoView({ block: 'center' }));
    await app.capture('offline');

    await app.runDevCommand('Drive: inaccessible');
    await app.page.context().setOffline(false);
    await app.press(new RegExp(`^${app.t('sync.location.title')}`));
    await app.capture('location');
    await app.press(new RegExp(`^${app.t('sync.location.directory.title')}`));
    await app.getControl(app.t('sync.location.choose')).waitFor();
    await app.capture('inaccessible');
  },
};
