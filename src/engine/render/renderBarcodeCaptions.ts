import type { Caption } from '../barcode/symbolLayout';
import { MISSING_GLYPH_ID } from '../text/fontLibrary';
import { layoutLine } from '../text/layoutLine';
import type { Color, DisplayNode, GlyphRun, TextNode } from './displayList';
import type { RenderResources } from './resources';

const MIN_FONT_SIZE = 1.5;
/** The advance of every IBM Plex Mono glyph, in ems. */
const CHARACTER_ADVANCE = 0.6;
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]/g;

/** Only a Data Matrix or an invalid payload can be this long: bars are always wider than their text. */
function truncateText(text: string, maxWidth: number): string {
  const maxLength = Math.max(1, Math.floor(maxWidth / (CHARACTER_ADVANCE * MIN_FONT_SIZE)));
  return text.length > maxLength ? `${Array.from(text.slice(0, maxLength)).slice(0, -1).join('')}…` : text;
}

function createRun(caption: Caption, maxWidth: number, { fonts }: RenderResources): GlyphRun {
  const text = truncateText(caption.text, maxWidth).replace(CONTROL_CHARACTERS, ' ');
  const { sequences, width } = layoutLine(text, { font: 'ibm-plex-mono', fontSize: caption.fontSize }, fonts);
  const scale = width > maxWidth ? maxWidth / width : 1;
  const x = caption.centerX - (width * scale) / 2;
  return { x, y: caption.baselineY, rotation: 0, fontSize: caption.fontSize * scale, sequences };
}

/** Sets the human-readable text. A caption wider than `maxWidth` shrinks, and ends in an ellipsis if it gets too small. */
export function renderCaptions(
  captions: readonly Caption[],
  color: Color,
  maxWidth: number,
  resources: RenderResources,
): TextNode {
  const runs = captions.map((caption) => createRun(caption, maxWidth, resources));
  return { kind: 'text', runs, fill: { kind: 'solid', color }, stroke: null };
}

/** Returns the first character of the captions in `nodes` that no font has. */
export function findMissingCaptionCharacter(nodes: readonly DisplayNode[]): string | undefined {
  const runs = nodes.flatMap((node) => (node.kind === 'text' ? node.runs : []));
  const glyphs = runs.flatMap((run) => run.sequences).flatMap((sequence) => sequence.glyphs);
  return glyphs.find((glyph) => glyph.id === MISSING_GLYPH_ID)?.text;
}
