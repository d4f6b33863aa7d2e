import { memoizeByValue } from '../boundedCache';
import { getTokenNames } from '../merge/tokens';
import { encodeText, MAX_CACHED_SYMBOL_COUNT } from './encodeText';
import type { CodeSettings } from './symbologies';

interface ModuleMatrix {
  columnCount: number;
  rowCount: number;
  /** Row by row from the top; 1 is a dark module. */
  getModules(): readonly number[];
}

type MatrixEncoder = (text: string) => ModuleMatrix | null;

const MAX_CACHED_PATTERN_COUNT = 500;
const QR_OPTION_SET_COUNT = 8;
/** The digits in the largest QR. */
const MAX_MATRIX_LENGTH = 7089;
const UTF8_ECI = '^ECI000026';
/** Scoring the eight masks is three quarters of a QR encoding, so merged and long payloads use this one. */
const FIXED_QR_MASK = 3;
const MAX_MASK_SCORING_LENGTH = 100;

function encodeModules(encoderName: string, text: string, options: string): ModuleMatrix | null {
  const symbol = encodeText(encoderName, text, `parsefnc ${options}`);
  if (!symbol || !('pixs' in symbol)) return null;
  return { columnCount: symbol.pixx, rowCount: symbol.pixy, getModules: () => symbol.pixs };
}

/** Encodes only when the modules are read. Given the version, bwip-js also does a seventh less work. */
function createDeferredQr(text: string, options: string, columnCount: number): ModuleMatrix {
  const version = (columnCount - 17) / 4;
  let matrix: ModuleMatrix | null = null;
  return {
    columnCount,
    rowCount: columnCount,
    getModules() {
      matrix ??= encodeModules('qrcode', text, `${options} version=${version}`);
      if (!matrix) throw new RangeError(`QR version ${version} cannot hold text of length ${text.length}`);
      return matrix.getModules();
    },
  };
}

/**
 * Texts that have digits, capitals and small letters at the same indexes get symbols of the same size. Checking a run
 * needs only the sizes, so it encodes one text of each such pattern.
 */
function createQrEncoder(options: string): MatrixEncoder {
  const getKnownSize = memoizeByValue(MAX_CACHED_PATTERN_COUNT, (_pattern: string): { columnCount?: number } => ({}));
  return memoizeByValue(MAX_CACHED_SYMBOL_COUNT, (text: string) => {
    const knownSize = getKnownSize(text.replace(/\d/g, '0').replace(/[A-Z]/g, 'A').replace(/[a-z]/g, 'a'));
    if (knownSize.columnCount) return createDeferredQr(text, options, knownSize.columnCount);
    const matrix = encodeModules('qrcode', text, options);
    knownSize.columnCount = matrix?.columnCount;
    return matrix;
  });
}

const getQrEncoder = memoizeByValue(QR_OPTION_SET_COUNT, createQrEncoder);
const encodeDataMatrix = memoizeByValue(MAX_CACHED_SYMBOL_COUNT, (text: string) =>
  encodeModules('datamatrix', text, ''),
);

function getMatrixEncoder(settings: CodeSettings, data: string): MatrixEncoder {
  if (settings.type === 'barcode') return encodeDataMatrix;
  const hasFixedMask = data.length > MAX_MASK_SCORING_LENGTH || getTokenNames(settings.payload).length > 0;
  return getQrEncoder(`fixedeclevel eclevel=${settings.ecLevel} ${hasFixedMask ? `mask=${FIXED_QR_MASK}` : ''}`);
}

/** Encodes `data` for a QR or Data Matrix element. Returns null when the largest symbol cannot hold it. */
export function encodeMatrix(settings: CodeSettings, data: string): ModuleMatrix | null {
  if (data.length > MAX_MATRIX_LENGTH) return null;
  // Without an ECI, scanners decode UTF-8 bytes as Latin-1 or Shift JIS.
  const eci = /[\u0080-\uffff]/.test(data) ? UTF8_ECI : '';
  return getMatrixEncoder(settings, data)(eci + data.replace(/\^/g, '^^'));
}

/** Like `encodeMatrix`, for `data` that comes from `resolvePayload` and is therefore known to fit. */
export function encodeValidMatrix(settings: CodeSettings, data: string): ModuleMatrix {
  const matrix = encodeMatrix(settings, data);
  if (!matrix) throw new RangeError(`No matrix symbol holds data of length ${data.length}`);
  return matrix;
}
