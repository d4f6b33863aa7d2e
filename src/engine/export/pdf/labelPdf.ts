import { getDieBox } from '../../geometry/die';
import type { DisplayList } from '../../render/displayList';
import { createContentWriter, type PdfSettings } from './contentWriter';
import { formatArtwork, formatDieLines } from './labelContent';

/** Returns one page of the die's size, or of the bleed's with the die as its TrimBox. */
export function createLabelPdf(
  { die, items, spotLayers }: DisplayList,
  settings: PdfSettings,
  includeBleed: boolean,
): Promise<Uint8Array> {
  const writer = createContentWriter(settings);
  const bleed = includeBleed ? die.bleed : 0;
  const bleedBox = getDieBox(die, bleed);
  writer.file.addPage({
    content: formatArtwork(writer, items, die, bleed) + formatDieLines(writer, spotLayers, die),
    mediaBox: bleedBox,
    bleedBox,
    trimBox: getDieBox(die),
  });
  return writer.finish();
}
