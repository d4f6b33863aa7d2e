import fc from 'fast-check';
import { buildDocument } from '../../../test/support/documents';
import { getRunTexts, renderDocument, renderElement } from '../../../test/support/render';
import { layoutLine } from './layoutLine';

/** A font size of 10 mm, at which each IBM Plex Mono glyph is 6 mm wide and a capital is 6.98 mm tall. */
const MONOSPACED_TEXT = { type: 'text', font: 'ibm-plex-mono', size: 720 / 25.4, w: 60, h: 60, autoShrink: false };
const renderText = (content, fields = {}) => renderElement({ ...MONOSPACED_TEXT, content, ...fields });

describe('wrapping', () => {
  it('fills a line exactly, without counting its trailing space', async () => {
    expect(getRunTexts((await renderText('Wild honey and figs')).item)).toEqual(['Wild honey', 'and figs']);
  });

  it.each(['\n', '\r\n', '\r', '\u2028'])('ends a line at %j', async (lineEnding) => {
    const { node } = await renderText(`a${lineEnding}b`);
    expect(node.runs[1].y - node.runs[0].y).toBeCloseTo(12);
  });

  it('keeps a typed blank line at the line height', async () => {
    const { node } = await renderText('a\n\nb', { lineHeight: 1.5 });
    expect(node.runs[1].y - node.runs[0].y).toBeCloseTo(30);
  });

  it('starts an over-long word on a new line and splits it', async () => {
    expect(getRunTexts((await renderText('a Erdbeerkonfitüre b')).item)).toEqual(['a', 'Erdbeerkon', 'fitüre b']);
  });

  it('never starts a line with a Japanese full stop', async () => {
    const { item } = await renderText('緑茶です。次', { font: 'noto-sans-jp', w: 40 });
    expect(getRunTexts(item)).toEqual(['緑茶で', 'す。次']);
  });

  it('loses no character and exceeds no line, at any width', async () => {
    const contentArbitrary = fc.string({ unit: fc.constantFrom(...'abcdefg-. \n'), maxLength: 60, size: 'max' });
    await fc.assert(
      fc.asyncProperty(contentArbitrary, fc.integer({ min: 1, max: 12 }), async (content, columnCount) => {
        const lines = getRunTexts((await renderText(content, { w: 6 * columnCount })).item);
        expect(lines.join('').replace(/\s/g, '')).toBe(content.replace(/\s/g, ''));
        expect(lines.filter((line) => line.length > columnCount)).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('alignment', () => {
  it.each([
    ['left', 0],
    ['center', 22.5],
    ['right', 45],
  ])('excludes trailing spaces and letter spacing when aligning %s', async (align, expectedX) => {
    const { node } = await renderText('ab  ', { align, letterSpacing: 0.3 });
    expect(node.runs[0].x).toBeCloseTo(expectedX);
  });

  it.each([
    ['top', 9.49],
    ['middle', 33.49],
    ['bottom', 57.49],
  ])('centres the capitals in a line at the %s', async (verticalAlign, expectedBaseline) => {
    expect((await renderText('H', { verticalAlign })).node.runs[0].y).toBeCloseTo(expectedBaseline);
  });
});

describe('auto-shrink', () => {
  it('keeps the size of text that fits', async () => {
    expect((await renderText('Honey', { autoShrink: true, w: 30, h: 12 })).node.runs[0].fontSize).toBeCloseTo(10);
  });

  it('chooses the largest size at which all lines fit', async () => {
    const { node, codes } = await renderText('a\nb', { autoShrink: true, h: 18 });
    expect(node.runs[0].fontSize).toBeCloseTo(7.5);
    expect(codes).toEqual([]);
  });

  it('shrinks a long word instead of splitting it', async () => {
    const { item, node } = await renderText('Erdbeerkonfitüre', { autoShrink: true });
    expect(getRunTexts(item)).toEqual(['Erdbeerkonfitüre']);
    expect(node.runs[0].fontSize).toBeCloseTo(6.2);
  });

  it('splits a word that is too long at half size, without a warning', async () => {
    const { item, codes } = await renderText('Erdbeerkonfitüre', { autoShrink: true, w: 30 });
    expect(getRunTexts(item)).toEqual(['Erdbeerkon', 'fitüre']);
    expect(codes).toEqual([]);
  });

  it('wraps a 120-character name on a 40 × 12 mm label, shrinks it to 50% and flags it', async () => {
    const content = 'Organic wildflower honey with '.repeat(4);
    const element = { type: 'text', x: 2, y: 2, w: 36, h: 8, size: 12, content };
    const { displayList, diagnostics } = await renderDocument(
      buildDocument({ die: { w: 40, h: 12 }, elements: [element] }),
    );
    expect(getRunTexts(displayList.items[0])).toHaveLength(4);
    expect(displayList.items[0].nodes[0].runs[0].fontSize).toBeCloseTo(2.1167);
    expect(diagnostics).toEqual([{ elementId: 'element-0', code: 'textOverflow' }]);
  });
});

describe('overflow', () => {
  it('is reported at full size when auto-shrink is off', async () => {
    const { node, codes } = await renderText('a\nb', { h: 18 });
    expect(node.runs[0].fontSize).toBeCloseTo(10);
    expect(codes).toEqual(['textOverflow']);
  });

  it('is reported when one glyph is wider than the box', async () => {
    expect((await renderText('a', { w: 5 })).codes).toEqual(['textOverflow']);
  });

  it('is not reported for empty text', async () => {
    expect((await renderText('', { h: 1 })).codes).toEqual([]);
  });
});

it('measures a single line in millimetres with the fonts that are always loaded', async () => {
  const { resources } = await renderDocument(buildDocument());
  expect(layoutLine('12 34', { font: 'ibm-plex-mono', fontSize: 2 }, resources.fonts).width).toBeCloseTo(6);
});
