import bwipJs from 'bwip-js/browser';

export type RawSymbol = { sbs: number[] } | { pixs: number[]; pixx: number; pixy: number };

export const MAX_CACHED_SYMBOL_COUNT = 50;

/** Runs one of the encoders of bwip-js. Returns null when no symbol can hold `text`. */
export function encodeText(encoderName: string, text: string, options: string): RawSymbol | null {
  try {
    return bwipJs.raw(encoderName, text, options)[0];
  } catch (error) {
    if (/TooLong|TooLarge|TooMuchData|NoValidSymbol/.test(String(error))) return null;
    throw error;
  }
}
