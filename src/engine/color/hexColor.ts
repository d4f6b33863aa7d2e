/** Channel values from 0 to 255. */
export type Rgb = [red: number, green: number, blue: number];

/** Parses `#rrggbb`. The alpha of `#rrggbbaa` is ignored. */
export function parseHexColor(hex: string): Rgb {
  return [parseInt(hex.slice(1, 3), 16), parseInt(hex.slice(3, 5), 16), parseInt(hex.slice(5, 7), 16)];
}

export function formatHexColor(rgb: Rgb): string {
  return `#${rgb.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** Doubles the digits of `#rgb` and `#rgba`. Returns any other text unchanged. */
export function expandHexColor(text: string): string {
  return /^#[0-9a-f]{3,4}$/i.test(text) ? text.replace(/[^#]/g, '$&$&') : text;
}
