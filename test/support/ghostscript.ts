import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { PixelSize } from '../../src/engine/export/raster/bitmap';

/** One byte for each pixel, by ink name: 255 is bare paper and 0 is solid ink. */
export type Plates = Record<string, Uint8Array>;

/** Runs Ghostscript on `pdf` in a temporary directory, which exists until `readResult` returns. */
function runGhostscript<Result>(
  pdf: Uint8Array,
  flags: string[],
  readResult: (stdout: string, directory: string) => Result,
): Result {
  const directory = mkdtempSync(join(tmpdir(), 'peelpress-'));
  try {
    writeFileSync(join(directory, 'input.pdf'), pdf);
    const strictFlags = ['-q', '-dPDFSTOPONERROR', '-dPDFSTOPONWARNING'];
    const stdout = execFileSync('gs', [...strictFlags, ...flags, 'input.pdf'], { cwd: directory, stdio: 'pipe' });
    return readResult(stdout.toString(), directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Separates one page, whose size at `dpi` is `width` × `height`, with the `tiffsep` device. */
export function separatePlates(pdf: Uint8Array, pageIndex: number, dpi: number, { width, height }: PixelSize): Plates {
  const flags = ['-sDEVICE=tiffsep', '-sCompression=none', `-r${dpi}`, `-sPageList=${pageIndex + 1}`, '-o', 'page.tif'];
  return runGhostscript(pdf, flags, (_stdout, directory) => {
    const plates: Plates = {};
    for (const fileName of readdirSync(directory)) {
      const inkName = /^page\((.+)\)\.tif$/.exec(fileName)?.[1];
      // Ghostscript writes the uncompressed samples at the end of the TIFF file.
      if (inkName)
        plates[decodeURIComponent(inkName)] = readFileSync(join(directory, fileName)).subarray(-width * height);
    }
    return plates;
  });
}

/** Returns the fraction of a one-page file that each of C, M, Y and K covers, from the `inkcov` device. */
export function measureInkCoverage(pdf: Uint8Array): number[] {
  return runGhostscript(pdf, ['-sDEVICE=inkcov', '-o', '-'], (stdout) => stdout.trim().split(/\s+/, 4).map(Number));
}
