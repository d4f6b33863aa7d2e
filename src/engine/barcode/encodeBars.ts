import { memoizeByValue } from '../boundedCache';
import { encodeText, MAX_CACHED_SYMBOL_COUNT, type RawSymbol } from './encodeText';
import { GROUP_SEPARATOR, type LinearSymbologyId } from './symbologies';

type Encoder = (text: string) => RawSymbol | null;

const ITF_WIDE_MODULE_COUNT = 2.5;

function createEncoder(encoderName: string, options = ''): Encoder {
  return memoizeByValue(MAX_CACHED_SYMBOL_COUNT, (text: string) => encodeText(encoderName, text, options));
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

/** Returns the widths in modules of the bars and the spaces between them. `data` comes from `resolvePayload`. */
export function encodeBars(symbology: LinearSymbologyId, data: string): readonly number[] {
  const text = symbology === 'gs1-128' ? ['', ...data.split(GROUP_SEPARATOR)].join('^FNC1') : data;
  const symbol = LINEAR_ENCODERS[symbology](text);
  if (!symbol || !('sbs' in symbol)) throw new RangeError(`${symbology} cannot encode data of length ${data.length}`);

  const widths = symbol.sbs.length % 2 === 0 ? symbol.sbs.slice(0, -1) : symbol.sbs;
  // bwip-js gives ITF a wide-to-narrow ratio of 2, which is below the GS1 minimum of 2.25.
  return symbology === 'itf14' ? widths.map((width) => (width === 1 ? 1 : ITF_WIDE_MODULE_COUNT)) : widths;
}
