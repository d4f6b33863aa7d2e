import type { CodeElement } from '../barcode/symbologies';
import type { LabelElement } from '../document/elementSchema';
import type { LabelDocument, SpotLayer } from '../document/schema';
import type { Box } from '../geometry/box';
import { getElementTransform, transformBounds, transformPoint, type Matrix } from '../geometry/matrix';
import type { Polygon } from '../geometry/polygon';
import { isInsideSafeArea } from '../geometry/safeArea';
import { resolveField } from '../merge/fields';
import { doRulesPass } from '../merge/rules';
import { getElementFields } from '../merge/tokens';
import type { Diagnostic } from './diagnostics';
import type { DisplayItem, DisplayNode } from './displayList';
import { getBoxQuad } from './elementQuads';
import type { ElementDrawing, RenderContext, RenderOptions } from './elementRenderer';
import { getNodeBounds } from './nodeBounds';
import { renderBarcode } from './renderBarcode';
import { renderImage } from './renderImage';
import { renderQr } from './renderQr';
import { renderShape } from './renderShape';
import { renderTable } from './renderTable';
import { renderText } from './renderText';
import { addShadow } from './shadow';
import { applySpotTint, removeBackgrounds } from './spotNodes';

export interface RenderedElement {
  element: LabelElement;
  /** Null when a rule hides the element. */
  item: DisplayItem | null;
  diagnostics: readonly Diagnostic[];
  scanArea: Box | undefined;
}

/** Renders one element for the record of `context`. */
export type RecordRenderer = (context: RenderContext) => RenderedElement;

const EMPTY_BOUNDS: Box = { x: 0, y: 0, w: 0, h: 0 };

export function isCodeElement(element: LabelElement): element is CodeElement {
  return element.type === 'barcode' || element.type === 'qr';
}

/** Returns null for process art, which includes an element whose layer no longer exists. */
export function findSpotLayer(element: LabelElement, document: LabelDocument): SpotLayer | null {
  return document.spotLayers.find((layer) => layer.id === element.layer) ?? null;
}

function drawElement(element: LabelElement, context: RenderContext): ElementDrawing {
  switch (element.type) {
    case 'text':
      return renderText(element, context);
    case 'shape':
      return renderShape(element);
    case 'image':
      return renderImage(element, context);
    case 'barcode':
      return renderBarcode(element, context);
    case 'qr':
      return renderQr(element, context);
    case 'table':
      return renderTable(element, context);
  }
}

/** Moves the origin of an upright or quarter-turned code onto the dot grid, so that its modules are whole dots. */
function getItemTransform(element: LabelElement, { dotPitch }: RenderOptions): Matrix {
  const transform = getElementTransform(element);
  if (dotPitch === undefined || !isCodeElement(element) || element.rotation % 90 !== 0) return transform;
  const [a, b, c, d, x, y] = transform;
  return [a, b, c, d, Math.round(x / dotPitch) * dotPitch, Math.round(y / dotPitch) * dotPitch];
}

function checkTokens(element: LabelElement, { document, record }: RenderContext): Diagnostic[] {
  const diagnostics: Diagnostic[] = [];
  for (const field of getElementFields(element)) {
    const value = record.getValue(field);
    if (value === undefined) {
      diagnostics.push({ elementId: element.id, code: 'unknownToken', field });
    } else if (value.trim() === '' && !document.dataSource?.optionalFields.includes(field)) {
      diagnostics.push({ elementId: element.id, code: 'emptyField', field });
    }
  }
  return diagnostics;
}

/**
 * A rule on a column that no longer exists could otherwise hide an allergen line, or show "Nut free", without a warning.
 * `tokenFields` are left to `checkTokens`.
 */
function checkRuleFields(
  element: LabelElement,
  { dataSource }: LabelDocument,
  tokenFields: readonly string[],
): Diagnostic[] {
  const fields = new Set(element.rules.map((rule) => rule.field));
  return [...fields]
    .filter((field) => !tokenFields.includes(field) && !resolveField(dataSource, field))
    .map((field) => ({ elementId: element.id, code: 'unknownToken', field }));
}

/** Returns the previous result while the values of `fields` stay the same. */
function memoizeByFieldValues(fields: readonly string[], render: RecordRenderer): RecordRenderer {
  const values: (string | undefined)[] = [];
  let result: RenderedElement | undefined;
  return (context) => {
    for (let index = 0; index < fields.length; index++) {
      const value = context.record.getValue(fields[index]);
      if (value !== values[index]) result = undefined;
      values[index] = value;
    }
    return (result ??= render(context));
  };
}

/** Does the work that is the same for every record once. */
export function createRecordRenderer(element: LabelElement, { document, options }: RenderContext): RecordRenderer {
  const { die } = document;
  const elementId = element.id;
  const fields = getElementFields(element);
  const isVariable = fields.length > 0 || element.rules.length > 0;
  const spotLayer = findSpotLayer(element, document);
  const drawnElement = spotLayer ? removeBackgrounds(element) : element;
  const transform = getItemTransform(element, options);

  function checkSafeArea(quads: readonly Polygon[]): Diagnostic[] {
    const isIgnored = 'ignoreSafeArea' in element && element.ignoreSafeArea;
    return isIgnored || quads.every((quad) => isInsideSafeArea(die, quad))
      ? []
      : [{ elementId, code: 'outsideSafeArea' }];
  }

  function applyEffects(nodes: DisplayNode[], { resources }: RenderContext): DisplayNode[] {
    if (spotLayer) return applySpotTint(nodes, spotLayer);
    return element.shadow ? addShadow(nodes, element.shadow, element.rotation, resources.skia) : nodes;
  }

  const boxDiagnostics = checkSafeArea([getBoxQuad(element)]);
  const ruleDiagnostics = checkRuleFields(element, document, fields);
  const renderVisibleElement = memoizeByFieldValues(fields, (context) => {
    const drawing = drawElement(drawnElement, context);
    const nodes = applyEffects(drawing.nodes, context);
    const bounds = transformBounds(transform, getNodeBounds(nodes) ?? EMPTY_BOUNDS);
    const quads = drawing.quads?.map((quad) => quad.map((corner) => transformPoint(transform, corner)));
    return {
      element,
      item: { elementId, spotLayer, isVariable, transform, bounds, nodes, quads },
      diagnostics: drawing.diagnostics.concat(
        checkTokens(element, context),
        ruleDiagnostics,
        quads ? checkSafeArea(quads) : boxDiagnostics,
      ),
      scanArea: drawing.scanArea,
    };
  });

  if (element.rules.length === 0) return renderVisibleElement;
  const hiddenElement = {
    element,
    item: null,
    diagnostics: checkRuleFields(element, document, []),
    scanArea: undefined,
  };
  return (context) => (doRulesPass(element.rules, context.record) ? renderVisibleElement(context) : hiddenElement);
}
