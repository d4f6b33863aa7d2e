import { DEFAULT_EXPORT_OPTIONS, doesOutputSpotLayers, getRequiredFeatures, hasExportOption } from './exportOptions';

const buildOptions = (options) => ({ ...DEFAULT_EXPORT_OPTIONS, ...options });

describe('getRequiredFeatures', () => {
  it.each([
    { format: 'print', skipCount: 7, recordIndex: 3 },
    { format: 'png', dpi: 300, includeBleed: true },
    { format: 'jpeg', dpi: 150 },
    { format: 'pdf' },
  ])('leaves %j free', (options) => {
    expect(getRequiredFeatures(buildOptions(options))).toEqual([]);
  });

  it.each([
    [{ format: 'print', copyCount: 2 }, ['sheets']],
    [{ format: 'print', recordScope: { kind: 'all' } }, ['batch']],
    [{ format: 'png', dpi: 600 }, ['highResolution']],
    [{ format: 'pdf', colorMode: 'cmyk' }, ['cmyk']],
    [{ format: 'batch-pdf', recordScope: { kind: 'all' }, colorMode: 'cmyk' }, ['batch', 'cmyk']],
    [{ format: 'separations' }, ['separations']],
    [{ format: 'svg' }, ['svg']],
    [{ format: 'zpl' }, ['zpl']],
  ])('requires for %j the features %j', (options, expected) => {
    expect(getRequiredFeatures(buildOptions(options))).toEqual(expected);
  });

  it('ignores Pro values that are left over from another format', () => {
    const options = { format: 'png', colorMode: 'cmyk', copyCount: 5, recordScope: { kind: 'all' } };
    expect(getRequiredFeatures(buildOptions(options))).toEqual([]);
  });
});

describe('hasExportOption', () => {
  it.each([
    ['rgb', true],
    ['cmyk', false],
  ])('for a PDF in %s, the bleed option is %s', (colorMode, expected) => {
    expect(hasExportOption(buildOptions({ format: 'pdf', colorMode }), 'includeBleed')).toBe(expected);
  });
});

describe('doesOutputSpotLayers', () => {
  const formats = ['print', 'png', 'jpeg', 'pdf', 'batch-pdf', 'separations', 'svg', 'zpl'];

  it.each([
    ['rgb', ['separations', 'svg']],
    ['cmyk', ['pdf', 'batch-pdf', 'separations', 'svg']],
  ])('in %s is true for %j', (colorMode, expected) => {
    expect(formats.filter((format) => doesOutputSpotLayers(buildOptions({ format, colorMode })))).toEqual(expected);
  });
});
