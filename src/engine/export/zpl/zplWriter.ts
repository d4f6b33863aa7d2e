import type { RunWriter } from '../runWriter';
import { formatGraphicField, formatStoredGraphic } from './graphicCommands';
import { separateNativeBarcodes } from './nativeBarcodes';
import { createStaticArtwork, extractVariableGraphics, getStaticGraphics, type StaticArtwork } from './staticArtwork';
import { createZplPage, getProcessItems, type ZplSettings } from './zplPage';

interface ZplLabel {
  /** The fields besides the static artwork. */
  fields: string[];
  copyCount: number;
}

/** A block that has no field is skipped, instead of feeding a blank label. */
const BLANK_FIELD = '^FO0,0^FD ^FS';

function formatRun(artwork: StaticArtwork, labels: readonly ZplLabel[]): string {
  const lines: string[] = [];
  const staticFields = getStaticGraphics(artwork, labels.length).map(({ graphic, labelCount }, graphicIndex) => {
    if (labelCount === 1) return { field: formatGraphicField(graphic), labelCount };
    const { download, field } = formatStoredGraphic(graphic, graphicIndex);
    lines.push(download);
    return { field, labelCount };
  });

  labels.forEach((label, labelIndex) => {
    const fields = staticFields
      .filter(({ labelCount }) => labelIndex < labelCount)
      .map(({ field }) => field)
      .concat(label.fields);
    lines.push('^XA', `^PW${artwork.page.width}^LL${artwork.page.height}^LH0,0`);
    lines.push(...(fields.length > 0 ? fields : [BLANK_FIELD]), `^PQ${label.copyCount}`, '^XZ');
  });
  return `${lines.join('\n')}\n`;
}

/** Writes one `^XA`…`^XZ` block for each label. Render the labels with `getZplDotPitch(settings.dpi)`. */
export function createZplWriter(settings: ZplSettings): RunWriter {
  const labels: ZplLabel[] = [];
  let artwork: StaticArtwork | undefined;
  return {
    addLabel(displayList, copyCount) {
      const page = artwork?.page ?? createZplPage(settings, displayList.die);
      const { nativeFields, rasterItems } = separateNativeBarcodes(page, getProcessItems(displayList));
      artwork ??= createStaticArtwork(page, rasterItems);
      const graphicFields = extractVariableGraphics(artwork, rasterItems, labels.length).map(formatGraphicField);
      labels.push({ fields: [...graphicFields, ...nativeFields], copyCount });
    },
    finish: async () => new TextEncoder().encode(artwork ? formatRun(artwork, labels) : ''),
  };
}
