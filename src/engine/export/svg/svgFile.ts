import type { Die, SpotLayer } from '../../document/schema';
import { createDiePath, getDieBox } from '../../geometry/die';
import { formatPathData, roundCoordinate } from '../../geometry/path';
import type { DisplayList } from '../../render/displayList';
import { SPOT_TINTS } from '../../render/spotTints';
import { createItemSvg } from './svgTree';
import { encodeXmlId, serializeXml, type XmlNode } from './xml';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
const NAMESPACES = {
  xmlns: 'http://www.w3.org/2000/svg',
  'xmlns:xlink': 'http://www.w3.org/1999/xlink',
  'xmlns:inkscape': 'http://www.inkscape.org/namespaces/inkscape',
};
const ART_LAYER_NAME = 'Artwork';
const ITEM_ID_PREFIX = 'item';
/** No layer has this id, because `encodeXmlId` writes underscores only in pairs. */
const DIE_CLIP_ID = 'die_clip';
const DIE_LINE_WIDTH = 0.1;
const DEFAULT_DIE_LAYER: SpotLayer = { id: '', kind: 'dieline', name: 'Die line' };

interface Layer {
  name: string;
  children: XmlNode[];
}

function createDieClip(die: Die, bleed: number): XmlNode {
  const attributes = { d: formatPathData(createDiePath(die, bleed)), clipRule: 'evenodd' };
  return { tag: 'clipPath', attributes: { id: DIE_CLIP_ID }, children: [{ tag: 'path', attributes, children: [] }] };
}

function createDieLine(die: Die): XmlNode {
  const d = formatPathData(createDiePath(die));
  const attributes = { d, fill: 'none', stroke: SPOT_TINTS.dieline, strokeWidth: DIE_LINE_WIDTH };
  return { tag: 'path', attributes, children: [] };
}

/** A null `spotLayer` selects the process art. */
function createLayer({ die, items }: DisplayList, spotLayer: SpotLayer | null): Layer {
  const itemNodes = items
    .filter((item) => item.spotLayer?.id === spotLayer?.id)
    .map((item) => createItemSvg(item, ITEM_ID_PREFIX));
  const children: XmlNode[] = [];
  if (itemNodes.length > 0) {
    children.push({ tag: 'g', attributes: { clipPath: `url(#${DIE_CLIP_ID})` }, children: itemNodes });
  }
  if (spotLayer?.kind === 'dieline') children.push(createDieLine(die));
  return { name: spotLayer ? spotLayer.name || spotLayer.kind : ART_LAYER_NAME, children };
}

/** Returns the layers in press order: white ink under the process art, finishes over it, and the cut last. */
function createLayers(displayList: DisplayList): Layer[] {
  const findLayers = (kind: SpotLayer['kind']): SpotLayer[] =>
    displayList.spotLayers.filter((layer) => layer.kind === kind);
  const dieLayers = findLayers('dieline');
  return [
    ...findLayers('white'),
    null,
    ...findLayers('foil'),
    ...findLayers('varnish'),
    ...(dieLayers.length > 0 ? dieLayers : [DEFAULT_DIE_LAYER]),
  ].map((spotLayer) => createLayer(displayList, spotLayer));
}

/** Inkscape names a layer by its label, and other editors name a group by its id. */
function createLayerGroups(layers: readonly Layer[]): XmlNode[] {
  return layers.map(({ name, children }, index) => {
    const isRepeatedName = layers.findIndex((layer) => layer.name === name) < index;
    const id = encodeXmlId(name) + (isRepeatedName ? `_${index}_` : '');
    return { tag: 'g', attributes: { id, 'inkscape:groupmode': 'layer', 'inkscape:label': name }, children };
  });
}

/** Returns an SVG document in millimetres that needs no font or image file. */
export function createSvgFile(displayList: DisplayList, { includeBleed }: { includeBleed: boolean }): string {
  const { die } = displayList;
  const bleed = includeBleed ? die.bleed : 0;
  const box = getDieBox(die, bleed);
  const [x, y, width, height] = [box.x, box.y, box.w, box.h].map(roundCoordinate);
  const definitions = { tag: 'defs', attributes: {}, children: [createDieClip(die, bleed)] };
  const root = {
    tag: 'svg',
    attributes: { ...NAMESPACES, width: `${width}mm`, height: `${height}mm`, viewBox: `${x} ${y} ${width} ${height}` },
    children: [definitions, ...createLayerGroups(createLayers(displayList))],
  };
  return XML_DECLARATION + serializeXml(root);
}
