import { screen, waitFor } from '@testing-library/react-native';
import { createDocumentRepository } from '../../src/services/documents/documentRepository';
import { launchApp, press } from '../support/app';
import { buildDocument } from '../support/documents';
import { createTestServices } from '../support/testServices';

const mockEvaluatedModules = [];

function mockRecordEvaluation(name) {
  mockEvaluatedModules.push(name);
  return jest.requireActual(name);
}

jest.mock('bwip-js/browser', () => mockRecordEvaluation('bwip-js/browser'));
jest.mock('fontkit/core', () => mockRecordEvaluation('fontkit/core'));
jest.mock('pdf-lib/cjs', () => mockRecordEvaluation('pdf-lib/cjs'));
jest.mock('xlsx', () => mockRecordEvaluation('xlsx'));
jest.mock('../../src/catalog/templates/catalog', () => mockRecordEvaluation('../../src/catalog/templates/catalog'));

/** Launches with one label whose thumbnail is current. */
async function launchWithLabel() {
  const document = buildDocument({ elements: [{ type: 'text' }, { type: 'barcode' }] });
  const services = createTestServices();
  const repository = createDocumentRepository(services.files, services.keyValueStore);
  await repository.saveDocument(document);
  await repository.saveThumbnail(document.id, document.updatedAt, new Uint8Array(1));
  await launchApp({ services });
  await screen.findByText('Test label');
  return services;
}

// A module is evaluated once per file, so this test must come first.
it('launches without evaluating the barcode, font, PDF or spreadsheet library, or the templates', async () => {
  await launchWithLabel();
  expect(mockEvaluatedModules).toEqual([]);
});

it('opens a label without evaluating the PDF or spreadsheet library', async () => {
  await launchWithLabel();
  await press('Test label');
  expect(mockEvaluatedModules.sort()).toEqual(['bwip-js/browser', 'fontkit/core']);
});

it('opens a Latin label without reading a CJK font', async () => {
  const services = await launchWithLabel();
  await press('Test label');
  await waitFor(() =>
    expect(services.graphics.readFontFile.mock.calls.flat().sort()).toEqual([
      'IBMPlexMono_400Regular',
      'Roboto_400Regular',
    ]),
  );
});
