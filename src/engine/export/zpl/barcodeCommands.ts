import { expandUpcE } from '../../barcode/checkDigit';
import type { BarcodeNode, LinearBarcodeNode, MatrixBarcodeNode } from '../../render/displayList';
import { createCode128Field } from './code128Field';

/** Normal, rotated 90° clockwise, inverted, and read from the bottom up. */
export type Orientation = 'N' | 'R' | 'I' | 'B';

interface BarcodeField {
  command: string;
  data: string;
}

const MAX_MODULE_DOT_COUNT = 10;
/** The printer extends EAN and UPC guard bars by five modules, but by no more than this. */
const MAX_GUARD_EXTENSION_DOT_COUNT = 20;
/** These abbreviate a number that a UPC-E with a lower seventh digit also does, and the printer would choose that one. */
const AMBIGUOUS_UPC_E = /^(\d{3}[0-2]\d\d3|\d{4}0\d4|\d{5}0[5-9])/;
/** Digits have one Data Matrix encoding. The limit keeps out the largest symbol, whose interleaving encoders differ on. */
const UNAMBIGUOUS_DATA_MATRIX = /^\d{1,2000}$/;

/** The command prefixes, and the escape character itself, are written in hexadecimal so that they stay data. */
function formatFieldData(data: string): string {
  const escapedData = data.replace(/[\^~_]/g, (character) => `_${character.charCodeAt(0).toString(16).toUpperCase()}`);
  return `${escapedData === data ? '' : '^FH'}^FD${escapedData}^FS`;
}

/** The printer computes the check digit of EAN and UPC. No command prints text, which is sent as a graphic. */
function createLinearField(node: LinearBarcodeNode, orientation: Orientation, height: number): BarcodeField | null {
  const { data } = node;
  switch (node.symbology) {
    case 'ean13':
      return { command: `^BE${orientation},${height},N,N`, data: data.slice(0, -1) };
    case 'ean8':
      return { command: `^B8${orientation},${height},N,N`, data: data.slice(0, -1) };
    case 'upca':
      return { command: `^BU${orientation},${height},N,N,Y`, data: data.slice(0, -1) };
    case 'upce':
      if (AMBIGUOUS_UPC_E.test(data)) return null;
      return { command: `^B9${orientation},${height},N,N,Y`, data: expandUpcE(data).slice(1) };
    case 'itf14':
      return { command: `^B2${orientation},${height},N,N,N`, data };
    case 'code39':
      return { command: `^B3${orientation},N,${height},N,N`, data };
    case 'code93':
      return { command: `^BA${orientation},${height},N,N,N`, data };
    case 'codabar':
      return { command: `^BK${orientation},N,${height},N,N,${data[0]},${data.slice(-1)}`, data: data.slice(1, -1) };
    case 'code128':
    case 'gs1-128': {
      const field = createCode128Field(node);
      return field && { command: `^BC${orientation},${height},N,N,N,${field.mode}`, data: field.data };
    }
  }
}

/** The printer rounds a wide bar down to whole dots, so the ratio is rounded up to its one decimal. */
function formatWideBarRatio(node: LinearBarcodeNode): string {
  const ratio = node.symbology === 'itf14' ? Math.ceil(10 * Math.max(...node.widths)) / 10 : 3;
  return ratio.toFixed(1);
}

function formatLinearCommand(node: LinearBarcodeNode, orientation: Orientation, dotPitch: number): string | null {
  const moduleDotCount = Math.round(node.moduleWidth / dotPitch);
  const guardExtensionDotCount = Math.round((node.guardHeight - node.height) / dotPitch);
  if (moduleDotCount > MAX_MODULE_DOT_COUNT || guardExtensionDotCount > MAX_GUARD_EXTENSION_DOT_COUNT) return null;

  const field = createLinearField(node, orientation, Math.round(node.height / dotPitch));
  return field && `^BY${moduleDotCount},${formatWideBarRatio(node)}${field.command}${formatFieldData(field.data)}`;
}

/** For a QR, and for text in a Data Matrix, the printer chooses its own encoding, which may need a larger symbol. */
function formatMatrixCommand(node: MatrixBarcodeNode, orientation: Orientation, dotPitch: number): string | null {
  if (node.symbology === 'qr' || !UNAMBIGUOUS_DATA_MATRIX.test(node.data)) return null;
  const moduleDotCount = Math.round(node.moduleWidth / dotPitch);
  return `^BX${orientation},${moduleDotCount},200,${node.columnCount},${node.rowCount}${formatFieldData(node.data)}`;
}

/** Returns the field, without its origin, from which the printer draws exactly `node`; null when there is none. */
export function formatBarcodeCommand(node: BarcodeNode, orientation: Orientation, dotPitch: number): string | null {
  return node.kind === 'bars'
    ? formatLinearCommand(node, orientation, dotPitch)
    : formatMatrixCommand(node, orientation, dotPitch);
}
