import { buildDocument } from '../../../test/support/documents';
import { getGlyphs, getRunTexts, renderDocument, renderElement } from '../../../test/support/render';

const renderText = (content, fields = {}) => renderElement({ type: 'text', w: 100, h: 50, content, ...fields });
const getFaceNames = (node) => node.runs[0].sequences.map(({ face }) => face.postscriptName);
const getGlyphTexts = (node) => getGlyphs(node.runs[0]).map((glyph) => glyph.text);

describe('fallback', () => {
  it('tries Roboto before the CJK fonts', async () => {
    const { node } = await renderText('Aγ茶', { font: 'oswald', weight: 700 });
    expect(getFaceNames(node)).toEqual(['Oswald-Bold', 'Roboto-Bold', 'NotoSansSC-Bold']);
  });

  it("tries the document's CJK font before the other two", async () => {
    const document = buildDocument({ cjkFont: 'noto-sans-jp', elements: [{ type: 'text', content: '茶们' }] });
    const { displayList } = await renderDocument(document);
    expect(getFaceNames(displayList.items[0].nodes[0])).toEqual(['NotoSansJP-Regular', 'NotoSansSC-Regular']);
  });

  it('reports the first character that no font has', async () => {
    const { diagnostics } = await renderText('Jam 🍓 ש');
    expect(diagnostics).toEqual([{ elementId: 'element-0', code: 'missingGlyph', character: '🍓' }]);
  });
});

describe('special characters', () => {
  it.each([
    ['a narrow no-break space', '1\u202f234', '1 234'],
    ['thin, figure and ideographic spaces', 'a\u2009b\u2007c\u3000d', 'a b c d'],
    ['a tab', 'a\tb', 'a b'],
    ['a non-breaking hyphen', 'a\u2011b', 'a-b'],
    ['a soft hyphen', 'Erd\u00adbeere', 'Erdbeere'],
    ['zero-width and control characters', '\ufeffa\u200bb\u200ec\u001dd', 'abcd'],
    ['an emoji presentation selector', '©\ufe0f', '©'],
    ['a decomposed accent', 'Cre\u0300me', 'Cr\u00e8me'],
    ['a decomposed kana', 'か\u3099', '\u304c'],
    ['a compatibility ideograph', '\ufa10', '\ufa10'],
  ])('sets %s without a missing glyph', async (_, content, expectedText) => {
    const { item, codes } = await renderText(content, { font: 'lora' });
    expect(getRunTexts(item)).toEqual([expectedText]);
    expect(codes).toEqual([]);
  });

  it('gives a narrow no-break space a fifth of an em', async () => {
    const { node } = await renderText('1\u202f2');
    expect(getGlyphs(node.runs[0])[1].advance).toBe(0.2);
  });

  it('selects the glyph of an ideographic variation sequence', async () => {
    const { node } = await renderText('葛葛\u{e0100}', { font: 'noto-sans-jp' });
    const glyphIds = getGlyphs(node.runs[0]).map((glyph) => glyph.id);
    expect(glyphIds).toHaveLength(2);
    expect(glyphIds[1]).not.toBe(glyphIds[0]);
  });

  it('raises an accent without a precomposed form above its capital', async () => {
    const [capital, accent] = getGlyphs((await renderText('X\u0301')).node.runs[0]);
    expect(accent.bounds.y + accent.bounds.h).toBeLessThan(capital.bounds.y);
  });
});

describe('ligatures', () => {
  it('forms them in normal text', async () => {
    expect(getGlyphTexts((await renderText('fig')).node)).toEqual(['fi', 'g']);
  });

  it('omits them in letter-spaced text', async () => {
    expect(getGlyphTexts((await renderText('fig', { letterSpacing: 0.1 })).node)).toEqual(['f', 'i', 'g']);
  });
});
