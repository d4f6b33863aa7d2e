import { parseRenderArguments } from './renderArguments';

function parseCommand(command) {
  return parseRenderArguments(command.split(' '));
}

afterEach(() => jest.restoreAllMocks());

it('resolves paths against the directory in which npm was called', () => {
  jest.replaceProperty(process, 'env', { INIT_CWD: '/shop/labels' });
  expect(parseCommand('jam.peelpress --format pdf --output ../jam.pdf --data /rows.csv')).toMatchObject({
    documentPath: '/shop/labels/jam.peelpress',
    outputPath: '/shop/jam.pdf',
    dataPath: '/rows.csv',
  });
});

it.each([
  ['--format png --dpi 600', { format: 'png', dpi: 600 }],
  ['--format zpl --dpi 300', { format: 'zpl', zplDpi: 300 }],
  ['--format batch-pdf --color-mode cmyk --skip-count 5', { colorMode: 'cmyk', skipCount: 5 }],
])('parses %s', (flags, expected) => {
  expect(parseCommand(`a --output b ${flags}`)).toMatchObject({ options: expected, ignoredFlags: [] });
});

it('lists the flags that the format does not use', () => {
  expect(parseCommand('a --output b --format png --dpi 150 --color-mode cmyk').ignoredFlags).toEqual(['color-mode']);
});

it.each([
  ['--format pdf --output b', 'Expected one DOCUMENT, received 0'],
  ['a --output b', '--format is required'],
  ['a --format pdf', '--output is required'],
  ['a --output b --format print', '--format must be one of png, jpeg, pdf, batch-pdf, separations, svg, zpl'],
  ['a --output b --format png --dpi 0', '--dpi must be an integer of at least 1, received "0"'],
  ['a --output b --format zpl --dpi 600', '--dpi must be one of 203, 300, received "600"'],
  ['a --output b --format pdf --color-mode lab', '--color-mode must be one of rgb, cmyk, received "lab"'],
  ['a --output b --format batch-pdf --skip-count 1.5', '--skip-count must be an integer of at least 0'],
  ['a --output b --format pdf --bleed', "Unknown option '--bleed'"],
])('rejects %s', (command, message) => {
  expect(() => parseCommand(command)).toThrow(message);
});
