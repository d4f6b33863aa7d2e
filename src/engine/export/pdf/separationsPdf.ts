import type { Die } from '../../document/schema';
import { getBoxCorners } from '../../geometry/box';
import { getDieBox } from '../../geometry/die';
import { createPolylinePath } from '../../geometry/path';
import { MILLIMETERS_PER_POINT } from '../../geometry/units';
import { BLACK, type DisplayList, type PathNode, type TextNode } from '../../render/displayList';
import type { FontLibrary } from '../../text/fontLibrary';
import { layoutLine } from '../../text/layoutLine';
import { createSpotColorSpace } from './colorSpaces';
import { createContentWriter, type PdfSettings } from './contentWriter';
import { createLineNode, formatArtwork, formatDieLines } from './labelContent';

const PROCESS_STATION_NAME = 'CMYK';
/** The PDF ink that prints on every plate. */
const REGISTRATION_INK_NAME = 'All';
const CROP_MARK_WIDTH = 0.25 * MILLIMETERS_PER_POINT;
const CAPTION_FONT_SIZE = 7 * MILLIMETERS_PER_POINT;

/** Distances outward from the bleed line, in millimetres. */
const DISTANCES = { cropMarkStart: 1.5, cropMarkEnd: 6.5, captionBaseline: 10, pageEdge: 12 };

function createCropMarks(die: Die): PathNode {
  const distances = [die.bleed + DISTANCES.cropMarkStart, die.bleed + DISTANCES.cropMarkEnd];
  const path = getBoxCorners(getDieBox(die)).flatMap(({ x, y }) => {
    const directionX = x > 0 ? 1 : -1;
    const directionY = y > 0 ? 1 : -1;
    return [
      ...createPolylinePath(distances.map((distance) => ({ x: x + directionX * distance, y }))),
      ...createPolylinePath(distances.map((distance) => ({ x, y: y + directionY * distance }))),
    ];
  });
  return createLineNode(path, CROP_MARK_WIDTH);
}

/** Centres `text` below the crop marks, at a smaller size when it is wider than they are. */
function createCaption(text: string, die: Die, fonts: FontLibrary): TextNode {
  const { sequences, width } = layoutLine(text, { font: 'roboto', fontSize: CAPTION_FONT_SIZE }, fonts);
  const scale = Math.min(1, getDieBox(die, die.bleed + DISTANCES.cropMarkEnd).w / width);
  const run = {
    x: (die.w - width * scale) / 2,
    y: die.h + die.bleed + DISTANCES.captionBaseline,
    rotation: 0,
    fontSize: CAPTION_FONT_SIZE * scale,
    sequences,
  };
  return { kind: 'text', runs: [run], fill: { kind: 'solid', color: BLACK }, stroke: null };
}

/** Returns one page for each station, all in register: the process art in CMYK, then each spot layer in its ink. */
export function createSeparationsPdf(
  { die, items, spotLayers }: DisplayList,
  settings: Omit<PdfSettings, 'colorMode'>,
  fonts: FontLibrary,
): Promise<Uint8Array> {
  const writer = createContentWriter({ ...settings, colorMode: 'cmyk' });
  const registration = createSpotColorSpace(writer.file, REGISTRATION_INK_NAME, [100, 100, 100, 100]);
  const stations = [
    { layerId: undefined, name: PROCESS_STATION_NAME },
    ...Array.from(writer.spotInks, ([layerId, { name }]) => ({ layerId, name })),
  ];

  stations.forEach(({ layerId, name }, stationIndex) => {
    const stationItems = items.filter((item) => item.spotLayer?.id === layerId);
    const stationLayers = spotLayers.filter((layer) => layer.id === layerId);
    const caption = createCaption(`${stationIndex + 1}/${stations.length} ${name}`, die, fonts);
    writer.file.addPage({
      content:
        formatArtwork(writer, stationItems, die, die.bleed) +
        formatDieLines(writer, stationLayers, die) +
        writer.formatNodes([createCropMarks(die), caption], registration),
      mediaBox: getDieBox(die, die.bleed + DISTANCES.pageEdge),
      bleedBox: getDieBox(die, die.bleed),
      trimBox: getDieBox(die),
    });
  });
  return writer.finish();
}
