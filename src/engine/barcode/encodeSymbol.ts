import bwipJs from 'bwip-js/browser';
import { memoizeByValue } from '../boundedCache';
import { getTokenNames } from '../merge/tokens';
import { GROUP_SEPARATOR, type CodeSettings, type LinearSymbologyId } from './symbologies';

interface ModuleMatrix {
  columnCount: number;
  rowCount: number;
  /** Row by row from the top; 1 is a dark module. */
  modules: readonly number[];
}

type RawSymbol = { sbs: number[] } | { pixs: number[]; pixx: number; pixy: number };
type Encoder = (text: string) => RawSymbol | null;

const MAX_CACHED_SYMBOL_COUNT = 50;
const QR_OPTION_SET_COUNT = 8;
const ITF_WIDE_MODULE_COUNT = 2.5;
/** The digits in the largest QR. */
const MAX_MATRIX_LENGTH = 7089;
const UTF8_ECI = '^ECI000026';
/** Scoring the eight masks is three quarters of a QR encoding, so merged and long payloads use this one. */
const FIXED_QR_MASK = 3;
const MAX_MASK_SCORING_LENGTH = 100;

function encodeText(encoderName: string, text: string, options: string): RawSymbol | null {
  try {
    return bwipJs.raw(encoderName, text, options)[0];
  } catch (error) {
    if (/TooLong|TooLarge|TooMuchData|NoValidSymbol/.test(String(error))) return null;
    throw error;
  }
}

function createEncoder(encoderName: string, options = ''): Encoder {
  return memoizeByValue(MAX_CACHED_SYMBOL_COUNT, (text: string) => encodeText(encoderName, text, options));
}

/**
 * Texts that have digits, capitals and small letters at the same indexes need the same QR version. Passing that of an
 * earlier text gives the same symbol and spares bwip-js a seventh of its work.
 */
function createQrEncoder(options: string): Encoder {
  const getVersionOption = memoizeByValue(MAX_CACHED_SYMBOL_COUNT, (_pattern: string) => ({ text: '' }));
  return memoizeByValue(MAX_CACHED_SYMBOL_COUNT, (text: string) => {
    const versionOption = getVersionOption(text.replace(/\d/g, '0').replace(/[A-Z]/g, 'A').replace(/[a-z]/g, 'a'));
    const symbol = encodeText('qrcode', text, `parsefnc fixedeclevel ${options} ${versionOption.text}`);
    // A symbol of version n is 17 + 4n modules wide.
    if (symbol && 'pixs' in symbol) versionOption.text = `version=${(symbol.pixx - 17) / 4}`;
    return symbol;
  });
}

const LINEAR_ENCODERS: Record<LinearSymbologyId, Encoder> = {
  ean13: createEncoder('ean13'),
  ean8: createEncoder('ean8'),
  upca: createEncoder('upca'),
  upce: createEncoder('upce'),
  itf14: createEncoder('interleaved2of5'),
  code128: createEncoder('code128'),
  'gs1-128': createEncoder('code128', 'parsefnc'),
  code39: createEncoder('code39'),
  code93: createEncoder('code93', 'includecheck'),
  codabar: createEncoder('rationalizedCodabar'),
};

const encodeDataMatrix = createEncoder('datamatrix', 'parsefnc');
const getQrEncoder = memoizeByValue(QR_OPTION_SET_COUNT, createQrEncoder);

/** Returns the widths in modules of the bars and the spaces between them. `data` comes from `resolvePayload`. */
export function encodeBars(symbology: LinearSymbologyId, data: string): readonly number[] {
  const text = symbology === 'gs1-128' ? ['', ...data.split(GROUP_SEPARATOR)].join('^FNC1') : data;
  const symbol = LINEAR_ENCODERS[symbology](text);
  if (!symbol || !('sbs' in symbol)) throw new RangeError(`${symbology} cannot encode data of length ${data.length}`);

  const widths = symbol.sbs.length % 2 === 0 ? symbol.sbs.slice(0, -1) : symbol.sbs;
  // bwip-js gives ITF a wide-to-narrow ratio of 2, which is below the GS1 minimum of 2.25.
  return symbology === 'itf14' ? widths.map((width) => (width === 1 ? 1 : ITF_WIDE_MODULE_COUNT)) : widths;
}

function getMatrixEncoder(settings: CodeSettings, data: string): Encoder {
  if (settings.type === 'barcode') return encodeDataMatrix;
  const hasFixedMask = data.length > MAX_MASK_SCORING_LENGTH || getTokenNames(settings.payload).length > 0;
  return getQrEncoder(`eclevel=${settings.ecLevel} ${hasFixedMask ? `mask=${FIXED_QR_MASK}` : ''}`);
}

/** Encodes `data` for a QR or Data Matrix element. Returns null when the largest symbol cannot hold it. */
export function encodeMatrix(settings: CodeSettings, data: string): ModuleMatrix | null {
  if (data.length > MAX_MATRIX_LENGTH) return null;
  // Without an ECI, scanners decode UTF-8 bytes as Latin-1 or Shift JIS.
  const eci = /[\u0080-\uffff]/.test(data) ? UTF8_ECI : '';
  const symbol = getMatrixEncoder(settings, data)(eci + data.replace(/\^/g, '^^'));
  return symbol && 'pixs' in symbol ? { columnCount: symbol.pixx, rowCount: symbol.pixy, modules: symbol.pixs } : null;
}

/** Like `encodeMatrix`, for `data` that comes from `resolvePayload` and is therefore known to fit. */
export function encodeValidMatrix(settings: CodeSettings, data: string): ModuleMatrix {
  const matrix = encodeMatrix(settings, data);
  if (!matrix) throw new RangeError(`No matrix symbol holds data of length ${data.length}`);
  return matrix;
}
