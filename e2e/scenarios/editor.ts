import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { jamSeal } from '../../src/catalog/templates/home/jamSeal';
import { documentSchema, type DocumentInput, type LabelDocument } from '../../src/engine/document/schema';
import type { Scenario } from '../support/appDriver';
import { dragMouse, getHandlePoint, getPagePoint, pinchScreen, selectElementAt } from '../support/canvasDriver';
import { openLabel } from '../support/openLabel';

const JAM_SEAL = createEnglishTemplateDocument(jamSeal);
const JAM_TITLE = { x: 30, y: 33.4 };

function createLabel(fields: Partial<DocumentInput>): LabelDocument {
  return documentSchema.parse({ ...JAM_SEAL, stockId: 'custom', elements: [], ...fields });
}

const FAULTY_LABEL = createLabel({
  name: 'Yuzu soda',
  die: { shape: 'rounded', w: 70, h: 45, radius: 3 },
  dataSource: { fileName: 'sodas.csv', headers: ['Name'], rows: [['Yuzu'], ['Plum'], ['Pear']] },
  elements: [
    {
      id: 'name',
      z: 0,
      type: 'text',
      x: 5,
      y: 4,
      w: 40,
      h: 14,
      content: '{{Name}}',
      size: 32,
      font: 'playfair-display',
    },
    { id: 'batch', z: 1, type: 'text', x: 5, y: 18, w: 26, h: 4, content: 'Batch {{Lot}}', size: 8 },
    { id: 'volume', z: 2, type: 'text', x: 4, y: 40, w: 14, h: 4.5, content: '330 ml', size: 10, weight: 700 },
    { id: 'code', z: 3, type: 'barcode', x: 35, y: 24, w: 31, h: 17, symbology: 'ean13', payload: '4006381333932' },
  ],
});

export const scenarios: Record<string, Scenario> = {
  async manipulation(app) {
    await openLabel(app, JAM_SEAL);
    await app.waitForText(app.t('editor.legend.die'));
    await app.capture('idle');
    await selectElementAt(app, JAM_TITLE);
    await app.capture('selected');

    const center = await getPagePoint(app, JAM_TITLE);
    await dragMouse(app, center, { x: center.x + 3, y: center.y - 30 }, 'moving');
    await app.press(app.t('editor.undo'));
    const corner = await getHandlePoint(app, 'corner');
    await dragMouse(app, corner, { x: corner.x - 24, y: corner.y - 8 }, 'resizing');
    const rotationHandle = await getHandlePoint(app, 'rotation');
    await dragMouse(app, rotationHandle, { x: rotationHandle.x - 22, y: rotationHandle.y });
    await app.capture('rotated');

    await pinchScreen(app, center, 60, 200);
    await app.page.getByRole('radio', { name: app.t('editor.zoom.fit'), checked: true }).waitFor({ state: 'detached' });
    await app.capture('zoomed');
    await app.press(app.t('editor.layers'));
    await app.capture('layers');
  },

  async problems(app) {
    await app.runDevCommand('Store: grant Pro');
    await openLabel(app, FAULTY_LABEL);
    await app.waitForText(app.t('editor.mark.outsideSafeArea'));
    await app.capture('idle');
    await selectElementAt(app, { x: 50, y: 32 });
    await app.capture('selected');

    const { x, y } = await getPagePoint(app, { x: 9, y: 42 });
    await app.page.mouse.dblclick(x, y);
    await app.page.locator('textarea:focus, input:focus').waitFor();
    await app.capture('editing');
    await app.page.keyboard.type(' can');
    await app.press(app.t('editor.layers'));
    await app.waitForText('330 ml can');
  },

  async empty(app) {
    const die = { shape: 'swing', w: 38.1, h: 63.5, holeDiameter: 5 } as const;
    await openLabel(app, createLabel({ name: 'Gift tag', unit: 'in', die }));
    await app.waitForText(app.t('editor.canvas.empty'));
    await app.capture('idle');
    await app.press(/^Gift tag./);
    await app.capture('menu');
  },
};
