import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { PNG } from 'pngjs';

const OUTPUT_DIRECTORY = join(__dirname, '../assets');
const IMAGE_SIZE = 1024;
const PNG_COLOR_TYPE_RGB = 2;

const COLORS = { ink: '#241933', paper: '#fff6e9', pink: '#ff3e7f', mint: '#2fe6b8', yellow: '#ffd23f' };

// The label is 620 units square and centred on the origin. Its fold runs from (310, -24) to (-24, 310).
const LABEL_PATH =
  'M-200-310H200A110 110 0 0 1 310-200V-24Q308 20 272 56L56 272Q20 308-24 310H-200A110 110 0 0 1-310 200V-200A110 110 0 0 1-200-310Z';
const FLAP_PATH =
  'M310-24Q310 22 274 58L58 274Q22 310-24 310C40 300 34 226 22 138C10 52 52 10 138 22C226 34 300 40 310-24Z';
const DIE_LINE_PATH = 'M301 112V200A101 101 0 0 1 200 301H112';
const HEADER_BOTTOM = -110;

/** The left edge and the width of each bar. */
const BARS = [
  [-226, 38],
  [-168, 18],
  [-130, 54],
  [-56, 18],
  [-18, 38],
  [40, 18],
  [78, 54],
  [152, 18],
  [190, 36],
];

const DEFINITIONS = `
  <radialGradient id="background" cx="0.25" cy="0.1" r="1.1">
    <stop stop-color="#6a40cf"/><stop offset="0.55" stop-color="#3d2488"/><stop offset="1" stop-color="#281a5a"/>
  </radialGradient>
  <linearGradient id="flap" gradientUnits="userSpaceOnUse" x1="166" y1="166" x2="46" y2="46">
    <stop stop-color="#0ea583"/><stop offset="0.3" stop-color="${COLORS.mint}"/>
    <stop offset="0.55" stop-color="#93f8de"/><stop offset="1" stop-color="${COLORS.mint}"/>
  </linearGradient>
  <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="16"/></filter>
  <clipPath id="label"><path d="${LABEL_PATH}"/></clipPath>`;

function drawBackground(cornerRadius: number): string {
  return `<rect x="-50%" y="-50%" width="100%" height="100%" rx="${cornerRadius}" fill="url(#background)"/>`;
}

function drawBars(bars: number[][], color: string): string {
  return bars
    .map(([x, width]) => `<rect x="${x}" y="-44" width="${width}" height="268" rx="9" fill="${color}"/>`)
    .join('');
}

function drawDieLine(color: string): string {
  return `<path d="${DIE_LINE_PATH}" fill="none" stroke="${color}" stroke-width="18" stroke-linecap="round"
    stroke-dasharray="34 41"/>`;
}

function drawHeaderContent(starColor: string, titleColor: string): string {
  return `
    <path transform="translate(-176 -208)" d="M0-54Q9-9 54 0Q9 9 0 54Q-9 9-54 0Q-9-9 0-54Z"
      fill="${starColor}" stroke="${starColor}" stroke-width="12" stroke-linejoin="round"/>
    <rect x="-84" y="-232" width="310" height="48" rx="24" fill="${titleColor}"/>`;
}

function drawLabel(): string {
  return `
    <g transform="rotate(-8)">
      <path d="${LABEL_PATH}" transform="translate(0 22)" fill="#0d081c" opacity="0.5" filter="url(#blur)"/>
      ${drawDieLine(COLORS.yellow)}
      <g clip-path="url(#label)">
        <rect x="-320" y="${HEADER_BOTTOM - 1}" width="640" height="440" fill="${COLORS.paper}"/>
        <path d="M-320-320H320V${HEADER_BOTTOM}H-320Z" fill="${COLORS.pink}"/>
        ${drawHeaderContent(COLORS.yellow, COLORS.paper)}
        ${drawBars(BARS, COLORS.ink)}
        <path d="${FLAP_PATH}" transform="translate(-14 -6)" fill="${COLORS.ink}" opacity="0.5" filter="url(#blur)"/>
      </g>
      <path d="${FLAP_PATH}" fill="url(#flap)"/>
    </g>`;
}

/** Android tints a themed icon by its alpha channel, so details are holes. */
function drawMonochromeLabel(): string {
  const uncoveredBars = BARS.filter(([x, width]) => x + width < 0);
  return `
    <mask id="silhouette">
      <path d="${LABEL_PATH}" fill="white"/>
      ${drawHeaderContent('black', 'black')}
      ${drawBars(uncoveredBars, 'black')}
      ${drawDieLine('white')}
      <path d="${FLAP_PATH}" fill="white" stroke="black" stroke-width="40" stroke-linejoin="round" paint-order="stroke"/>
    </mask>
    <rect x="-320" y="-320" width="640" height="640" transform="rotate(-8)" fill="white" mask="url(#silhouette)"/>`;
}

function renderPng(content: string, scale: number): Buffer {
  const viewBox = [-IMAGE_SIZE / 2, -IMAGE_SIZE / 2, IMAGE_SIZE, IMAGE_SIZE].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
    <defs>${DEFINITIONS}</defs><g transform="scale(${scale})">${content}</g>
  </svg>`;
  return Buffer.from(new Resvg(svg).render().asPng());
}

/** App Store Connect rejects an icon with an alpha channel. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

async function generateIcons(): Promise<void> {
  await initWasm(readFileSync(require.resolve('@resvg/resvg-wasm/index_bg.wasm')));
  // Android masks an adaptive icon to a circle of 66/108 of its side, and a splash icon to one of 192 dp.
  const adaptiveScale = 0.66;
  const splashScale = 0.72;
  const images = {
    'icon.png': removeAlphaChannel(renderPng(drawBackground(0) + drawLabel(), 1.06)),
    'android-icon-background.png': renderPng(drawBackground(0), 1),
    'android-icon-foreground.png': renderPng(drawLabel(), adaptiveScale),
    'android-icon-monochrome.png': renderPng(drawMonochromeLabel(), adaptiveScale),
    'splash-icon.png': renderPng(drawBackground(232) + drawLabel(), splashScale),
  };
  for (const [fileName, png] of Object.entries(images)) writeFileSync(join(OUTPUT_DIRECTORY, fileName), png);
}

void generateIcons();
