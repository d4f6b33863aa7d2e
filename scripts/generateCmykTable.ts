// Writes the colour lookup tables in src/engine/color/. Needs `transicc` (Debian package liblcms2-utils) and
// basICColor's ISO Coated v2 300% profile (Debian package scribus-data, zlib licence).
// Usage: npm run generate-cmyk-table -- [PROFILE_PATH]
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { resolveCallerPath } from './support/callerPath';

const RGB_PROFILE = '*sRGB';
const CMYK_PROFILE = resolveCallerPath(process.argv[2] ?? '/usr/share/scribus/profiles/ISOcoated_v2_300_bas.icc');
const OUTPUT_PATH = join(__dirname, '../src/engine/color/cmykTables.json');

/** Terse output, relative colorimetric intent, black point compensation. */
const TRANSICC_FLAGS = ['-n', '-t1', '-b'];
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

interface ColorSpace {
  profile: string;
  channelCount: number;
  /** The value of a full channel in `transicc`'s input and output. */
  maxValue: number;
}

const RGB: ColorSpace = { profile: RGB_PROFILE, channelCount: 3, maxValue: 255 };
const CMYK: ColorSpace = { profile: CMYK_PROFILE, channelCount: 4, maxValue: 100 };

/** Returns every combination of `channelCount` levels. The last channel varies fastest. */
function createGridPoints(levels: number[], channelCount: number): number[][] {
  if (channelCount === 0) return [[]];
  return createGridPoints(levels, channelCount - 1).flatMap((point) => levels.map((level) => [...point, level]));
}

/** `samples` is base64, with one byte for each `target` channel of each grid point. */
function createTable(source: ColorSpace, target: ColorSpace, gridSize: number): { gridSize: number; samples: string } {
  const levels = Array.from({ length: gridSize }, (_, index) => (index * source.maxValue) / (gridSize - 1));
  const inputLines = createGridPoints(levels, source.channelCount).map((point) => `${point.join(' ')}\n`);
  const output = execFileSync('transicc', [...TRANSICC_FLAGS, '-i', source.profile, '-o', target.profile], {
    input: inputLines.join(''),
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  const values = output.trim().split(/\s+/);
  const samples = Uint8ClampedArray.from(values, (value) => (Number(value) * 255) / target.maxValue);
  return { gridSize, samples: Buffer.from(samples).toString('base64') };
}

const tables = { rgbToCmyk: createTable(RGB, CMYK, 33), cmykToRgb: createTable(CMYK, RGB, 9) };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(tables, null, 2)}\n`);
