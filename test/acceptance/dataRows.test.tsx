import { screen } from '@testing-library/react-native';
import { fill, launchEditor, press } from '../support/app';
import { buildRollLabel, exportRunLines, launchData } from '../support/dataScreen';

const PRODUCTS = {
  headers: ['Name', 'Aisle', 'Price', 'EAN'],
  rows: [
    ['Fig jam', 'A1', '4,5', '2041735011044'],
    ['Plum jam', '', 'ask', '2041735017599'],
    ['Tea', 'B2', '3', '2041735013284'],
  ],
};

async function launchRows(content) {
  const services = await launchData(buildRollLabel({ elements: [{ type: 'text', content }], dataSource: PRODUCTS }));
  await press('Edit rows');
  return services;
}

it('leaves a deselected row out of the run', async () => {
  const services = await launchRows('{{Name}}');
  await press('Print row 2, Plum jam');
  expect(await exportRunLines(services)).toEqual(['Fig jam', 'Tea']);
});

it('selects only the rows that a search lists', async () => {
  const services = await launchRows('{{Name}}');
  await press('None');
  await fill('Search rows', 'jam');
  await press('All');
  expect(await exportRunLines(services)).toEqual(['Fig jam', 'Plum jam']);
});

it.each([
  ['Save', 'Green tea'],
  ['Discard changes', 'Tea'],
])('applies the answer "%s" when the user leaves an edited row', async (answer, expectedName) => {
  const services = await launchRows('{{Name}}');
  await press('Edit row 3, Tea');
  await fill('Name', 'Green tea');
  await press('Back');
  await press(answer);
  expect(await exportRunLines(services)).toEqual(['Fig jam', 'Plum jam', expectedName]);
});

it('shows a barcode problem from Preview beside its cell, and returns to Preview once it is saved', async () => {
  await launchEditor(buildRollLabel({ elements: [{ type: 'barcode', payload: '{{EAN}}' }], dataSource: PRODUCTS }), {
    isPro: true,
  });
  await press('Preview');
  await press('Fix record 2');
  expect(screen.getByLabelText('EAN')).toHaveProp('accessibilityHint', 'Check digit should be 6');
  await fill('EAN', '2041735017596');
  await press('Save');
  expect(await screen.findByText(/^All 3 records fit/)).toBeVisible();
});

it('fills the blanks of a column downward', async () => {
  const services = await launchRows('{{Aisle}}');
  await press('Column tools');
  await press('Aisle');
  await press('Fill blanks downward');
  expect(await exportRunLines(services)).toEqual(['A1', 'A1', 'B2']);
});

describe('formatting a column as a price', () => {
  async function launchAndFormatPrices() {
    const services = await launchRows('{{Price}}');
    await press('Column tools');
    await press('Price');
    await press('GBP');
    await press('Format as a price');
    return services;
  }

  it('uses the chosen currency, and reports the cell that it skips', async () => {
    const services = await launchAndFormatPrices();
    expect(screen.getByText('1 cell was skipped because it is not a number.')).toBeVisible();
    expect(await exportRunLines(services)).toEqual(['£4.50', 'ask', '£3.00']);
  });

  it('can be undone', async () => {
    const services = await launchAndFormatPrices();
    await press('Undo');
    expect(await exportRunLines(services)).toEqual(['4,5', 'ask', '3']);
  });
});
