import type { FillType, SkPath, SkPathBuilder } from '@shopify/react-native-skia';
import type { Matrix } from '../../geometry/matrix';
import type { Path } from '../../geometry/path';
import type { GlyphRun } from '../../render/displayList';
import { getRunTransform } from '../../text/runTransform';
import { memoizeSkiaObjects, withDisposal } from './disposal';
import type { SkiaApi } from './skiaApi';
import { PATH_VERBS } from './skiaEnums';

/** About 2,000 Latin glyphs. */
const MAX_CACHED_SEGMENT_COUNT = 50_000;

/** Returns the 3 × 3 matrix in row-major order. */
export function convertToSkiaMatrix([a, b, c, d, e, f]: Matrix): number[] {
  return [a, c, e, b, d, f, 0, 0, 1];
}

function convertPath(skia: SkiaApi, path: Path): SkPath {
  const skiaPath = skia.Path.MakeFromCmds(
    path.map(({ command, coordinates }) => [PATH_VERBS[command], ...coordinates]),
  );
  if (!skiaPath) throw new Error(`Could not convert a path of ${path.length} segments`);
  return skiaPath;
}

const getCachedPath = memoizeSkiaObjects({
  create: convertPath,
  getCost: (path) => path.length + 1,
  maxTotalCost: MAX_CACHED_SEGMENT_COUNT,
});

function copyWithFillType(skia: SkiaApi, skiaPath: SkPath, fillType: FillType): SkPath {
  return withDisposal(skia.PathBuilder.MakeFromPath(skiaPath), (builder) => builder.setFillType(fillType).detach());
}

/** For a `path` that is used once. The caller disposes the result. */
export function createSkiaPath(skia: SkiaApi, path: Path, fillType: FillType): SkPath {
  return withDisposal(convertPath(skia, path), (skiaPath) => copyWithFillType(skia, skiaPath, fillType));
}

/** For a `path` of the display list, which a run draws for every record. The caller disposes the result. */
export function copyCachedPath(skia: SkiaApi, path: Path, fillType: FillType): SkPath {
  return copyWithFillType(skia, getCachedPath(skia, path), fillType);
}

function addGlyphRun(skia: SkiaApi, builder: SkPathBuilder, run: GlyphRun): void {
  withDisposal(skia.Matrix(convertToSkiaMatrix(getRunTransform(run))), (matrix) => {
    for (const { face, glyphs } of run.sequences) {
      for (const { id, advance, rise = 0 } of glyphs) {
        if (rise !== 0) matrix.translate(0, -rise);
        builder.addPath(getCachedPath(skia, face.getGlyphPath(id)), matrix);
        matrix.translate(advance, rise);
      }
    }
  });
}

/** Joins cached glyph outlines inside Skia, so that no coordinate crosses JSI twice. The caller disposes the result. */
export function createSkiaTextPath(skia: SkiaApi, runs: readonly GlyphRun[]): SkPath {
  return withDisposal(skia.PathBuilder.Make(), (builder) => {
    for (const run of runs) addGlyphRun(skia, builder, run);
    return builder.detach();
  });
}
