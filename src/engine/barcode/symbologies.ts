import type { BarcodeElement, QrElement, SymbologyId } from '../document/elementSchema';

export type CodeElement = BarcodeElement | QrElement;
/** The fields of a `CodeElement` that determine its symbol. */
export type CodeSettings =
  | Pick<BarcodeElement, 'type' | 'payload' | 'symbology' | 'shortValueFix'>
  | Pick<QrElement, 'type' | 'payload' | 'ecLevel'>;
export type CodeType = SymbologyId | 'qr';
export type LinearSymbologyId = Exclude<SymbologyId, 'datamatrix'>;

/** Ends a variable-length GS1 value in scanned data. */
export const GROUP_SEPARATOR = '\u001d';

/** Widths are in millimetres. */
export interface Symbology {
  name: string;
  samplePayload: string;
  keypad: 'digits' | 'uppercase' | 'ascii' | 'text';
  /** In modules. A matrix symbol has the same quiet zone on all four sides. */
  quietZone: { left: number; right: number };
  minModuleWidth: number;
  /** Replaces `minModuleWidth` when modules are whole dots. GS1 allows this for on-demand printing. */
  minRasterModuleWidth?: number;
  nominalModuleWidth: number;
  maxModuleWidth: number;
  /** With the quiet zones. */
  maxSymbolWidth?: number;
}

const EAN_UPC = {
  keypad: 'digits',
  minModuleWidth: 0.264,
  minRasterModuleWidth: 0.25,
  nominalModuleWidth: 0.33,
  maxModuleWidth: 0.66,
} as const;

const GENERAL_LINEAR = {
  quietZone: { left: 10, right: 10 },
  minModuleWidth: 0.19,
  nominalModuleWidth: 0.33,
  maxModuleWidth: 1.25,
};

const GS1_LOGISTICS = { ...GENERAL_LINEAR, minModuleWidth: 0.25, nominalModuleWidth: 0.495, maxModuleWidth: 1.016 };

const MATRIX = {
  keypad: 'text',
  minModuleWidth: 0.25,
  nominalModuleWidth: 0.5,
  maxModuleWidth: 10,
} as const;

export const SYMBOLOGIES: Record<CodeType, Symbology> = {
  ean13: {
    ...EAN_UPC,
    name: 'EAN-13',
    samplePayload: '2001234567893',
    quietZone: { left: 11, right: 7 },
  },
  ean8: { ...EAN_UPC, name: 'EAN-8', samplePayload: '20123451', quietZone: { left: 7, right: 7 } },
  upca: { ...EAN_UPC, name: 'UPC-A', samplePayload: '412345678903', quietZone: { left: 9, right: 9 } },
  upce: { ...EAN_UPC, name: 'UPC-E', samplePayload: '01234565', quietZone: { left: 9, right: 7 } },
  itf14: { ...GS1_LOGISTICS, name: 'ITF-14', samplePayload: '19521234000010', keypad: 'digits' },
  'gs1-128': {
    ...GS1_LOGISTICS,
    name: 'GS1-128',
    samplePayload: '(01)09521234000013',
    keypad: 'ascii',
    maxSymbolWidth: 165,
  },
  code128: { ...GENERAL_LINEAR, name: 'Code 128', samplePayload: 'ABC-1234', keypad: 'ascii' },
  code39: { ...GENERAL_LINEAR, name: 'Code 39', samplePayload: 'ABC123', keypad: 'uppercase' },
  code93: { ...GENERAL_LINEAR, name: 'Code 93', samplePayload: 'ABC-1234', keypad: 'uppercase' },
  codabar: {
    ...GENERAL_LINEAR,
    name: 'Codabar',
    samplePayload: 'A123456A',
    keypad: 'uppercase',
    nominalModuleWidth: 0.38,
  },
  datamatrix: { ...MATRIX, name: 'Data Matrix', samplePayload: 'ABC-1234', quietZone: { left: 1, right: 1 } },
  qr: { ...MATRIX, name: 'QR', samplePayload: 'https://example.com', quietZone: { left: 4, right: 4 } },
};

/** Digit counts with the check digit. */
export const GTIN_LENGTHS = { ean13: 13, ean8: 8, upca: 12, upce: 8, itf14: 14 };
export type GtinSymbologyId = keyof typeof GTIN_LENGTHS;

export function isGtinSymbology(codeType: CodeType): codeType is GtinSymbologyId {
  return codeType in GTIN_LENGTHS;
}

export function isLinearSymbology(codeType: CodeType): codeType is LinearSymbologyId {
  return codeType !== 'qr' && codeType !== 'datamatrix';
}

export function getCodeType(settings: CodeSettings): CodeType {
  return settings.type === 'qr' ? 'qr' : settings.symbology;
}

/** Returns the scanned form of the sample payload. */
export function getSampleData(codeType: CodeType): string {
  return SYMBOLOGIES[codeType].samplePayload.replace(/[()]/g, '');
}
