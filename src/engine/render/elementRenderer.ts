import type { LabelDocument } from '../document/schema';
import type { Box } from '../geometry/box';
import type { Polygon } from '../geometry/polygon';
import type { MergeRecord } from '../merge/records';
import type { Diagnostic } from './diagnostics';
import type { DisplayNode } from './displayList';
import type { RenderResources } from './resources';

export interface RenderOptions {
  /** Size of one pixel or printer dot in millimetres. Barcode modules become whole multiples of it. */
  dotPitch?: number;
  /** The printer has black dots only, so codes are also checked in black and white. The drawing does not change. */
  isMonochrome?: boolean;
  validateGs1?: boolean;
  /** Encodes the correct check digit in place of a wrong one, instead of reporting an error. */
  correctCheckDigits?: boolean;
}

export interface LayoutContext {
  document: LabelDocument;
  record: MergeRecord;
  resources: RenderResources;
}

export interface RenderContext extends LayoutContext {
  options: RenderOptions;
}

/**
 * The result of an element renderer, in element coordinates: the origin is the top-left corner of the unrotated box.
 * `renderLabel` adds the rotation, the shadow, the spot tint, and the field, safe-area and scan-area diagnostics.
 */
export interface ElementDrawing {
  nodes: DisplayNode[];
  diagnostics: Diagnostic[];
  /** A barcode or QR symbol with its quiet zones, without its human-readable text. */
  scanArea?: Box;
  /** The area that the element occupies, when that is not its box. */
  quads?: Polygon[];
}
