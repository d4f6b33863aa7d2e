import { getBarcodeRectangles } from '../barcode/barcodePath';
import { resolvePayload } from '../barcode/resolvePayload';
import { LENGTH_TOLERANCE, type SymbolContent, type SymbolLayout } from '../barcode/symbolLayout';
import { getCodeType, getSampleData, type CodeElement } from '../barcode/symbologies';
import { memoizeByIdentity } from '../boundedCache';
import type { Box } from '../geometry/box';
import { createRectanglePath } from '../geometry/path';
import { substituteTokens } from '../merge/tokens';
import type { Diagnostic } from './diagnostics';
import type { BarcodeNode, Color, DisplayNode, PathNode } from './displayList';
import type { ElementDrawing, RenderContext } from './elementRenderer';
import { renderCaptions } from './renderBarcodeCaptions';

const PLACEHOLDER_COLOR: Color = { hex: '#a8a8a8', cmyk: null };

function createRectanglesNode(rectangles: readonly Box[], color: Color): PathNode {
  const path = rectangles.flatMap((rectangle) => createRectanglePath(rectangle));
  return { kind: 'path', path, fillRule: 'nonzero', fill: { kind: 'solid', color }, stroke: null };
}

/** The same node for every record, which tells the ZPL back end that it need not be rasterised again. */
const getBackgroundNodes = memoizeByIdentity(({ background, w, h }: CodeElement): readonly DisplayNode[] =>
  background ? [createRectanglesNode([{ x: 0, y: 0, w, h }], { hex: background, cmyk: null })] : [],
);

/** Damages a symbol beyond error correction. Its guard bars and finder patterns stay, so it keeps its look. */
function getUnreadableRectangles(node: BarcodeNode): Box[] {
  if (node.kind === 'bars') {
    return getBarcodeRectangles(node).filter(
      (_, barIndex) => barIndex % 6 !== 3 || node.guardIndexes.has(2 * barIndex),
    );
  }
  const side = node.columnCount;
  const isInMiddleThird = (index: number): boolean => index >= side / 3 && index < (2 * side) / 3;
  const modules = Array.from(node.getModules(), (module, index) =>
    isInMiddleThird(index % side) || isInMiddleThird(Math.floor(index / side)) ? 1 - module : module,
  );
  return getBarcodeRectangles({ ...node, getModules: () => modules });
}

function createNodes(
  element: CodeElement,
  { bearerBars, captions }: SymbolLayout,
  symbol: { node: DisplayNode; color: Color },
  { resources }: RenderContext,
): DisplayNode[] {
  const nodes = getBackgroundNodes(element).concat(symbol.node);
  if (bearerBars.length > 0) nodes.push(createRectanglesNode(bearerBars, symbol.color));
  if (captions.length > 0) nodes.push(renderCaptions(captions, symbol.color, element.w, resources));
  return nodes;
}

function renderPlaceholder(
  element: CodeElement,
  layout: SymbolLayout,
  diagnostic: Diagnostic,
  context: RenderContext,
): ElementDrawing {
  const node = createRectanglesNode(getUnreadableRectangles(layout.node), PLACEHOLDER_COLOR);
  return {
    nodes: createNodes(element, layout, { node, color: PLACEHOLDER_COLOR }, context),
    diagnostics: [diagnostic],
  };
}

/** Draws the symbol that `layoutSymbol` positions, or a grey placeholder and an error when it would not scan. */
export function renderSymbol(
  element: CodeElement,
  context: RenderContext,
  layoutSymbol: (content: SymbolContent) => SymbolLayout,
): ElementDrawing {
  const elementId = element.id;
  const result = resolvePayload(element, context);
  if (result.status === 'invalid') {
    const text = substituteTokens(element.payload, context.record);
    const layout = layoutSymbol({ data: getSampleData(getCodeType(element)), text });
    return renderPlaceholder(element, layout, { elementId, code: 'invalidPayload', problem: result.problem }, context);
  }

  const layout = layoutSymbol(result);
  const { node, minSize, scanArea } = layout;
  if (minSize.w > element.w + LENGTH_TOLERANCE || minSize.h > element.h + LENGTH_TOLERANCE) {
    return renderPlaceholder(element, layout, { elementId, code: 'symbolDoesNotFit', minSize }, context);
  }
  return { nodes: createNodes(element, layout, { node, color: node.color }, context), diagnostics: [], scanArea };
}
