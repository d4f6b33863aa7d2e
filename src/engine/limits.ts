const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Input past one of these limits is refused as a whole, never truncated. Lengths are in millimetres. */
export const LIMITS = {
  dataRowCount: 10_000,
  dataColumnCount: 500,
  dataFileBytes: 20 * BYTES_PER_MEGABYTE,
  expandedWorkbookBytes: 200 * BYTES_PER_MEGABYTE,
  runLabelCount: 100_000,
  minLabelSide: 5,
  maxLabelSide: 1000,
  rasterPixelCount: 50_000_000,
  documentFileBytes: 100 * BYTES_PER_MEGABYTE,
  imageSidePixels: 4096,
} as const;

export function convertToMegabytes(byteCount: number): number {
  return byteCount / BYTES_PER_MEGABYTE;
}
