import type { TextElement } from '../document/elementSchema';
import { substituteTextTokens } from '../merge/tokens';
import { layoutArc } from '../text/layoutArc';
import { layoutHorizontal } from '../text/layoutHorizontal';
import { layoutVertical } from '../text/layoutVertical';
import type { Word } from '../text/shapeWord';
import type { TextLayout } from '../text/textLayout';
import { findMissingCharacter, getTypesetter, shapeParagraphs, type Typesetter } from '../text/typesetter';
import type { Diagnostic } from './diagnostics';
import type { GlyphRun, TextNode } from './displayList';
import type { ElementDrawing, RenderContext } from './elementRenderer';
import { getTextBounds } from './nodeBounds';
import { createPaint, createStrokeStyle } from './paints';

function layoutText(paragraphs: Word[][], element: TextElement, typesetter: Typesetter): TextLayout {
  if (element.vertical) return layoutVertical(paragraphs, element, typesetter);
  if (element.arcRadius) return layoutArc(paragraphs, element, typesetter, element.arcRadius);
  return layoutHorizontal(paragraphs, element, typesetter);
}

function createTextNode({ fill, stroke }: TextElement, runs: GlyphRun[]): TextNode {
  return {
    kind: 'text',
    runs,
    // A gradient spans the glyphs, so all of its colours show however much of the box is empty.
    fill: createPaint(fill, fill.kind === 'solid' ? null : getTextBounds(runs)),
    // The fill covers the inner half of the stroke, which leaves an outline of the element's stroke width.
    stroke: createStrokeStyle(stroke && { ...stroke, width: 2 * stroke.width }, 'round'),
  };
}

export function renderText(element: TextElement, { document, record, resources }: RenderContext): ElementDrawing {
  const typesetter = getTypesetter(element, document.cjkFont, resources.fonts);
  const paragraphs = shapeParagraphs(substituteTextTokens(element.content, record), typesetter);
  const { runs, isOverflowing, quads } = layoutText(paragraphs, element, typesetter);
  if (runs.length === 0) return { nodes: [], diagnostics: [], quads };

  const diagnostics: Diagnostic[] = [];
  if (isOverflowing) diagnostics.push({ elementId: element.id, code: 'textOverflow' });
  const character = findMissingCharacter(paragraphs);
  if (character !== undefined) diagnostics.push({ elementId: element.id, code: 'missingGlyph', character });
  return { nodes: [createTextNode(element, runs)], diagnostics, quads };
}
